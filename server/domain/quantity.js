// A quantity is a decimal string (`qty`) in the API and the database, and integer thousandths
// (`qtyMilli`) in arithmetic.
import { parseDecimal, parseTypedNumber, serializeDecimal } from './decimal.js';
import { InputError } from './errors.js';
import { MAX_QTY_MILLI } from './limits.js';

const QTY_DECIMAL_PLACES = 3;
export const MILLI_PER_UNIT = 1000;

export function parseQty(qty) {
  return parseDecimal(qty, QTY_DECIMAL_PLACES);
}

export function serializeQty(qtyMilli) {
  return serializeDecimal(qtyMilli, QTY_DECIMAL_PLACES);
}

/** Jin takes one decimal place fewer, so that its conversion to kg is exact. */
export function getQtyDecimalPlaces(unit) {
  return unit === 'jin' ? QTY_DECIMAL_PLACES - 1 : QTY_DECIMAL_PLACES;
}

/** Converts a quantity typed in a form or sent in a request, checking its precision and range. */
export function parseTypedQty(typedText, unit) {
  const decimalPlaces = getQtyDecimalPlaces(unit);
  const qtyMilli =
    parseTypedNumber(typedText, decimalPlaces) *
    10 ** (QTY_DECIMAL_PLACES - decimalPlaces);
  if (qtyMilli > MAX_QTY_MILLI) {
    throw new InputError(
      'qty_too_large',
      `qty (${typedText}) exceeds ${serializeQty(MAX_QTY_MILLI)}`,
    );
  }
  return qtyMilli;
}
