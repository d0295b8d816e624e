import { useTranslation } from 'react-i18next';
import { joinCaption } from '../../utils/formatNames';
import { formatAmount, formatQty } from '../../utils/formatNumbers';
import { Amount } from '../Amount';
import { ListRow } from '../lists/ListRow';
import { ProductAvatar } from '../products/ProductAvatar';

export function OrderLineRow({ line, category, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<ProductAvatar product={{ name: line.productName, category }} />}
      title={line.productName}
      caption={joinCaption(
        `${formatQty(line.qty, line.unit)} × ${formatAmount(line.unitPriceCents)}`,
        line.origin,
        line.offInventory && t('orders.offInventoryLine'),
      )}
      onPress={onPress}
    >
      <Amount cents={line.lineCents} />
    </ListRow>
  );
}
