import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { postAllocation } from './allocations.js';
import { listPrepayments } from './prepayments.js';

/** Allocates up to `maxCents` from `payments` (`{ id, unallocatedCents }`). Returns the order. */
async function allocatePayments(transaction, unpaidOrder, payments, maxCents) {
  let order = unpaidOrder;
  let remainingCents = Math.min(maxCents, order.dueCents);
  for (const { id, unallocatedCents } of payments) {
    const amountCents = Math.min(unallocatedCents, remainingCents);
    if (amountCents > 0) {
      order = await postAllocation(transaction, id, { order, amountCents });
      remainingCents -= amountCents;
    }
  }
  return order;
}

/**
 * Pays a new order with money that its counterparty's ledger already holds: the payments released
 * from `replacedOrder`, then up to `prepaymentCents` of prepayments. Returns the order.
 */
export async function applyPrepayments(
  transaction,
  issuedOrder,
  { replacedOrder, prepaymentCents },
) {
  const { counterpartyId, direction } = issuedOrder;
  const releasedPayments = (replacedOrder?.payments ?? [])
    .filter(payment => payment.counterpartyId === counterpartyId)
    .map(({ id, allocatedCents }) => ({
      id,
      unallocatedCents: allocatedCents,
    }));
  const order = await allocatePayments(
    transaction,
    issuedOrder,
    releasedPayments,
    Infinity,
  );
  if (!prepaymentCents) {
    return order;
  }
  const prepayments = await listPrepayments(transaction, {
    counterpartyId,
    side: LEDGER_SIDES[direction],
  });
  return allocatePayments(transaction, order, prepayments, prepaymentCents);
}
