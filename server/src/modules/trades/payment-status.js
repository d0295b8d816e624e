// Changes a payment's status in both ledgers. Each operation takes the transaction that
// `runCounterpartyTransaction` opened for the payment's counterparty, returns the payment, and
// changes nothing when the payment already has the new status.
import { RuleError } from '@dawnstall/domain/errors';
import { createRecordMetadata } from '../../business-time.js';
import { ApiError } from '../../errors.js';
import { publishEvent } from '../../events.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import {
  getPayment,
  listPaymentAllocations,
  listPaymentReservations,
  updatePaymentOpeningCents,
  updatePaymentStatus,
} from '../payments/service.js';
import {
  applyPlan,
  planAllocations,
  planOpeningCents,
  postAllocation,
} from './allocations.js';
import { getVerifiedOrder } from './order-revisions.js';
import { findMirror } from './payment-mirror.js';
import { getEntryKind, postPaymentEntries } from './postings.js';
import { notifyAboutPayment } from './trade-notifications.js';

export function assertPaymentStatus({ id, status }, expectedStatuses) {
  if (!expectedStatuses.includes(status)) {
    throw new RuleError(
      'payment_status_conflict',
      `payment (${id}) has status (${status}), expected ${expectedStatuses.join(' or ')}`,
      { status },
    );
  }
}

export function assertPaymentSide({ id, side }, expectedSide) {
  if (side !== expectedSide) {
    throw new ApiError(
      403,
      'not_permitted',
      `payment (${id}) has side (${side}), expected ${expectedSide}`,
    );
  }
}

/** Runs `update(transaction, payment)` on the payment and on its copy. Returns the mirror, if any. */
async function updateBothLedgers(transaction, payment, update) {
  const mirror = await findMirror(transaction, payment);
  for (const target of [{ transaction, payment }, mirror].filter(Boolean)) {
    await update(target.transaction, target.payment);
    publishEvent(target.transaction, 'payment_updated', {
      paymentId: payment.id,
    });
  }
  return mirror;
}

/** Reduces the reserved `openingCents` to what the opening balance still takes, and returns that. */
async function settleOpeningCents(transaction, payment) {
  if (payment.openingCents === 0) {
    return 0;
  }
  await updatePaymentOpeningCents(transaction, payment.id, 0);
  const openingCents = await planOpeningCents(
    transaction,
    payment,
    payment.openingCents,
  );
  await updatePaymentOpeningCents(transaction, payment.id, openingCents);
  return openingCents;
}

async function postSuccess(transaction, unsettledPayment) {
  const { occurredAt, businessDate } = createRecordMetadata(transaction);
  const payment = {
    ...unsettledPayment,
    status: 'succeeded',
    statusReason: null,
    occurredAt,
    businessDate,
  };
  // The new status releases the reservations, so that the orders can take the allocations.
  await updatePaymentStatus(transaction, payment);
  await postPaymentEntries(transaction, payment);
  const reservations = await listPaymentReservations(transaction, payment.id);
  const plan = await planAllocations(
    transaction,
    {
      ...payment,
      allocatedCents: await settleOpeningCents(transaction, payment),
    },
    reservations.map(({ orderId, amountCents }) => ({
      orderId,
      maxCents: amountCents,
    })),
  );
  await applyPlan(transaction, payment, plan);
}

/**
 * Posts a pending payment, or a failed one whose money arrived late, on today's date. Its orders
 * take what they still can, and the rest is a prepayment. The account is `accountId`, or else the
 * one already named, or else the method's.
 */
export async function settlePayment(
  transaction,
  paymentId,
  { accountId } = {},
) {
  const payment = await getPayment(transaction, paymentId);
  if (payment.status === 'succeeded') {
    return payment;
  }
  assertPaymentStatus(payment, ['pending', 'failed']);
  const account = await resolvePaymentAccount(transaction, {
    accountId: accountId ?? payment.accountId,
    method: payment.method,
  });
  const mirror = await updateBothLedgers(
    transaction,
    { ...payment, accountId: account.id },
    postSuccess,
  );
  if (mirror) {
    await notifyAboutPayment(
      mirror,
      payment.source === 'report' ? 'payment_accepted' : 'payment_recorded',
    );
  }
  return getPayment(transaction, paymentId);
}

/** Fails a pending payment, which releases its reservations. */
export async function failPayment(transaction, paymentId, reason = null) {
  const payment = await getPayment(transaction, paymentId);
  if (payment.status === 'failed') {
    return payment;
  }
  assertPaymentStatus(payment, ['pending']);
  const mirror = await updateBothLedgers(
    transaction,
    payment,
    (ledgerTransaction, ledgerPayment) =>
      updatePaymentStatus(ledgerTransaction, {
        ...ledgerPayment,
        status: 'failed',
        statusReason: reason,
      }),
  );
  if (mirror && payment.source === 'report' && payment.side === 'receivable') {
    await notifyAboutPayment(mirror, 'payment_rejected', reason);
  }
  return getPayment(transaction, paymentId);
}

/** Reverses `payment` in `transaction`'s ledger only. */
export async function postReversal(transaction, payment, reason) {
  const { refundedCents } = payment;
  if (refundedCents > 0) {
    throw new RuleError(
      'payment_has_refund',
      `payment (${payment.id}) has refundedCents (${refundedCents})`,
      { refundedCents },
    );
  }
  const allocations = await listPaymentAllocations(transaction, payment.id);
  // A revision holds its payments' statuses, so verify the orders first, and revise even one whose
  // allocation was released earlier.
  const plan = await Promise.all(
    allocations.map(async ({ orderId, amountCents }) => ({
      order: await getVerifiedOrder(transaction, orderId),
      amountCents: -amountCents,
    })),
  );
  await updatePaymentStatus(transaction, {
    ...payment,
    status: 'reversed',
    statusReason: reason,
  });
  for (const allocation of plan) {
    await postAllocation(
      transaction,
      payment.id,
      allocation,
      'reverse_payment',
    );
  }
  await postPaymentEntries(
    transaction,
    {
      ...payment,
      ...createRecordMetadata(transaction),
      amountCents: -payment.amountCents,
    },
    `${getEntryKind(payment)}_reversal`,
  );
}

/** Undoes a succeeded payment's allocations and entries. Only the seller reverses a mirrored one. */
export async function reversePayment(transaction, paymentId, reason) {
  const payment = await getPayment(transaction, paymentId);
  if (payment.status === 'reversed') {
    return payment;
  }
  assertPaymentStatus(payment, ['succeeded']);
  if (payment.source === 'provider') {
    throw new RuleError(
      'payment_not_reversible',
      `payment (${paymentId}) has source (provider)`,
    );
  }
  if (await findMirror(transaction, payment)) {
    assertPaymentSide(payment, 'receivable');
  }
  const mirror = await updateBothLedgers(
    transaction,
    payment,
    (ledgerTransaction, ledgerPayment) =>
      postReversal(ledgerTransaction, ledgerPayment, reason),
  );
  if (mirror) {
    await notifyAboutPayment(
      mirror,
      `${getEntryKind(payment)}_reversed`,
      reason,
    );
  }
  return getPayment(transaction, paymentId);
}
