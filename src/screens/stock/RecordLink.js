import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Package from 'lucide-react-native/icons/package';
import PackageX from 'lucide-react-native/icons/package-x';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Truck from 'lucide-react-native/icons/truck';
import { IconAvatar } from '../../components/Avatar';
import { ListRow } from '../../components/lists/ListRow';

const DETAIL_SCREENS = {
  order: { routeName: 'OrderDetail', paramName: 'orderId', icon: ReceiptText },
  loss: { routeName: 'LossDetail', paramName: 'lossId', icon: PackageX },
  lot: { routeName: 'LotDetail', paramName: 'lotId', icon: Package },
  consignment: {
    routeName: 'ConsignmentDetail',
    paramName: 'consignmentId',
    icon: Truck,
  },
  product: {
    routeName: 'ProductDetail',
    paramName: 'productId',
    icon: ShoppingBasket,
  },
  stockCount: {
    routeName: 'StockCountDetail',
    paramName: 'stockCountId',
    icon: ClipboardCheck,
  },
};

/** A `ListRow` that opens a record's detail screen. */
export function RecordLink({ recordType, recordId, tone, ...rowProps }) {
  const navigation = useNavigation();
  const { routeName, paramName, icon } = DETAIL_SCREENS[recordType];
  return (
    <ListRow
      leading={<IconAvatar icon={icon} tone={tone} />}
      hasChevron={!rowProps.children}
      onPress={() => navigation.navigate(routeName, { [paramName]: recordId })}
      {...rowProps}
    />
  );
}
