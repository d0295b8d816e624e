import { z } from '@hono/zod-openapi';
import {
  centsSchema,
  dateSchema,
  idSchema,
  nameSchema,
  qtySchema,
  unitSchema,
} from '../../http/schemas.js';

const editableSchema = z.object({
  name: nameSchema,
  category: nameSchema.nullable(),
  unit: unitSchema,
  defaultPriceCents: centsSchema,
  offInventory: z.boolean(),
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

export const productSchema = editableSchema
  .extend({
    id: idSchema,
    searchKey: z.string(),
    onHand: qtySchema,
    valueCents: z.int().optional().describe('Omitted for a clerk'),
    openLotCount: z.int(),
    oldestLotDate: dateSchema.nullable(),
    newestLotDate: dateSchema.nullable(),
    hasMovements: z.boolean().describe('True once the unit is fixed'),
  })
  .openapi('Product');
