import { MAX_PAGE_SIZE } from '@dawnstall/domain/limits';
import { z } from '@hono/zod-openapi';
import {
  centsSchema,
  dateSchema,
  idSchema,
  nameSchema,
  qtyInputSchema,
  qtySchema,
  unitSchema,
} from '../../http/schemas.js';

const editableSchema = z.object({
  name: nameSchema,
  category: nameSchema.nullable(),
  unit: unitSchema,
  defaultPriceCents: centsSchema,
  offInventory: z.boolean(),
  tare: qtyInputSchema
    .nullish()
    .describe("The weight of one empty package, in the product's unit"),
  crateTypeId: idSchema.nullish(),
  archived: z.boolean(),
});

export const productInputSchema = editableSchema
  .omit({ archived: true })
  .extend({
    id: idSchema,
    category: nameSchema.nullable().default(null),
    offInventory: z.boolean().default(false),
  })
  .openapi('ProductInput');

export const productChangesSchema = editableSchema
  .partial()
  .openapi('ProductChanges');

export const priceListSchema = z
  .object({
    prices: z
      .array(z.object({ productId: idSchema, defaultPriceCents: centsSchema }))
      .min(1)
      .max(MAX_PAGE_SIZE)
      .refine(
        prices =>
          new Set(prices.map(price => price.productId)).size === prices.length,
        'expected each productId once',
      ),
  })
  .openapi('PriceList');

export const productSchema = editableSchema
  .extend({
    id: idSchema,
    tare: z.string().nullable(),
    crateTypeId: idSchema.nullable(),
    searchKey: z.string(),
    onHand: qtySchema,
    valueCents: z.int().optional().describe('Omitted for a clerk'),
    openLotCount: z.int(),
    oldestLotDate: dateSchema.nullable(),
    newestLotDate: dateSchema.nullable(),
    hasMovements: z.boolean().describe('True once the unit is fixed'),
  })
  .openapi('Product');
