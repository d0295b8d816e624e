// A confirmed purchase replaces one that the recipient typed in for the same delivery.
import { randomUUID } from 'node:crypto';
import { RuleError } from '@dawnstall/domain/errors';
import { releaseAllocations } from './allocations.js';
import {
  assertCancellationPermitted,
  postCancellation,
} from './cancel-order.js';
import { getVerifiedOrder } from './order-revisions.js';
import { assignPaymentAccount } from './payment-requests.js';
import { postReversal } from './payment-status.js';
import { postPayment } from './post-payment.js';

export async function getReplaceablePurchase(transaction, id) {
  const order = await getVerifiedOrder(transaction, id);
  if (
    order.direction !== 'purchase' ||
    order.confirmedAt ||
    order.cancelledAt
  ) {
    throw new RuleError(
      'order_not_replaceable',
      `order (${id}) is not an uncancelled purchase that this business issued`,
    );
  }
  assertCancellationPermitted(transaction, order);
  return order;
}

/**
 * The part of `typedPayments` that the seller recorded too is the same money, so it only names the
 * account of the mirrored payments. The rest is reported to the seller.
 */
async function carryOverPayments(transaction, typedPayments, purchase) {
  const unassignedPayments = new Set(
    purchase.payments.filter(
      ({ allocatedCents, accountId }) => allocatedCents > 0 && !accountId,
    ),
  );
  let unmatchedCents = purchase.paidCents;
  for (const { amountCents, method, accountId, occurredAt } of typedPayments) {
    const matchedCents = Math.min(amountCents, unmatchedCents);
    unmatchedCents -= matchedCents;
    let assignableCents = matchedCents;
    for (const payment of unassignedPayments) {
      if (payment.amountCents <= assignableCents) {
        await assignPaymentAccount(transaction, payment.id, { accountId });
        assignableCents -= payment.amountCents;
        unassignedPayments.delete(payment);
      }
    }
    if (amountCents > matchedCents) {
      await postPayment(transaction, {
        id: randomUUID(),
        counterpartyId: purchase.counterpartyId,
        side: 'payable',
        amountCents: amountCents - matchedCents,
        method,
        accountId,
        occurredAt,
        allocations: [{ orderId: purchase.id }],
      });
    }
  }
}

/**
 * Cancels `typedOrder` after the purchase `purchaseId` was stored, so that goods already sold are
 * drawn from the new lots. A payment that is mirrored or also covers other orders becomes a prepayment.
 */
export async function replacePurchase(transaction, typedOrder, purchaseId) {
  const typedPayments = typedOrder.payments.filter(
    ({ amountCents, allocatedCents, linkId }) =>
      allocatedCents === amountCents && !linkId,
  );
  for (const payment of typedPayments) {
    await postReversal(transaction, payment, null);
  }
  const unpaidOrder = await releaseAllocations(
    transaction,
    await getVerifiedOrder(transaction, typedOrder.id),
  );
  await postCancellation(transaction, unpaidOrder);
  await carryOverPayments(
    transaction,
    typedPayments,
    await getVerifiedOrder(transaction, purchaseId),
  );
}
