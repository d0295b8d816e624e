// Folds `{ businessDate, kind, entryCount, amountCents }` rows, oldest first, into a statement's totals.
import { groupBy, sumBy } from 'es-toolkit';

/** A kind that is not listed here is an adjustment, so the totals always add up. */
const KINDS_BY_CATEGORY = {
  opening_balances: ['opening_balance'],
  orders: ['order', 'order_cancellation'],
  settlements: ['settlement'],
  credits: ['credit_note', 'waiver'],
  crate_returns: ['crate_return'],
  payments: ['payment', 'payment_reversal'],
  refunds: ['refund', 'refund_reversal'],
  adjustments: [],
};
export const CATEGORIES = Object.keys(KINDS_BY_CATEGORY);

const DATE_PREFIX_LENGTHS = { day: 10, month: 7, year: 4 };
export const SUBTOTAL_UNITS = Object.keys(DATE_PREFIX_LENGTHS);
const MAX_SUBTOTAL_COUNT = 62;

function getCategory({ kind }) {
  return (
    CATEGORIES.find(category => KINDS_BY_CATEGORY[category].includes(kind)) ??
    'adjustments'
  );
}

export function sumAmounts(rows) {
  return sumBy(rows, row => row.amountCents);
}

export function calculateCategoryTotals(rows) {
  const rowsByCategory = groupBy(rows, getCategory);
  return CATEGORIES.map(category => ({
    category,
    amountCents: sumAmounts(rowsByCategory[category] ?? []),
  })).filter(({ amountCents }) => amountCents !== 0);
}

function groupByUnit(rows, unit) {
  return Object.values(
    groupBy(rows, row => row.businessDate.slice(0, DATE_PREFIX_LENGTHS[unit])),
  );
}

/** Uses the smallest calendar unit that gives at most `MAX_SUBTOTAL_COUNT` subtotals. */
export function calculateSubtotals(rows, broughtForwardCents) {
  const subtotalUnit =
    SUBTOTAL_UNITS.find(
      unit => groupByUnit(rows, unit).length <= MAX_SUBTOTAL_COUNT,
    ) ?? 'year';
  let balanceCents = broughtForwardCents;
  const subtotals = groupByUnit(rows, subtotalUnit).map(unitRows => {
    const amountCents = sumAmounts(unitRows);
    const chargeCents = sumAmounts(
      unitRows.filter(row =>
        ['opening_balances', 'orders', 'settlements'].includes(
          getCategory(row),
        ),
      ),
    );
    balanceCents += amountCents;
    return {
      firstDate: unitRows[0].businessDate,
      chargeCents,
      deductionCents: chargeCents - amountCents,
      balanceCents,
    };
  });
  return { subtotalUnit, subtotals };
}
