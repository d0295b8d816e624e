import {
  multiplyAndDivide,
  parseTypedNumber,
  serializeDecimal,
  sumBy,
} from './decimal.js';
import { InputError } from './errors.js';
import { MAX_AMOUNT_CENTS } from './limits.js';

export const MONEY_DECIMAL_PLACES = 2;

export function assertAmountInRange(fieldName, amountCents) {
  if (amountCents > MAX_AMOUNT_CENTS) {
    throw new InputError(
      'amount_too_large',
      `${fieldName} (${amountCents}) exceeds ${MAX_AMOUNT_CENTS}`,
    );
  }
}

/** Converts a typed amount in yuan to cents. */
export function parseTypedAmount(typedText) {
  const amountCents = parseTypedNumber(typedText, MONEY_DECIMAL_PLACES);
  assertAmountInRange('amountCents', amountCents);
  return amountCents;
}

/** Converts cents to a plain decimal string in yuan, such as `1234.50`. */
export function serializeAmount(amountCents) {
  return serializeDecimal(amountCents, MONEY_DECIMAL_PLACES);
}

/** Returns `amountCents × numerator ÷ denominator`, rounded half up. */
export function prorateCents(amountCents, numerator, denominator) {
  return multiplyAndDivide(amountCents, numerator, denominator).roundedHalfUp;
}

/**
 * Splits `amountCents` in proportion to `weights` by largest remainder, so that the shares sum to
 * it exactly. Ties go to the lower index. A non-zero amount needs a non-zero weight.
 */
export function distributeCents(amountCents, weights) {
  if (amountCents === 0) {
    return weights.map(() => 0);
  }
  const totalWeight = sumBy(weights, weight => weight);
  const divisions = weights.map((weight, index) => ({
    index,
    ...multiplyAndDivide(amountCents, weight, totalWeight),
  }));
  const shares = divisions.map(division => division.quotient);
  const undistributedCents = amountCents - sumBy(shares, share => share);
  divisions.sort(
    (left, right) =>
      right.remainder - left.remainder || left.index - right.index,
  );
  for (const { index } of divisions.slice(0, undistributedCents)) {
    shares[index] += 1;
  }
  return shares;
}
