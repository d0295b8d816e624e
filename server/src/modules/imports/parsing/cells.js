// Each parser takes a filled cell and its column, and returns a value or throws a `RuleError`.
import { MAX_PAYMENT_TERM_DAYS } from '@dawnstall/domain/credit';
import { InputError } from '@dawnstall/domain/errors';
import { MAX_NAME_LENGTH } from '@dawnstall/domain/limits';
import { parseTypedAmount } from '@dawnstall/domain/money';
import { normalizePhone } from '../../../phone.js';
import { convertToHalfWidth, parseFigure } from './figures.js';
import { createTextKey, findNamedTerm } from './vocabulary.js';

const SCIENTIFIC_NOTATION = /^\d(?:[.,](\d+))?e\+?(\d+)$/i;
const TERM_DAYS =
  /^(?:net|月结)?(\d+(?:\.\d+)?(?:e\+?\d+)?)(?:d|days?|天|日)?$/;

export function parseName(cell) {
  const name = String(cell);
  if (name.length > MAX_NAME_LENGTH) {
    throw new InputError(
      'import_text_too_long',
      `length (${name.length}) exceeds ${MAX_NAME_LENGTH}`,
      {
        maxLength: MAX_NAME_LENGTH,
      },
    );
  }
  return name;
}

export function parseNonNegativeFigure(cell, column) {
  const figure = parseFigure(cell, column);
  if (figure.isNegative) {
    throw new InputError(
      'import_number_negative',
      `cell (${cell}) is negative`,
    );
  }
  return figure;
}

function convertToCents({ magnitude, isNegative, unit }) {
  if (unit) {
    throw new InputError(
      'import_amount_has_unit',
      `amount (${magnitude}) has unit (${unit})`,
    );
  }
  return parseTypedAmount(magnitude) * (isNegative ? -1 : 1);
}

export function parseCents(cell, column) {
  return convertToCents(parseNonNegativeFigure(cell, column));
}

export function parseSignedCents(cell, column) {
  return convertToCents(parseFigure(cell, column));
}

function expandScientificNotation(text) {
  const [match, fraction = '', exponent] =
    text.match(SCIENTIFIC_NOTATION) ?? [];
  if (!match) {
    return text;
  }
  if (fraction.length < Number(exponent)) {
    throw new InputError(
      'import_phone_truncated',
      `phone (${text}) has lost digits`,
    );
  }
  return String(Number(text.replace(',', '.')));
}

export function parsePhone(cell) {
  const text = expandScientificNotation(convertToHalfWidth(String(cell)));
  // A number format adds decimal zeros and thousands separators.
  const digits = text.replace(/[.,]00?$|,(?=\d{3}(?!\d))/g, '');
  // libphonenumber would drop a second number after these separators as an extension.
  const phone = /[,;]/.test(digits)
    ? null
    : normalizePhone(digits.replace(/[()]/g, ''));
  if (!phone) {
    throw new InputError(
      'import_phone_invalid',
      `phone (${text}) is not one mobile number`,
    );
  }
  return phone;
}

export function parseTermDays(cell, { measure }) {
  const days = Number(
    findNamedTerm(cell) ?? createTextKey(cell).match(TERM_DAYS)?.[1],
  );
  if (
    !Number.isInteger(days) ||
    days > MAX_PAYMENT_TERM_DAYS ||
    measure.unitText
  ) {
    throw new InputError(
      'import_term_invalid',
      `term (${cell}) is not 0 to ${MAX_PAYMENT_TERM_DAYS} days`,
      {
        maxDays: MAX_PAYMENT_TERM_DAYS,
      },
    );
  }
  return days;
}

/** Runs `calculate`, and attributes its error to the column of `field`. */
export function runForField(field, calculate) {
  try {
    return calculate();
  } catch (error) {
    throw Object.assign(error, { field });
  }
}
