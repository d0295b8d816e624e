import { sumBy } from '@dawnstall/domain/decimal';
import { RuleError } from '@dawnstall/domain/errors';
import { isSharedOrder } from '@dawnstall/domain/orders';
import {
  findPaymentById,
  getPayment,
  listPaymentAllocations,
  listRefunds,
  updatePaymentLink,
} from '../payments/service.js';
import {
  applyOpeningCents,
  applyPlan,
  planAllocations,
  planOpeningCents,
  postAllocation,
} from './allocations.js';
import { getLinkedLedger } from './linked-transactions.js';
import { getVerifiedOrder } from './order-revisions.js';
import { storePayment } from './postings.js';

export const OPPOSITE_SIDES = { receivable: 'payable', payable: 'receivable' };

/** Returns the linked ledger's `{ transaction, payment }`, or null when `payment` has no copy there. */
export async function findMirror(transaction, payment) {
  const ledger = getLinkedLedger(transaction, payment.counterpartyId);
  return ledger && ledger.linkId === payment.linkId
    ? {
        transaction: ledger.transaction,
        payment: await getPayment(ledger.transaction, payment.id),
      }
    : null;
}

/** Returns null for a copy from an earlier link that no longer matches `payment`. */
async function resolveCopy({ transaction, counterpartyId }, payment) {
  const copy = await findPaymentById(transaction, payment.id);
  if (copy && !payment.linkId) {
    throw new RuleError(
      'id_conflict',
      `id (${payment.id}) is in use in the linked business`,
    );
  }
  if (copy) {
    const isMatch =
      copy.linkId === payment.linkId &&
      copy.counterpartyId === counterpartyId &&
      copy.status === payment.status;
    return isMatch ? copy : null;
  }
  return storePayment(
    transaction,
    {
      ...payment,
      counterpartyId,
      side: OPPOSITE_SIDES[payment.side],
      providerRef: null,
    },
    null,
  );
}

async function linkCopy(transaction, ledger, payment) {
  const copy = await resolveCopy(ledger, payment);
  if (copy) {
    await updatePaymentLink(transaction, payment.id, ledger.linkId);
    await updatePaymentLink(ledger.transaction, payment.id, ledger.linkId);
  }
  return copy;
}

/**
 * The linked business may have spent its copy of a refunded prepayment on records that only it has.
 * Those become unpaid again.
 */
async function releaseOverspentCents(transaction, paymentId) {
  const payment = await getPayment(transaction, paymentId);
  let overspentCents = Math.max(
    0,
    payment.allocatedCents - payment.amountCents,
  );
  const allocations = await listPaymentAllocations(transaction, paymentId);
  for (const { orderId, amountCents } of allocations.reverse()) {
    const releasedCents = Math.min(amountCents, overspentCents);
    const order =
      releasedCents > 0 && (await getVerifiedOrder(transaction, orderId));
    if (order && !isSharedOrder(order)) {
      await postAllocation(
        transaction,
        paymentId,
        { order, amountCents: -releasedCents },
        'release_payment',
      );
      overspentCents -= releasedCents;
    }
  }
  await applyOpeningCents(
    transaction,
    payment,
    -Math.min(overspentCents, payment.openingCents),
  );
}

async function mirrorRefunds(transaction, ledger, paymentId) {
  for (const refund of await listRefunds(transaction, paymentId)) {
    if (refund.linkId !== ledger.linkId) {
      await linkCopy(transaction, ledger, refund);
      await releaseOverspentCents(ledger.transaction, paymentId);
    }
  }
}

/**
 * Copies the whole payment and its refunds to the linked ledger unless they are there already, and
 * repeats `sharedPlan`, the part of its allocation plan whose orders are in both ledgers. Its
 * `openingCents` go to that ledger's own opening balance, if it has one.
 */
export async function mirrorPayment(transaction, payment, sharedPlan) {
  const ledger = getLinkedLedger(transaction, payment.counterpartyId);
  if (!(await linkCopy(transaction, ledger, payment))) {
    return null;
  }
  await mirrorRefunds(transaction, ledger, payment.id);
  const copy = await getPayment(ledger.transaction, payment.id);
  const plan = await planAllocations(
    ledger.transaction,
    copy,
    sharedPlan.map(({ order, amountCents }) => ({
      orderId: order.id,
      maxCents: amountCents,
    })),
  );
  await applyPlan(ledger.transaction, copy, plan);
  const openingCents = await planOpeningCents(
    ledger.transaction,
    {
      ...copy,
      allocatedCents:
        copy.allocatedCents + sumBy(plan, ({ amountCents }) => amountCents),
    },
    payment.openingCents - copy.openingCents,
  );
  await applyOpeningCents(ledger.transaction, copy, openingCents);
  return { transaction: ledger.transaction, payment: copy };
}
