import { useNavigation } from '@react-navigation/native';
import {
  useConsignedLotsQuery,
  useConsignmentQuery,
} from '../../../api/consignments';
import { useOrderProvenanceQuery } from '../../../api/traceability';
import { OrderLineRow } from '../../../components/orders/OrderLineRow';

/** A sale's line with its consignor. An open lot is on the device; a closed one takes two reads. */
export function ConsignedLineRow({ order, line, category }) {
  const navigation = useNavigation();
  const findLot = lots => lots?.find(({ id }) => id === line.consignedLotId);
  const openLot = findLot(useConsignedLotsQuery().data);
  const soldLot = findLot(useOrderProvenanceQuery(order).data?.lots);
  const consignmentId = (openLot ?? soldLot)?.consignmentId;
  const consignment = useConsignmentQuery(openLot ? null : consignmentId).data;
  const consignorName =
    openLot?.consignorName ??
    consignment?.counterpartyName ??
    line.consignorName;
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
