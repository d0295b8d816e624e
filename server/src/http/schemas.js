import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH } from '@dawnstall/domain/limits';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { UNITS } from '@dawnstall/domain/units';
import { z } from '@hono/zod-openapi';
import { normalizePhone } from '../phone.js';

// Order numbers carry a two-digit year, so they are unique within one century.
const SUPPORTED_YEAR = /^20\d\d-/;
const SUPPORTED_YEAR_ERROR = 'expected a year from 2000 to 2099';

/** PostgreSQL rejects NUL, and RFC 8785 rejects lone surrogates. */
export function isPrintableText(text) {
  return !/[\p{Cc}\p{Cs}]/u.test(text);
}

/** One line of NFC text. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .min(1)
    .max(maxLength)
    .refine(isPrintableText, 'expected no control characters');
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const unitSchema = z.enum(UNITS).openapi('Unit');
export const centsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
export const positiveCentsSchema = z.int().min(1).max(MAX_AMOUNT_CENTS);
export const dateSchema = z.iso
  .date()
  .refine(date => SUPPORTED_YEAR.test(date), SUPPORTED_YEAR_ERROR);

/** An instant in a request, normalised to UTC so that instants compare as strings. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .transform(instant => new Date(instant).toISOString())
  .refine(instant => SUPPORTED_YEAR.test(instant), SUPPORTED_YEAR_ERROR);

/** A quantity in a request, normalised to three decimal places. */
export const nonNegativeQtyInputSchema = z
  .string()
  .regex(
    /^\d{1,7}(\.\d{1,3})?$/,
    'expected a decimal string of at most 9999999.999',
  )
  .transform(qty => serializeQty(parseQty(qty)));

export const qtyInputSchema = nonNegativeQtyInputSchema.refine(
  qty => /[1-9]/.test(qty),
  'expected more than 0',
);

export const qtySchema = z
  .string()
  .regex(/^-?\d+\.\d{3}$/)
  .openapi('Quantity');

/** A mobile number in a request, normalised to E.164. The default country is China. */
export const phoneInputSchema = z
  .string()
  .max(32)
  .transform((text, refinement) => {
    const phone = normalizePhone(text);
    if (!phone) {
      refinement.addIssue('expected a mobile phone number');
      return z.NEVER;
    }
    return phone;
  });

export const removalSchema = z
  .object({ outcome: z.enum(['deleted', 'archived']) })
  .openapi('Removal');

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()),
  })
  .openapi('Error');
