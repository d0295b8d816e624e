import { useNavigation } from '@react-navigation/native';
import { OrderLineRow } from '../../../components/orders/OrderLineRow';
import { useKnownLots } from '../useKnownLots';

/** A sale's line with its consignor. */
export function ConsignedLineRow({ order, line, category }) {
  const navigation = useNavigation();
  const { consignmentId, consignorName } =
    useKnownLots(order).find(({ id }) => id === line.consignedLotId) ?? line;
  return (
    <OrderLineRow
      line={{ ...line, consignorName }}
      category={category}
      onPress={
        consignmentId &&
        (() => navigation.navigate('ConsignmentDetail', { consignmentId }))
      }
    />
  );
}
