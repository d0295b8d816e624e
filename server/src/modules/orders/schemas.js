import {
  ORDER_DIRECTIONS,
  ORDER_LINK_STATUSES,
  ORDER_STATUSES,
} from '@dawnstall/domain/orders';
import { z } from '@hono/zod-openapi';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {
  dateSchema,
  idSchema,
  instantInputSchema,
  nameSchema,
  qtySchema,
  unitSchema,
} from '../../http/schemas.js';

export const orderKindSchema = z.enum(['order', 'settlement']);

export const orderLineSchema = z
  .object({
    id: idSchema,
    productId: idSchema,
    consignedLotId: idSchema.nullable(),
    productName: z.string(),
    origin: z.string().nullable(),
    offInventory: z.boolean().describe('True when it moves no owned stock'),
    qty: qtySchema,
    unit: unitSchema,
    packageCount: z.int().nullable(),
    grossWeights: z.array(qtySchema).nullable(),
    tare: qtySchema.nullable().describe('For each package'),
    unitPriceCents: z.int(),
    lineCents: z.int(),
    discountCents: z.int().describe("The line's share of the order's discount"),
  })
  .openapi('OrderLine');

export const orderHeaderSchema = z
  .object({
    id: idSchema,
    kind: orderKindSchema.describe(
      "A settlement is a consignment's debt, and has no lines",
    ),
    number: z.string(),
    reference: z.string(),
    direction: z.enum(ORDER_DIRECTIONS),
    status: z.enum(ORDER_STATUSES),
    counterpartyId: idSchema
      .nullable()
      .describe('Null on an incoming order from a business that is not linked'),
    counterparty: z.object({ name: z.string(), isWalkIn: z.boolean() }),
    subtotalCents: z.int(),
    discountCents: z.int(),
    depositCents: z.int(),
    totalCents: z.int(),
    paidCents: z.int(),
    creditedCents: z.int(),
    dueCents: z.int(),
    replacesOrderId: idSchema.nullable(),
    replacedByOrderId: idSchema.nullable(),
    prevHash: z.string(),
    hash: z.string(),
    occurredAt: z.iso.datetime(),
    businessDate: dateSchema,
    confirmedAt: z.iso.datetime().nullable(),
    cancelledAt: z.iso.datetime().nullable(),
    createdBy: idSchema,
    createdAt: z.iso.datetime(),
  })
  .openapi('OrderHeader');

const orderSummarySchema = orderHeaderSchema
  .extend({
    link: z.object({ status: z.enum(ORDER_LINK_STATUSES) }).nullable(),
    lineCount: z.int(),
    leadingLines: z.array(
      orderLineSchema.pick({ productName: true, qty: true, unit: true }),
    ),
  })
  .openapi('OrderSummary');

export const orderQuerySchema = createPageQuerySchema([
  dateSchema,
  instantInputSchema,
  z.int(),
]).extend({
  direction: z.enum(ORDER_DIRECTIONS).optional(),
  status: z
    .enum([...ORDER_STATUSES, 'unpaid'])
    .optional()
    .describe('`unpaid` matches every order with an amount due'),
  counterpartyId: idSchema.optional(),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
  search: nameSchema
    .optional()
    .describe('A number, reference, counterparty name or product name'),
});

export const orderPageSchema = createPageSchema(orderSummarySchema)
  .extend({
    dayTotals: z
      .array(
        z.object({
          businessDate: dateSchema,
          orderCount: z.int(),
          totalCents: z.int(),
        }),
      )
      .describe(
        "All matching orders on the page's dates, without cancelled or incoming ones",
      ),
  })
  .openapi('OrderPage');
