import { countDaysBetween } from './dates.js';
import { sumBy } from './decimal.js';

export const DEFAULT_PAYMENT_TERM_DAYS = 30;
export const MAX_PAYMENT_TERM_DAYS = 365;
const MAX_WAIVER_CENTS = 100_00;
export const MAX_LISTED_OPEN_ORDERS = 500;
/** The greatest age, in days, of each ageing bucket but the last, which has no bound. */
export const AGEING_BOUNDS_DAYS = [7, 30, 60];
/** The most counterparties that one request for ageing may name. */
export const MAX_AGEING_IDS = 50;

/** Returns by how many days a debt dated `businessDate` exceeds the terms on `today`, or 0. */
export function countOverdueDays(businessDate, today, paymentTermDays) {
  return Math.max(
    0,
    countDaysBetween(businessDate, today) -
      (paymentTermDays ?? DEFAULT_PAYMENT_TERM_DAYS),
  );
}

/**
 * Plans a repayment over the open `items`, which are `{ id, payableCents }`, oldest first.
 * `prepaymentCents` is used before the new `amountCents`. Each item gets an allocation, and
 * `excessCents` is the part of `amountCents` that becomes a prepayment.
 */
export function planRepayment({ items, amountCents, prepaymentCents = 0 }) {
  let unusedPrepaymentCents = prepaymentCents;
  let excessCents = amountCents;
  const allocations = items.map(item => {
    const prepaidCents = Math.min(item.payableCents, unusedPrepaymentCents);
    const paidCents = Math.min(item.payableCents - prepaidCents, excessCents);
    unusedPrepaymentCents -= prepaidCents;
    excessCents -= paidCents;
    const remainingCents = item.payableCents - prepaidCents - paidCents;
    return { item, prepaidCents, paidCents, remainingCents };
  });
  return {
    allocations,
    prepaidCents: prepaymentCents - unusedPrepaymentCents,
    remainingCents: sumBy(allocations, ({ remainingCents }) => remainingCents),
    excessCents,
  };
}

/**
 * True when a payment with a linked counterparty reaches both ledgers. `paidItems` are the
 * `{ isShared }` open items that it pays.
 */
export function isSharedPayment(paidItems) {
  return paidItems.length === 0 || paidItems.some(item => item.isShared);
}

/** True when `plan` leaves a small remainder. A buyer waives nothing that is in its seller's ledger. */
export function canWaiveRemainder({ allocations, remainingCents }, side) {
  return (
    remainingCents > 0 &&
    remainingCents <= MAX_WAIVER_CENTS &&
    (side === 'receivable' || !allocations.some(({ item }) => item.isShared))
  );
}
