import { z } from '@hono/zod-openapi';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  dateSchema,
  idSchema,
  qtySchema,
  unitSchema,
} from '../../http/schemas.js';
import { imageUrlSchema } from '../uploads/schemas.js';

/** The optional fields of every request that receives goods. */
export const shipmentInputFields = {
  appointmentId: idSchema
    .optional()
    .describe('Gives received goods its plate, origin and certificates'),
  certUrl: imageUrlSchema.optional(),
  originUrl: imageUrlSchema.optional(),
};

export const appointmentReceiptSchema = z.object({
  recordType: z.enum(['order', 'stockReceipt', 'consignment']),
  recordId: idSchema,
  lots: z.array(
    z.object({
      id: idSchema,
      productName: z.string(),
      category: z.string().nullable(),
      qty: qtySchema,
      unit: unitSchema,
    }),
  ),
});

const sourceFields = {
  origin: z.string().nullable(),
  certUrl: z.string().nullable(),
  originUrl: z.string().nullable(),
};

export const orderProvenanceSchema = z
  .object({
    sources: z.array(
      z.object({ ...sourceFields, productNames: z.array(z.string()) }),
    ),
    lots: z
      .array(
        z.object({
          id: idSchema,
          productName: z.string(),
          businessDate: dateSchema,
          consignmentId: idSchema.nullable(),
          consignorName: z.string().nullable(),
        }),
      )
      .describe("Only the caller's own"),
  })
  .openapi('OrderProvenance');

export const lotTraceSchema = z
  .object({
    appointment: z.object({ id: idSchema, plate: z.string() }).nullable(),
    sources: z.array(z.object(sourceFields)),
    buyerCount: z.int(),
    soldQty: qtySchema.describe('Net of cancellations and returns'),
    lostQty: qtySchema,
    profit: z
      .object({
        revenueCents: z.int().describe('Net of discounts and credits'),
        costCents: z.int(),
        lossCents: z.int(),
        profitCents: z.int().describe('For a consigned lot, its commission'),
      })
      .optional()
      .describe('Omitted for a clerk'),
  })
  .openapi('LotTrace');

export const lotBuyerQuerySchema = createPageQuerySchema([z.int(), idSchema]);

export const lotBuyerSchema = z
  .object({
    id: idSchema.describe("The counterparty's id"),
    name: z.string(),
    phone: z.string().nullable(),
    isWalkIn: z.boolean(),
    qty: qtySchema.describe("In the lot's unit, net of returns"),
    orderCount: z.int(),
    orders: z
      .array(
        z.object({
          id: idSchema,
          number: z.string(),
          businessDate: dateSchema,
          qty: qtySchema,
        }),
      )
      .describe('The newest 50'),
  })
  .openapi('LotBuyer');
