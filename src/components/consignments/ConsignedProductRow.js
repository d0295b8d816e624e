import Truck from 'lucide-react-native/icons/truck';
import { joinCaption } from '../../utils/formatNames';
import { Badge } from '../Badge';
import { ListRow } from '../lists/ListRow';
import { ProductAvatar } from '../products/ProductAvatar';
import {
  formatConsignor,
  formatRemainingQty,
  formatConsignmentName,
} from './consignedProducts';

export function ConsignorBadge({ consignorName }) {
  return (
    <Badge
      tone="warning"
      icon={Truck}
      label={formatConsignor({ consignorName })}
      numberOfLines={1}
    />
  );
}

export function ConsignedProductRow({ product, onPress }) {
  const { consignedLot } = product;
  return (
    <ListRow
      leading={<ProductAvatar product={product} />}
      title={product.name}
      caption={joinCaption(
        formatConsignmentName(consignedLot),
        formatRemainingQty(consignedLot),
      )}
      badge={<ConsignorBadge consignorName={consignedLot.consignorName} />}
      onPress={onPress}
    />
  );
}
