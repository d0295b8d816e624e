import { serializeAmount } from './money.js';

export const MISSING_VALUE = '—';

const AMOUNT_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
});

export function formatCents(amountCents) {
  return `${amountCents < 0 ? '-' : ''}¥${AMOUNT_FORMAT.format(Math.abs(amountCents) / 100)}`;
}

/** Returns the amount in Chinese financial numerals. `formatCapitals` is nzh's `toMoney`. */
export function formatCentsInCapitals(amountCents, formatCapitals) {
  return formatCapitals(serializeAmount(amountCents), {
    outSymbol: false,
    forceZheng: true,
  });
}

/** Returns a `{ label, value }` row for each field of `valuesByName` that has a value. */
export function createRows(valuesByName, labels) {
  return Object.entries(valuesByName)
    .filter(([, value]) => value)
    .map(([name, value]) => ({ label: labels[name], value }));
}
