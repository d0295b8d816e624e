import { InputError } from './errors.js';

// NFKC on the whole text would also turn `1²` into `12`.
const FULL_WIDTH_CHARACTER = /[０-９．，｡]/g;
const PLAIN_NUMBER = /^(\d+\.?\d*|\.\d+)$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const AMBIGUOUS_COMMA = /^[1-9]\d{0,2},\d{3}$/;

/** Returns `value × numerator ÷ denominator` for non-negative integers, without float error. */
export function multiplyAndDivide(value, numerator, denominator) {
  const product = BigInt(value) * BigInt(numerator);
  const quotient = Number(product / BigInt(denominator));
  const remainder = Number(product % BigInt(denominator));
  const roundedHalfUp = remainder * 2 >= denominator ? quotient + 1 : quotient;
  return { quotient, remainder, roundedHalfUp };
}

/** Converts a plain decimal string to an integer scaled by `10 ** decimalPlaces`. */
export function parseDecimal(text, decimalPlaces) {
  const [whole, fraction = ''] = text.split('.');
  if (/[1-9]/.test(fraction.slice(decimalPlaces))) {
    throw new InputError(
      'number_too_precise',
      `text (${text}) has more than ${decimalPlaces} decimal places`,
      { decimalPlaces },
    );
  }
  return Number(
    whole + fraction.padEnd(decimalPlaces, '0').slice(0, decimalPlaces),
  );
}

/** The inverse of `parseDecimal`; always prints `decimalPlaces` digits. */
export function serializeDecimal(scaledValue, decimalPlaces) {
  const digits = String(Math.abs(scaledValue)).padStart(decimalPlaces + 1, '0');
  const sign = scaledValue < 0 ? '-' : '';
  return `${sign}${digits.slice(0, -decimalPlaces)}.${digits.slice(-decimalPlaces)}`;
}

/** Like `parseDecimal`, for user input: accepts full-width digits, `。`, `4,50` and `1,234.50`. */
export function parseTypedNumber(typedText, decimalPlaces) {
  const text = typedText
    .replace(FULL_WIDTH_CHARACTER, character => character.normalize('NFKC'))
    .replace('。', '.')
    .trim();
  if (AMBIGUOUS_COMMA.test(text)) {
    throw new InputError(
      'number_ambiguous',
      `typedText (${text}) has a comma that may be a decimal or a thousands separator`,
    );
  }
  const plainText = GROUPED_NUMBER.test(text)
    ? text.replace(/,/g, '')
    : text.replace(',', '.');
  if (!PLAIN_NUMBER.test(plainText)) {
    throw new InputError(
      'number_invalid',
      `typedText (${text}) is not a non-negative number`,
    );
  }
  return parseDecimal(plainText, decimalPlaces);
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
