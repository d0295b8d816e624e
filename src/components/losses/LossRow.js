import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { createPendingLoss } from '../../api/pending/losses';
import { joinCaption } from '../../utils/formatNames';
import { Badge } from '../Badge';
import { formatConsignor } from '../consignments/consignedProducts';
import { ListRow } from '../lists/ListRow';
import { ProductAvatar } from '../products/ProductAvatar';
import { QuantityWithValue } from '../products/QuantityWithValue';
import { SyncBadge } from '../SyncBadge';

export function LossStatusBadge({ loss }) {
  const { t } = useTranslation();
  return (
    <SyncBadge queueItem={loss.queueItem}>
      {loss.voidedAt ? <Badge label={t('stock.voided')} /> : null}
    </SyncBadge>
  );
}

export function LossRow({ loss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={
        <ProductAvatar
          product={{ name: loss.productName, category: loss.category }}
        />
      }
      title={loss.productName}
      caption={joinCaption(
        t(`losses.reasons.${loss.reason}`),
        loss.stockCountId
          ? t('stock.count.title')
          : t(`losses.stages.${loss.stage}`),
        loss.consignedLotId && formatConsignor(loss),
      )}
      badge={
        Boolean(loss.queueItem || loss.voidedAt) && (
          <LossStatusBadge loss={loss} />
        )
      }
      onPress={() => navigation.navigate('LossDetail', { lossId: loss.id })}
    >
      <QuantityWithValue
        qty={loss.qty}
        unit={loss.unit}
        valueCents={loss.consignedLotId ? undefined : loss.valueCents}
        color={loss.voidedAt ? 'textSecondary' : 'text'}
      />
    </ListRow>
  );
}

export function QueuedLossRow({ queueItem }) {
  return <LossRow loss={createPendingLoss(queueItem)} />;
}
