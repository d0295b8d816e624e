import {
  MAX_AGEING_IDS,
  MAX_LISTED_OPEN_ORDERS,
} from '@dawnstall/domain/credit';
import { PERMISSIONS } from '@dawnstall/domain/permissions';
import { z } from '@hono/zod-openapi';
import { createPageQuerySchema } from '../../http/pagination.js';
import { centsSchema, dateSchema, idSchema } from '../../http/schemas.js';
import { counterpartySchema } from '../counterparties/schemas.js';
import { orderKindSchema } from '../orders/schemas.js';
import { paymentSchema, sideSchema } from '../payments/schemas.js';
import { paymentInputSchema } from '../trades/schemas.js';

export const sideQuerySchema = z.object({ side: sideSchema });

export const ageingQuerySchema = createPageQuerySchema([idSchema]).extend({
  ...sideQuerySchema.shape,
  counterpartyIds: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(idSchema).max(MAX_AGEING_IDS))
    .optional()
    .describe(
      `Limits the list to these, of which up to ${MAX_AGEING_IDS} are separated by commas`,
    ),
});

export const ageingSchema = z
  .object({
    counterpartyId: idSchema,
    bucketCents: z
      .array(z.int())
      .describe('The balance by age: 0–7, 8–30, 31–60 and over 60 days'),
    overdueCents: z.int().describe('The part that is beyond the payment terms'),
    overdueDays: z.int(),
    oldestUnpaidDate: dateSchema.nullable(),
  })
  .openapi('Ageing');

export const ageingTotalsSchema = z
  .object({
    bucketCents: ageingSchema.shape.bucketCents,
    overdueCents: ageingSchema.shape.overdueCents,
    overdueCount: z.int().describe('The counterparties with an overdue part'),
  })
  .openapi('AgeingTotals');

const openItemSchema = z
  .object({
    id: idSchema,
    counterpartyId: idSchema,
    side: sideSchema,
    kind: orderKindSchema.optional().describe('Absent for the opening balance'),
    number: z.string().optional().describe('Absent for the opening balance'),
    businessDate: dateSchema,
    amountCents: z.int(),
    dueCents: z.int(),
    payableCents: z
      .int()
      .describe('The part of dueCents that no pending payment holds'),
    isShared: z.boolean().describe('True when the linked ledger has it too'),
  })
  .openapi('OpenItem');

export const openItemsSchema = z
  .object({
    items: z
      .array(openItemSchema)
      .describe(
        'The opening balance and the oldest 500 orders with an amount due',
      ),
    dueCents: z.int().describe('Includes the orders beyond those in items'),
    openingBalance: openItemSchema
      .nullable()
      .describe('Present even when it is settled'),
    prepaymentCents: z.int(),
    refundableCents: z
      .int()
      .describe('Omits what only a linked seller can refund'),
  })
  .openapi('OpenItems');

export const openingBalanceInputSchema = z
  .object({
    side: sideSchema,
    amountCents: centsSchema,
    businessDate: dateSchema
      .optional()
      .describe(
        'The date from which it ages. Defaults to its current one, or today',
      ),
  })
  .openapi('OpeningBalanceInput');

export const refundInputSchema = paymentInputSchema
  .extend({ side: sideSchema })
  .openapi('RefundInput');

export const repaymentInputSchema = z
  .object({
    ...refundInputSchema.shape,
    amountCents: centsSchema,
    itemIds: z
      .array(idSchema)
      .max(MAX_LISTED_OPEN_ORDERS + 1)
      .optional()
      .describe('The open items to settle, oldest first. Defaults to all'),
    prepaymentCents: centsSchema
      .default(0)
      .describe('Taken from the prepayment, before amountCents'),
    waiverCents: centsSchema
      .default(0)
      .describe('Either 0 or all that the items would still owe'),
  })
  .refine(
    input => input.amountCents + input.prepaymentCents + input.waiverCents > 0,
    {
      path: ['amountCents'],
      error: 'expected amountCents, prepaymentCents or waiverCents above 0',
    },
  )
  .openapi('RepaymentInput');

export const repaymentSchema = z
  .object({
    counterparty: counterpartySchema,
    payment: paymentSchema.nullable().describe('Null when amountCents is 0'),
  })
  .openapi('Repayment');

export const paymentDetailSchema = paymentSchema
  .extend({
    counterparty: counterpartySchema,
    isMirrored: z.boolean(),
    member: z
      .object({
        name: z.string().nullable(),
        permission: z.enum(PERMISSIONS),
      })
      .nullable()
      .describe('Null when the linked business recorded the payment'),
    allocations: z
      .array(
        z.object({
          orderId: idSchema,
          orderNumber: z.string(),
          businessDate: dateSchema,
          amountCents: z.int(),
        }),
      )
      .describe('What a pending payment reserves, or a succeeded one pays'),
    refunds: z.array(paymentSchema),
  })
  .openapi('PaymentDetail');
