import { MAX_ORDER_LINES } from '@dawnstall/domain/limits';
import { z } from '@hono/zod-openapi';
import {
  idSchema,
  instantInputSchema,
  qtyInputSchema,
  unitSchema,
} from '../../http/schemas.js';
import { shipmentInputFields } from '../traceability/schemas.js';
import { lotInputSchema, lotSchema } from './schemas.js';

const receiptLotInputSchema = lotInputSchema
  .pick({ productId: true, costCents: true, origin: true })
  .extend({
    qty: qtyInputSchema,
    unit: unitSchema.optional().describe("Defaults to the product's unit"),
  });

export const receiptInputSchema = z
  .object({
    id: idSchema,
    lots: z.array(receiptLotInputSchema).min(1).max(MAX_ORDER_LINES),
    ...shipmentInputFields,
    occurredAt: instantInputSchema.optional(),
  })
  .openapi('ReceiptInput');

export const receiptSchema = z
  .object({ id: idSchema, lots: z.array(lotSchema) })
  .openapi('Receipt');
