import { MAX_PAYMENT_TERM_DAYS } from '@dawnstall/domain/credit';
import { z } from '@hono/zod-openapi';
import {
  centsSchema,
  idSchema,
  nameSchema,
  phoneInputSchema,
} from '../../http/schemas.js';

const creditTermsSchema = z.object({
  creditLimitCents: centsSchema.nullable().describe('Null for no limit'),
  paymentTermDays: z
    .int()
    .min(0)
    .max(MAX_PAYMENT_TERM_DAYS)
    .nullable()
    .describe('Null for the default of 30 days'),
});

export const counterpartyInputSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    phone: phoneInputSchema.nullable().default(null),
    ...creditTermsSchema.partial().shape,
  })
  .openapi('CounterpartyInput');

export const counterpartyChangesSchema = z
  .object({
    name: nameSchema,
    phone: phoneInputSchema.nullable(),
    archived: z.boolean(),
    ...creditTermsSchema.shape,
  })
  .partial()
  .openapi('CounterpartyChanges');

export const counterpartySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    searchKey: z.string(),
    phone: z.string().nullable(),
    linkedBusinessId: idSchema.nullable(),
    isWalkIn: z.boolean(),
    archived: z.boolean(),
    ...creditTermsSchema.shape,
    receivableCents: z.int().describe('Negative for a prepayment'),
    payableCents: z.int().describe('Negative for a prepayment'),
    balanceCents: z.int().describe('receivableCents minus payableCents'),
  })
  .openapi('Counterparty');
