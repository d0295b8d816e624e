import { z } from '@hono/zod-openapi';
import { idSchema, nameSchema, phoneInputSchema } from '../../http/schemas.js';

export const counterpartyInputSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    phone: phoneInputSchema.nullable().default(null),
  })
  .openapi('CounterpartyInput');

export const counterpartyChangesSchema = z
  .object({
    name: nameSchema,
    phone: phoneInputSchema.nullable(),
    archived: z.boolean(),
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
    receivableCents: z.int().describe('Negative for a prepayment'),
    payableCents: z.int().describe('Negative for a prepayment'),
    balanceCents: z.int().describe('receivableCents minus payableCents'),
  })
  .openapi('Counterparty');
