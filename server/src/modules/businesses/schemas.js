import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import { BUSINESS_ROLES, PERMISSIONS } from '@dawnstall/domain/permissions';
import { PLAN_TIERS } from '@dawnstall/domain/plans';
import { z } from '@hono/zod-openapi';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { createTextSchema, idSchema, nameSchema } from '../../http/schemas.js';

const MAX_DAY_CUTOFF_MINUTES = 24 * 60 - 1;

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** A mobile, landline or service number, normalised to E.164. The default country is China. */
const contactPhoneSchema = z
  .string()
  .trim()
  .max(32)
  .transform(text =>
    parsePhoneNumberFromString(text, { defaultCountry: 'CN', extract: false }),
  )
  .refine(
    phone => phone?.isValid() && !phone.ext,
    'expected a phone number with its area code and no extension',
  )
  .transform(phone => phone.number);

const profileSchema = z.object({
  name: nameSchema,
  role: z.enum(BUSINESS_ROLES),
  market: nameSchema,
});

export const businessInputSchema = profileSchema
  .extend({ id: idSchema })
  .openapi('BusinessInput');
export const businessChangesSchema = profileSchema
  .extend({
    stallNumber: nameSchema.nullable(),
    address: createTextSchema(MAX_NOTE_LENGTH).nullable(),
    contactPhone: contactPhoneSchema.nullable(),
    timeZone: nameSchema.refine(isTimeZone, 'expected an IANA time zone'),
    dayCutoffMinutes: z.int().min(0).max(MAX_DAY_CUTOFF_MINUTES),
    usesWeighing: z.boolean(),
  })
  .partial()
  .openapi('BusinessChanges');

export const businessSchema = profileSchema
  .extend({
    id: idSchema,
    ownerId: idSchema,
    stallNumber: z.string().nullable(),
    address: z.string().nullable(),
    contactPhone: z.string().nullable(),
    timeZone: z.string(),
    utcOffsetMinutes: z.int(),
    dayCutoffMinutes: z.int(),
    usesWeighing: z
      .boolean()
      .describe('True when order lines take gross weights and a tare'),
    planTier: z.enum(PLAN_TIERS),
    planExpiresAt: z.iso.datetime().nullable(),
    isReadOnly: z
      .boolean()
      .describe(
        'True when the expiry of the plan has made the caller read-only',
      ),
    permission: z
      .enum(PERMISSIONS)
      .describe("The caller's permission in this business"),
    memberName: z
      .string()
      .nullable()
      .describe("The caller's display name in this business"),
    createdAt: z.iso.datetime(),
  })
  .openapi('Business');
