import { z } from '@hono/zod-openapi';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  centsSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  nameSchema,
  qtyInputSchema,
  qtySchema,
  unitSchema,
} from '../../http/schemas.js';
import { shipmentInputFields } from '../traceability/schemas.js';

export const restrictedCentsSchema = z
  .int()
  .optional()
  .describe('Omitted for a clerk');

/** What a stock record says of its product. */
export const productLabelFields = {
  productId: idSchema,
  productName: z.string(),
  category: z.string().nullable(),
  unit: unitSchema,
};

export const lotInputSchema = z
  .object({
    id: idSchema,
    productId: idSchema,
    qty: qtyInputSchema.describe("In the product's unit"),
    costCents: centsSchema.describe('Cost of the whole lot'),
    origin: nameSchema.optional(),
    ...shipmentInputFields,
    occurredAt: instantInputSchema.optional(),
  })
  .openapi('LotInput');

export const lotSchema = z
  .object({
    id: idSchema,
    ...productLabelFields,
    qty: qtySchema,
    costCents: restrictedCentsSchema,
    remainingQty: qtySchema,
    remainingValueCents: restrictedCentsSchema,
    origin: z.string().nullable(),
    receivedAt: z.iso.datetime(),
    businessDate: dateSchema,
    supplierId: idSchema.nullable(),
    supplierName: z.string().nullable(),
    orderId: idSchema.nullable().describe('The purchase that created the lot'),
    stockCountId: idSchema.nullable().describe('The stock count that found it'),
    voidedAt: z.iso.datetime().nullable(),
  })
  .openapi('Lot');

export const lotQuerySchema = createPageQuerySchema([idSchema]);

export const movementQuerySchema = createPageQuerySchema([z.int(), z.int()]);

export const movementSchema = z
  .object({
    id: z.int(),
    kind: z.string().describe('Such as `receipt`, `sale` or `loss`'),
    qty: qtySchema.describe("The record's net change, over all lots"),
    balanceQty: qtySchema.describe('`onHand` after the change'),
    occurredAt: z.iso.datetime(),
    businessDate: dateSchema,
    recordType: z.enum(['order', 'loss', 'stockCount', 'lot']),
    recordId: idSchema,
    counterparty: z
      .object({ name: z.string(), isWalkIn: z.boolean() })
      .nullable(),
    lossReason: z.string().nullable(),
  })
  .openapi('StockMovement');
