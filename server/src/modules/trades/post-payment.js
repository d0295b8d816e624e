// Creates and allocates payments. Every function takes the transaction that
// `runCounterpartyTransaction` opened for the payment's counterparty, and returns the payment.
import { isSharedPayment } from '@dawnstall/domain/credit';
import { RuleError } from '@dawnstall/domain/errors';
import { isSharedOrder } from '@dawnstall/domain/orders';
import { assertCapability } from '../../authorization.js';
import { publishEvent } from '../../events.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import { findOpeningBalance, getPayment } from '../payments/service.js';
import {
  applyOpeningCents,
  applyPlan,
  planAllocations,
  planOpeningCents,
} from './allocations.js';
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

/** The opening balance is the oldest open item, so it goes first unless `allocations` picks orders. */
async function planPayment(transaction, payment, request) {
  const openingCents = await planOpeningCents(
    transaction,
    payment,
    request.openingCents ?? (request.allocations ? 0 : Infinity),
  );
  const plan = await planAllocations(
    transaction,
    {
      ...payment,
      allocatedCents: (payment.allocatedCents ?? 0) + openingCents,
    },
    request.allocations,
  );
  if (
    payment.side === 'payable' &&
    plan.some(({ order }) => order.kind === 'settlement')
  ) {
    assertCapability(transaction, 'manageRecords');
  }
  return { openingCents, plan };
}

async function isSharedPlan(transaction, party, { openingCents, plan }) {
  if (!getLinkedLedger(transaction, party.counterpartyId)) {
    return false;
  }
  return isSharedPayment([
    ...(openingCents > 0 ? [await findOpeningBalance(transaction, party)] : []),
    ...plan.map(({ order }) => ({ isShared: isSharedOrder(order) })),
  ]);
}

async function applyAndMirrorPlan(
  transaction,
  storedPayment,
  { openingCents, plan },
  isShared,
) {
  const payment = await applyOpeningCents(
    transaction,
    storedPayment,
    openingCents,
  );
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
 * openingCents?, providerRef? }`. `allocations` are the requests of `planAllocations`, and
 * `openingCents` is the most that goes to the opening balance; the rest is a prepayment.
 *
 * The payment is pending, and only reserves its allocations, when it has a `providerRef` or is paid
 * to a linked seller, who must accept it. A pending payment has no account unless one is named.
 */
export async function postPayment(transaction, input) {
  const paymentPlan = await planPayment(transaction, input, input);
  const isShared = await isSharedPlan(transaction, input, paymentPlan);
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
  return applyAndMirrorPlan(transaction, payment, paymentPlan, isShared);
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

/** Allocates what is left of a succeeded payment as `postPayment` does. */
export async function allocatePrepayment(
  transaction,
  paymentId,
  allocations,
  openingCents,
) {
  const payment = await getPayment(transaction, paymentId);
  assertPaymentStatus(payment, ['succeeded']);
  if (payment.refundedPaymentId) {
    throw new RuleError(
      'payment_status_conflict',
      `payment (${paymentId}) is a refund`,
    );
  }
  const paymentPlan = await planPayment(transaction, payment, {
    allocations,
    openingCents,
  });
  const sharedPlan = filterSharedPlan(paymentPlan.plan);
  if (sharedPlan.length > 0 && payment.side === 'payable') {
    await assertSellerHoldsPrepayment(transaction, payment, sharedPlan);
  }
  const isShared =
    sharedPlan.length > 0 ||
    (paymentPlan.openingCents > 0 &&
      Boolean(await findMirror(transaction, payment)));
  return applyAndMirrorPlan(transaction, payment, paymentPlan, isShared);
}
