import { sumBy } from './decimal.js';

/** The signed amounts that add up to a row of takings. */
export const TAKINGS_FIELDS = [
  'saleCents',
  'repaidCents',
  'prepaidCents',
  'refundCents',
];

/** In display order. `receivable` and `payable` are the trade payments of that ledger side. */
export const CASH_FLOW_KINDS = [
  'receivable',
  'income',
  'payable',
  'expense',
  'consignment',
  'transfer',
  'difference',
];

export function sumTakings(rows) {
  return sumBy(rows, row => sumBy(TAKINGS_FIELDS, field => row[field]));
}

/** Returns the surplus, or the negative shortage, that the late entries leave unexplained. */
export function calculateDifferenceCents({
  countedCents,
  expectedCents,
  lateCents = 0,
}) {
  return countedCents - expectedCents - lateCents;
}
