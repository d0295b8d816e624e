import { MAX_ORDER_LINES } from '@dawnstall/domain/limits';
import { ORDER_DIRECTIONS } from '@dawnstall/domain/orders';
import { z } from '@hono/zod-openapi';
import {
  centsSchema,
  idSchema,
  instantInputSchema,
  nameSchema,
  positiveCentsSchema,
  qtyInputSchema,
  unitSchema,
} from '../../http/schemas.js';
import { verificationSchema } from '../hash-chain/schemas.js';
import { orderLinkSchema } from '../links/schemas.js';
import { orderHeaderSchema, orderLineSchema } from '../orders/schemas.js';
import {
  paymentSchema,
  sideSchema,
  tenderSchema,
} from '../payments/schemas.js';

const MAX_INITIAL_PAYMENTS = 10;
const MAX_ALLOCATIONS = 500;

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

const allocationRequestsSchema = z
  .array(
    z.object({
      orderId: idSchema,
      amountCents: positiveCentsSchema
        .optional()
        .describe('Defaults to as much as the order takes'),
    }),
  )
  .max(MAX_ALLOCATIONS)
  .optional()
  .describe('Defaults to the oldest open orders. The rest is a prepayment');

export const counterpartyPaymentInputSchema = paymentInputSchema
  .extend({
    counterpartyId: idSchema,
    side: sideSchema,
    allocations: allocationRequestsSchema,
  })
  .openapi('CounterpartyPaymentInput');

export const allocationsInputSchema = z.object({
  id: idSchema,
  allocations: allocationRequestsSchema,
});

export const paymentAccountInputSchema = tenderSchema.pick({ accountId: true });

export const paymentListSchema = z.object({ items: z.array(paymentSchema) });

export const orderSchema = orderHeaderSchema
  .extend({
    lines: z.array(orderLineSchema),
    payments: z.array(paymentSchema),
    paymentAttempts: z
      .array(paymentSchema.extend({ reservedCents: z.int() }))
      .describe('Pending and failed payments'),
    reservedCents: z
      .int()
      .describe('The part of dueCents that pending payments hold'),
    link: orderLinkSchema.nullable(),
    needsStockRemoval: z
      .boolean()
      .describe(
        "True after the seller's cancellation, until the lots are removed",
      ),
    isAltered: z.boolean(),
    verification: verificationSchema,
  })
  .openapi('Order');
