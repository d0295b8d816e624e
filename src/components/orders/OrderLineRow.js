import { useTranslation } from 'react-i18next';
import { joinCaption } from '../../utils/formatNames';
import { Amount } from '../Amount';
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
        line.offInventory && t('orders.offInventoryLine'),
      )}
      onPress={onPress}
    >
      <Amount cents={line.lineCents} />
    </ListRow>
  );
}
