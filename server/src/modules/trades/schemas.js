import { MAX_ORDER_LINES } from '@dawnstall/domain/limits';
import { ORDER_DIRECTIONS } from '@dawnstall/domain/orders';
import { MAX_PACKAGE_COUNT, MAX_WEIGHINGS } from '@dawnstall/domain/weighing';
import { z } from '@hono/zod-openapi';
import {
  centsSchema,
  idSchema,
  instantInputSchema,
  nameSchema,
  nonNegativeQtyInputSchema,
  positiveCentsSchema,
  qtyInputSchema,
  unitSchema,
} from '../../http/schemas.js';
import { depositInputSchema, depositSchema } from '../crates/schemas.js';
import { creditNoteSchema } from '../credit-notes/schemas.js';
import { verificationSchema } from '../hash-chain/schemas.js';
import { orderLinkSchema } from '../links/schemas.js';
import { orderHeaderSchema, orderLineSchema } from '../orders/schemas.js';
import {
  paymentSchema,
  sideSchema,
  tenderSchema,
} from '../payments/schemas.js';
import { shipmentInputFields } from '../traceability/schemas.js';

const MAX_INITIAL_PAYMENTS = 10;
const MAX_ALLOCATIONS = 500;

const lineInputSchema = z.object({
  productId: idSchema,
  consignedLotId: idSchema
    .nullish()
    .describe("Sells a consignor's goods instead of the business's own"),
  qty: qtyInputSchema,
  unit: unitSchema,
  packageCount: z.int().min(0).max(MAX_PACKAGE_COUNT).optional(),
  grossWeights: z
    .array(qtyInputSchema)
    .max(MAX_WEIGHINGS)
    .optional()
    .describe('qty must equal their sum less packageCount × tare'),
  tare: nonNegativeQtyInputSchema.optional().describe('For each package'),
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
    deposits: z.array(depositInputSchema).max(MAX_ORDER_LINES).optional(),
    discountCents: centsSchema.default(0),
    payments: z.array(tenderSchema).max(MAX_INITIAL_PAYMENTS).default([]),
    prepaymentCents: centsSchema
      .optional()
      .describe("The most to pay from the counterparty's prepayment"),
    allowNegativeStock: z.boolean().default(false),
    allowOverCreditLimit: z.boolean().optional(),
    startTracking: z
      .boolean()
      .optional()
      .describe('On a purchase, makes its off-inventory products stocked ones'),
    ...shipmentInputFields,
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
    deposits: z.array(depositSchema),
    creditNotes: z.array(creditNoteSchema),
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
        "True after the seller's cancellation or a return, until the goods are removed",
      ),
    isAltered: z.boolean(),
    verification: verificationSchema,
  })
  .openapi('Order');
