import { ORDER_DIRECTIONS } from '@dawnstall/domain/orders';
import { MAX_PACKAGE_COUNT } from '@dawnstall/domain/weighing';
import { z } from '@hono/zod-openapi';
import { createPageQuerySchema } from '../../http/pagination.js';
import { centsSchema, idSchema, nameSchema } from '../../http/schemas.js';

export const crateTypeQuerySchema = createPageQuerySchema([z.int()]);

export const crateTypeInputSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    depositCents: centsSchema,
    archived: z.boolean().default(false),
  })
  .openapi('CrateTypeInput');

export const crateTypeChangesSchema = z
  .object({
    name: nameSchema,
    depositCents: centsSchema,
    archived: z.boolean(),
  })
  .partial()
  .openapi('CrateTypeChanges');

export const crateTypeSchema = z
  .object({
    id: idSchema,
    sequenceNumber: z.int().describe('Increases in order of creation'),
    name: z.string(),
    depositCents: z.int(),
    archived: z.boolean(),
  })
  .openapi('CrateType');

export const crateCountSchema = z.object({
  crateTypeId: idSchema,
  count: z.int().min(1).max(MAX_PACKAGE_COUNT),
});

export const depositInputSchema = crateCountSchema.extend({
  unitPriceCents: centsSchema,
});

export const depositSchema = z
  .object({
    id: idSchema,
    crateTypeId: idSchema,
    crateTypeName: z.string(),
    count: z.int(),
    unitPriceCents: z.int(),
    lineCents: z.int(),
  })
  .openapi('OrderDeposit');

export const crateDirectionSchema = z
  .enum(ORDER_DIRECTIONS)
  .default('sale')
  .describe("`sale` for crates lent out, `purchase` for a supplier's crates");

export const crateBalanceQuerySchema = createPageQuerySchema([
  idSchema,
  idSchema,
]).extend({
  counterpartyId: idSchema.optional(),
  direction: crateDirectionSchema,
});

export const crateBalanceSchema = z
  .object({
    counterpartyId: idSchema,
    counterparty: z.object({ name: z.string(), isWalkIn: z.boolean() }),
    crateTypeId: idSchema,
    crateTypeName: z.string(),
    count: z.int(),
    depositCents: z
      .int()
      .describe('The total at the rates charged, less any waived part'),
    rates: z
      .array(
        z.object({
          count: z.int(),
          unitPriceCents: z.int(),
          depositCents: z.int().describe('The maximum credit for these crates'),
        }),
      )
      .describe('The open deposits, in the order in which returns take them'),
  })
  .openapi('CrateBalance');
