import { useTranslation } from 'react-i18next';
import { joinCaption } from '../../utils/formatNames';
import { Amount } from '../Amount';
import { ConsignorBadge } from '../consignments/ConsignedProductRow';
import { ListRow } from '../lists/ListRow';
import { ProductAvatar } from '../products/ProductAvatar';
import { formatLineCalculation } from './formatLineCalculation';

export function OrderLineRow({ line, category, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<ProductAvatar product={{ name: line.productName, category }} />}
      title={line.productName}
      caption={joinCaption(
        formatLineCalculation(line),
        line.origin,
        line.offInventory &&
          !line.consignedLotId &&
          t('orders.offInventoryLine'),
      )}
      badge={
        Boolean(line.consignedLotId) && (
          <ConsignorBadge consignorName={line.consignorName} />
        )
      }
      onPress={onPress}
    >
      <Amount cents={line.lineCents} />
    </ListRow>
  );
}
