import { z } from '@hono/zod-openapi';
import {
  centsSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  nameSchema,
  qtyInputSchema,
  qtySchema,
} from '../../http/schemas.js';

export const lotInputSchema = z
  .object({
    id: idSchema,
    productId: idSchema,
    qty: qtyInputSchema.describe("In the product's unit"),
    costCents: centsSchema.describe('Cost of the whole lot'),
    origin: nameSchema.optional(),
    occurredAt: instantInputSchema.optional(),
  })
  .openapi('LotInput');

export const lotSchema = z
  .object({
    id: idSchema,
    productId: idSchema,
    qty: qtySchema,
    costCents: z.int().optional().describe('Omitted for a clerk'),
    remainingQty: qtySchema,
    remainingValueCents: z.int().optional().describe('Omitted for a clerk'),
    origin: z.string().nullable(),
    receivedAt: z.iso.datetime(),
    businessDate: dateSchema,
  })
  .openapi('Lot');
