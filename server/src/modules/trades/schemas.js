import { MAX_ORDER_LINES } from '@dawnstall/domain/limits';
import { ORDER_DIRECTIONS } from '@dawnstall/domain/orders';
import { z } from '@hono/zod-openapi';
import {
  centsSchema,
  idSchema,
  instantInputSchema,
  nameSchema,
  qtyInputSchema,
  unitSchema,
} from '../../http/schemas.js';
import { verificationSchema } from '../hash-chain/schemas.js';
import { orderHeaderSchema, orderLineSchema } from '../orders/schemas.js';
import { paymentSchema, tenderSchema } from '../payments/schemas.js';

const MAX_INITIAL_PAYMENTS = 10;

const lineInputSchema = z.object({
  productId: idSchema,
  qty: qtyInputSchema,
  unit: unitSchema,
  unitPriceCents: centsSchema,
  origin: nameSchema
    .optional()
    .describe('A stocked sale line takes the origin of its lots instead'),
});

export const orderInputSchema = z
  .object({
    id: idSchema,
    direction: z.enum(ORDER_DIRECTIONS),
    counterpartyId: idSchema,
    lines: z.array(lineInputSchema).min(1).max(MAX_ORDER_LINES),
    discountCents: centsSchema.default(0),
    payments: z.array(tenderSchema).max(MAX_INITIAL_PAYMENTS).default([]),
    allowNegativeStock: z.boolean().default(false),
    startTracking: z
      .boolean()
      .optional()
      .describe('On a purchase, makes its off-inventory products stocked ones'),
    occurredAt: instantInputSchema.optional(),
  })
  .openapi('OrderInput');

export const paymentInputSchema = tenderSchema
  .extend({ id: idSchema, occurredAt: instantInputSchema.optional() })
  .openapi('PaymentInput');

export const orderSchema = orderHeaderSchema
  .extend({
    lines: z.array(orderLineSchema),
    payments: z.array(paymentSchema),
    isAltered: z.boolean(),
    verification: verificationSchema,
  })
  .openapi('Order');
