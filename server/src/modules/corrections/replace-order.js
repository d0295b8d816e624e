import { randomUUID } from 'node:crypto';
import { RuleError } from '@dawnstall/domain/errors';
import {
  assertOrderNotCancelled,
  isSharedOrder,
} from '@dawnstall/domain/orders';
import { omit } from 'es-toolkit';
import { createRecordMetadata } from '../../business-time.js';
import { createIdempotently } from '../../db/transactions.js';
import { getCounterparty } from '../counterparties/service.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import { assertBelowOrderLimit } from '../subscriptions/limits.js';
import { releaseAllocations } from '../trades/allocations.js';
import {
  assertCancellationPermitted,
  cancelInLedgers,
  reverseStock,
} from '../trades/cancel-order.js';
import { CONSENT_FLAGS, postOrder } from '../trades/issue-order.js';
import {
  getLinkedLedger,
  runOrderTransaction,
} from '../trades/linked-transactions.js';
import { getVerifiedOrder } from '../trades/order-revisions.js';
import { reversePayment } from '../trades/payment-status.js';
import { storePayment } from '../trades/postings.js';

function assertOrderReplaceable(transaction, order, { direction }) {
  assertCancellationPermitted(transaction, order);
  assertOrderNotCancelled(order);
  if (direction !== order.direction) {
    throw new RuleError(
      'direction_mismatch',
      `direction (${direction}) differs from that of order (${order.id})`,
    );
  }
}

/**
 * A payment belongs to its counterparty. One that was recorded by hand for this order alone is
 * therefore reversed and recorded again for `counterpartyId`. Returns the new payments.
 */
async function transferPayments(transaction, order, counterpartyId) {
  await getCounterparty(transaction, counterpartyId);
  const { businessDate: today } = createRecordMetadata(transaction);
  const payments = [];
  for (const payment of order.payments) {
    const { source, side, method, amountCents, allocatedCents } = payment;
    if (source === 'manual' && allocatedCents === amountCents) {
      await reversePayment(transaction, payment.id, null);
      // Today's money stays in its taker's takings. An earlier date's offsets the caller's reversal.
      const userId =
        payment.businessDate === today ? payment.createdBy : transaction.userId;
      const newPayment = await storePayment(
        { ...transaction, userId },
        { id: randomUUID(), counterpartyId, side, method, amountCents },
        await resolvePaymentAccount(transaction, payment),
      );
      payments.push({ ...newPayment, allocatedCents });
    }
  }
  return payments;
}

async function releasePayments(transaction, orderId) {
  return releaseAllocations(
    transaction,
    await getVerifiedOrder(transaction, orderId),
  );
}

async function postReplacement(transaction, orderId, input) {
  const original = await getVerifiedOrder(transaction, orderId);
  assertOrderReplaceable(transaction, original, input);
  const payments =
    input.counterpartyId === original.counterpartyId
      ? original.payments
      : await transferPayments(transaction, original, input.counterpartyId);
  if (isSharedOrder(original)) {
    const ledger = getLinkedLedger(transaction, original.counterpartyId);
    await releasePayments(ledger.transaction, orderId);
  }
  await cancelInLedgers(
    transaction,
    await releasePayments(transaction, orderId),
    input,
  );
  await assertBelowOrderLimit(transaction);
  // Stock rises before it falls, so that the correction itself opens no shortage.
  if (original.direction === 'sale') {
    await reverseStock(transaction, original);
  }
  const replacement = await postOrder(transaction, {
    ...input,
    occurredAt: input.occurredAt ?? original.occurredAt,
    replacedOrder: { ...original, payments },
  });
  if (original.direction === 'purchase') {
    await reverseStock(transaction, original);
  }
  return replacement;
}

/** Releases the order's payments, cancels it, and issues `input`, which takes those payments. */
export function replaceOrder(context, orderId, input) {
  return runOrderTransaction(context, orderId, lockedContext =>
    createIdempotently(lockedContext, {
      operation: 'replaceOrder',
      content: { ...omit(input, CONSENT_FLAGS), orderId },
      create: transaction => postReplacement(transaction, orderId, input),
      load: getVerifiedOrder,
    }),
  );
}
