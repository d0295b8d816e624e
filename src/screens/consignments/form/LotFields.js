import { MAX_CONSIGNMENT_LOTS } from '@dawnstall/domain/consignments';
import { compact } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { useFormField } from '../../../components/forms/fields';
import { ListRow } from '../../../components/lists/ListRow';
import { Notice } from '../../../components/Notice';
import { openOverlay } from '../../../components/overlays/overlayStore';
import { ProductAvatar } from '../../../components/products/ProductAvatar';
import { Text } from '../../../components/Text';
import { joinCaption } from '../../../utils/formatNames';
import { formatQty } from '../../../utils/formatNumbers';
import { formatPackageCount } from '../formatConsignments';
import { LotSheet, pickLotProduct } from './LotSheet';

export function LotRow({ lot, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<ProductAvatar product={{ name: lot.productName }} />}
      title={lot.productName}
      caption={joinCaption(
        formatPackageCount(lot.packageCount),
        lot.origin,
        lot.isNewProduct && t('consignments.form.newProduct'),
      )}
      onPress={onPress}
    >
      {lot.qty ? (
        <Text variant="name">{formatQty(lot.qty, lot.unit)}</Text>
      ) : (
        <Badge tone="warning" label={t('consignments.form.enterQty')} />
      )}
    </ListRow>
  );
}

export function LotFields() {
  const { t } = useTranslation();
  const { value: lots, setValue, errorText } = useFormField('lots');

  async function addLot() {
    const productFields = await pickLotProduct();
    const lot =
      productFields &&
      (await openOverlay(LotSheet, {
        lot: {
          ...productFields,
          id: createUuid(),
          qty: '',
          origin: lots.at(-1)?.origin,
        },
      }));
    if (lot) {
      setValue([...lots, lot]);
    }
  }

  async function editLot(previousLot) {
    const lot = await openOverlay(LotSheet, {
      lot: previousLot,
      canRemove: true,
    });
    if (lot !== undefined) {
      setValue(
        compact(lots.map(other => (other === previousLot ? lot : other))),
      );
    }
  }

  return (
    <>
      {lots.length === 0 ? (
        <EmptyState
          illustration="truck"
          title={t('consignments.form.emptyTitle')}
          message={t('consignments.form.emptyMessage')}
          isCompact
        />
      ) : (
        <RowCard>
          {lots.map(lot => (
            <LotRow key={lot.id} lot={lot} onPress={() => editLot(lot)} />
          ))}
        </RowCard>
      )}
      {lots.length < MAX_CONSIGNMENT_LOTS && (
        <Button
          label={t('consignments.form.addLot')}
          icon={Plus}
          variant="secondary"
          onPress={addLot}
        />
      )}
      {Boolean(errorText) && <Notice tone="error" message={errorText} />}
    </>
  );
}
