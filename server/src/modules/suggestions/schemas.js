import { ORDER_DIRECTIONS } from '@dawnstall/domain/orders';
import { z } from '@hono/zod-openapi';
import { idSchema, unitSchema } from '../../http/schemas.js';

const lastPriceSchema = z
  .object({
    counterpartyId: idSchema,
    productId: idSchema,
    unit: unitSchema,
    unitPriceCents: z.int(),
  })
  .openapi('LastPrice');

export const lastPriceQuerySchema = z.object({
  counterpartyId: idSchema,
  direction: z.enum(ORDER_DIRECTIONS).default('sale'),
});

export const lastPricesSchema = z.object({
  lastPrices: z.array(lastPriceSchema),
});

export const saleRankingsSchema = lastPricesSchema
  .extend({
    productIds: z.array(idSchema).describe('Most frequent first'),
    counterpartyIds: z.array(idSchema).describe('Most frequent first'),
    expiresAt: z.iso
      .datetime()
      .describe('The next local noon, until which the rankings are constant'),
  })
  .openapi('SaleRankings');
