import { ACCOUNT_KINDS, PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { z } from '@hono/zod-openapi';
import { createPageQuerySchema } from '../../http/pagination.js';
import { centsSchema, idSchema, nameSchema } from '../../http/schemas.js';

export const accountQuerySchema = createPageQuerySchema([z.int()]);

export const accountInputSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    kind: z.enum(ACCOUNT_KINDS),
    openingBalanceCents: centsSchema.default(0),
  })
  .openapi('AccountInput');

export const accountChangesSchema = z
  .object({
    name: nameSchema,
    openingBalanceCents: centsSchema,
    archived: z.boolean(),
  })
  .partial()
  .openapi('AccountChanges');

export const accountSchema = z
  .object({
    id: idSchema,
    sequenceNumber: z.int().describe('Increases in order of creation'),
    name: z.string(),
    kind: z.enum(ACCOUNT_KINDS),
    defaultMethod: z.enum(PAYMENT_METHODS).nullable(),
    openingBalanceCents: z.int(),
    balanceCents: z.int(),
    archived: z.boolean(),
  })
  .openapi('Account');
