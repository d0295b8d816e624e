import { sumBy } from '@dawnstall/domain/decimal';
import { assertAmountInRange, parseTypedAmount } from '@dawnstall/domain/money';

/** The value of one banknote in each field that holds a number of them. Other fields hold an amount. */
export const BANKNOTE_CENTS = {
  hundreds: 10_000,
  fifties: 5000,
  twenties: 2000,
  tens: 1000,
  fives: 500,
};

export const FIELD_NAMES_BY_MODE = {
  total: ['total'],
  banknotes: [...Object.keys(BANKNOTE_CENTS), 'remainder'],
};

/** Returns the counted cents, or undefined while every field of `mode` is empty. */
export function calculateCountedCents(texts, mode) {
  const fieldNames = FIELD_NAMES_BY_MODE[mode].filter(name => texts[name]);
  if (fieldNames.length === 0) {
    return undefined;
  }
  const countedCents = sumBy(fieldNames, name =>
    name in BANKNOTE_CENTS
      ? Number(texts[name]) * BANKNOTE_CENTS[name]
      : parseTypedAmount(texts[name]),
  );
  assertAmountInRange('countedCents', countedCents);
  return countedCents;
}
