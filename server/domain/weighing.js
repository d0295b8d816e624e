import { sumBy } from './decimal.js';
import { InputError } from './errors.js';
import { parseQty, parseTypedQty, serializeQty } from './quantity.js';

export const MAX_WEIGHINGS = 200;
export const MAX_PACKAGE_COUNT = 99_999;

/** Returns gross − packageCount × tare as a quantity string, which may be 0 or negative. */
export function calculateNetQty({ grossWeights, packageCount, tare, unit }) {
  const grossMilli = sumBy(grossWeights, weight => parseTypedQty(weight, unit));
  const tareMilli = tare ? parseTypedQty(tare, unit) : 0;
  return serializeQty(grossMilli - (packageCount ?? 0) * tareMilli);
}

export function assertQtyMatchesWeighings(line) {
  if (!line.grossWeights?.length) {
    return;
  }
  const netQty = calculateNetQty(line);
  if (parseQty(line.qty) !== parseQty(netQty)) {
    throw new InputError(
      'net_qty_mismatch',
      `qty (${line.qty}) differs from the net of grossWeights (${netQty})`,
    );
  }
}
