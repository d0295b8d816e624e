// Creates and allocates payments. Every function takes the transaction that
// `runCounterpartyTransaction` opened for the payment's counterparty, and returns the payment.
import { RuleError } from '@dawnstall/domain/errors';
import { isSharedOrder } from '@dawnstall/domain/orders';
import { publishEvent } from '../../realtime/events.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import { getPayment } from '../payments/service.js';
import { applyPlan, planAllocations } from './allocations.js';
import { getLinkedLedger } from './linked-transactions.js';
import { findMirror, mirrorPayment } from './payment-mirror.js';
import { assertPaymentStatus } from './payment-status.js';
import { storePayment } from './postings.js';
import { notifyAboutPayment } from './trade-notifications.js';

const NOTIFICATION_TYPES = {
  manual: 'payment_recorded',
  report: 'payment_reported',
};

function filterSharedPlan(plan) {
  return plan.filter(({ order }) => isSharedOrder(order));
}

async function applyAndMirrorPlan(transaction, payment, plan, isShared) {
  await applyPlan(transaction, payment, plan);
  const ids = { paymentId: payment.id, orderId: plan[0]?.order.id };
  publishEvent(transaction, 'payment_updated', ids);
  const mirror =
    isShared &&
    (await mirrorPayment(transaction, payment, filterSharedPlan(plan)));
  if (mirror) {
    publishEvent(mirror.transaction, 'payment_updated', ids);
    if (!payment.linkId && payment.source in NOTIFICATION_TYPES) {
      await notifyAboutPayment(mirror, NOTIFICATION_TYPES[payment.source]);
    }
  }
  return getPayment(transaction, payment.id);
}

function derivePaymentSource({ providerRef, side }, isShared) {
  if (providerRef) {
    return 'provider';
  }
  return isShared && side === 'payable' ? 'report' : 'manual';
}

/**
 * Posts `{ id, counterpartyId, side, amountCents, method, accountId?, occurredAt?, allocations?,
 * providerRef? }`. `allocations` are the requests of `planAllocations`; the rest is a prepayment.
 *
 * The payment is pending, and only reserves its allocations, when it has a `providerRef` or is paid
 * to a linked seller, who must accept it. A pending payment has no account unless one is named.
 */
export async function postPayment(transaction, input) {
  const ledger = getLinkedLedger(transaction, input.counterpartyId);
  const plan = await planAllocations(transaction, input, input.allocations);
  const isShared =
    Boolean(ledger) && (plan.length === 0 || filterSharedPlan(plan).length > 0);
  const source = derivePaymentSource(input, isShared);
  const status = source === 'manual' ? 'succeeded' : 'pending';
  const account =
    status === 'succeeded' || input.accountId
      ? await resolvePaymentAccount(transaction, input)
      : null;
  const payment = await storePayment(
    transaction,
    { ...input, source, status },
    account,
  );
  return applyAndMirrorPlan(transaction, payment, plan, isShared);
}

/** A buyer may settle a shared order only with money that the seller holds as a prepayment too. */
async function assertSellerHoldsPrepayment(transaction, payment, sharedPlan) {
  const mirror = await findMirror(transaction, payment);
  if (!mirror) {
    throw new RuleError(
      'payment_not_shared',
      `payment (${payment.id}) is not in the seller's ledger`,
    );
  }
  await planAllocations(
    mirror.transaction,
    mirror.payment,
    sharedPlan.map(({ order, amountCents }) => ({
      orderId: order.id,
      amountCents,
    })),
  );
}

/** Allocates what is left of a succeeded payment to `allocations`, or to the oldest open orders. */
export async function allocatePrepayment(transaction, paymentId, allocations) {
  const payment = await getPayment(transaction, paymentId);
  assertPaymentStatus(payment, ['succeeded']);
  const plan = await planAllocations(transaction, payment, allocations);
  const sharedPlan = filterSharedPlan(plan);
  const isShared = sharedPlan.length > 0;
  if (isShared && payment.side === 'payable') {
    await assertSellerHoldsPrepayment(transaction, payment, sharedPlan);
  }
  return applyAndMirrorPlan(transaction, payment, plan, isShared);
}
