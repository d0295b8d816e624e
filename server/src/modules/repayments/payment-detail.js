import { keyBy, omit } from 'es-toolkit';
import { readSnapshot } from '../../db/transactions.js';
import { listMembersByUserIds } from '../businesses/queries.js';
import { getCounterparty } from '../counterparties/service.js';
import { findLink } from '../links/counterparty-queries.js';
import {
  getPayment,
  listPaymentAllocations,
  listPaymentReservations,
  listRefunds,
} from '../payments/service.js';
import { listOrderLabels } from './queries.js';

async function listOrderAllocations(context, { id, status }) {
  const listAllocations =
    status === 'pending' ? listPaymentReservations : listPaymentAllocations;
  const allocations = (await listAllocations(context, id)).filter(
    ({ amountCents }) => amountCents > 0,
  );
  const getOrderId = ({ orderId }) => orderId;
  const labelsByOrderId = keyBy(
    await listOrderLabels(context, allocations.map(getOrderId)),
    getOrderId,
  );
  return allocations.map(allocation => ({
    ...allocation,
    ...labelsByOrderId[allocation.orderId],
  }));
}

export function getPaymentDetail(context, id) {
  return readSnapshot(context, async snapshot => {
    const payment = await getPayment(snapshot, id);
    const [counterparty, link, [member], allocations, refunds] =
      await Promise.all([
        getCounterparty(snapshot, payment.counterpartyId),
        findLink(snapshot, payment.counterpartyId),
        listMembersByUserIds(snapshot, [payment.createdBy]),
        listOrderAllocations(snapshot, payment),
        listRefunds(snapshot, id),
      ]);
    return {
      ...payment,
      counterparty,
      isMirrored: Boolean(link) && link.id === payment.linkId,
      member: member ? omit(member, ['userId']) : null,
      allocations,
      refunds,
    };
  });
}
