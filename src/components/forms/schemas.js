// Field schemas that turn typed text into request values, with messages in the user's language.
import { RuleError } from '@dawnstall/domain/errors';
import { MAX_NAME_LENGTH } from '@dawnstall/domain/limits';
import { parseTypedAmount } from '@dawnstall/domain/money';
import { parseTypedQty, serializeQty } from '@dawnstall/domain/quantity';
import { MAX_PACKAGE_COUNT } from '@dawnstall/domain/weighing';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { formatError } from '../../utils/formatError';

/** Runs `parse`, which may throw `RuleError`. Returns `{ value }` or the user's `{ errorText }`. */
export function tryParse(parse) {
  try {
    return { value: parse() };
  } catch (error) {
    if (error instanceof RuleError) {
      return { errorText: formatError(error) };
    }
    throw error;
  }
}

/** Builds a field's schema from `parseText`. The field is required unless it has an `emptyValue`. */
export function createFieldSchema(parseText, options = {}) {
  function parseField(text) {
    if (text !== '') {
      return parseText(text);
    }
    if ('emptyValue' in options) {
      return options.emptyValue;
    }
    throw new RuleError('required', 'text is empty');
  }
  return z.string().transform((typedText, refinement) => {
    // Pasted text may hold tabs and line breaks, which the server refuses.
    const { value, errorText } = tryParse(() =>
      parseField(typedText.replace(/\s+/g, ' ').trim()),
    );
    if (errorText) {
      refinement.addIssue(errorText);
    }
    return value;
  });
}

export function requirePositive(value) {
  if (value <= 0) {
    throw new RuleError(
      'number_not_positive',
      `value (${value}) is not positive`,
    );
  }
  return value;
}

export function createTextSchema({
  maxLength = MAX_NAME_LENGTH,
  ...options
} = {}) {
  return createFieldSchema(text => {
    if (text.length > maxLength) {
      throw new RuleError(
        'text_too_long',
        `text has more than ${maxLength} characters`,
        { maxLength },
      );
    }
    return text;
  }, options);
}

export function createPhoneSchema(options) {
  return createFieldSchema(text => {
    const phone = parsePhoneNumberFromString(text, 'CN');
    if (!phone?.isValid()) {
      throw new RuleError('phone_invalid', 'text is not a mobile phone number');
    }
    return phone.number;
  }, options);
}

export function createAmountSchema(options) {
  return createFieldSchema(parseTypedAmount, options);
}

export function createQtySchema(unit) {
  return createFieldSchema(text =>
    serializeQty(requirePositive(parseTypedQty(text, unit))),
  );
}

export function parsePackageCount(text) {
  if (Number(text) > MAX_PACKAGE_COUNT) {
    throw new RuleError(
      'package_count_too_large',
      `packageCount (${text}) exceeds ${MAX_PACKAGE_COUNT}`,
      { maxCount: MAX_PACKAGE_COUNT },
    );
  }
  return Number(text);
}

/** An optional number of packages. */
export const packageCountSchema = createFieldSchema(
  text => {
    const digits = text.normalize('NFKC');
    if (!/^\d+$/.test(digits)) {
      throw new RuleError(
        'package_count_invalid',
        `packageCount (${text}) is not an integer`,
      );
    }
    return parsePackageCount(digits) || undefined;
  },
  { emptyValue: undefined },
);

/** A name that is unchanged, or that none of `records` other than the one with `ownId` has. */
export function createUniqueNameSchema(records, ownId) {
  return createTextSchema().refine(
    name => {
      const matches = records.filter(
        record => record.name.toLowerCase() === name?.toLowerCase(),
      );
      return (
        matches.length === 0 || matches.some(record => record.id === ownId)
      );
    },
    { error: () => formatError({ code: 'name_taken' }) },
  );
}

/** A value that the user must pick from a sheet or from chips. */
export const selectionSchema = z.custom(Boolean, {
  error: () => formatError({ code: 'selection_required' }),
});
