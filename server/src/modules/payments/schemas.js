import { LEDGER_SIDES, PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { z } from '@hono/zod-openapi';
import {
  dateSchema,
  idSchema,
  positiveCentsSchema,
} from '../../http/schemas.js';

export const sideSchema = z.enum(Object.values(LEDGER_SIDES));
const methodSchema = z.enum(PAYMENT_METHODS).openapi('PaymentMethod');

export const tenderSchema = z.object({
  amountCents: positiveCentsSchema,
  method: methodSchema,
  accountId: idSchema.optional().describe("Defaults to the method's account"),
});

export const paymentSchema = z
  .object({
    id: idSchema,
    counterpartyId: idSchema,
    side: sideSchema,
    accountId: idSchema
      .nullable()
      .describe('Null on a mirrored or pending payment until one is named'),
    accountName: z.string().nullable(),
    amountCents: z.int().describe('Negative for a refund'),
    refundedPaymentId: idSchema
      .nullable()
      .describe('The payment that a refund returns part of'),
    refundedCents: z
      .int()
      .optional()
      .describe("Absent in an order's list of payments"),
    openingCents: z
      .int()
      .describe('The part of amountCents for the opening balance'),
    allocatedCents: z
      .int()
      .describe(
        'In an order, the part of amountCents applied to it. Elsewhere, all that is not a prepayment',
      ),
    method: methodSchema,
    status: z.enum(['pending', 'succeeded', 'failed', 'reversed']),
    statusReason: z.string().nullable(),
    statusChangedAt: z.iso.datetime().nullable(),
    source: z
      .enum(['manual', 'report', 'provider'])
      .describe(
        'A report comes from a linked buyer, and the seller accepts it',
      ),
    providerRef: z.string().nullable(),
    linkId: idSchema
      .nullable()
      .describe('The link under which the payment was mirrored'),
    occurredAt: z.iso.datetime(),
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: z.iso.datetime(),
  })
  .openapi('Payment');
