// The reference model shares no code with the server, so that an error cannot be in both.
import { sumBy } from 'es-toolkit';

/** Returns `value` × `numerator` ÷ `denominator`, rounded half up. No argument is negative. */
export function scaleValue(value, numerator, denominator) {
  const divisor = BigInt(denominator);
  return Number(
    (2n * BigInt(value) * BigInt(numerator) + divisor) / (2n * divisor),
  );
}

/** Splits `total` by largest remainder. A tie goes to the lower index. */
export function splitTotal(total, weights) {
  const totalWeight = BigInt(sumBy(weights, weight => weight) || 1);
  const shares = weights.map(weight => ({
    amount: Number((BigInt(total) * BigInt(weight)) / totalWeight),
    remainder: Number((BigInt(total) * BigInt(weight)) % totalWeight),
  }));
  const unassignedCount = total - sumBy(shares, share => share.amount);
  shares
    .toSorted((left, right) => right.remainder - left.remainder)
    .slice(0, unassignedCount)
    .forEach(share => share.amount++);
  return shares.map(share => share.amount);
}

/** Converts integer thousandths to the API's decimal string. */
export function formatQty(qty) {
  return (qty / 1000).toFixed(3);
}
