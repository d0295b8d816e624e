import { LEDGER_SIDES, PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { z } from '@hono/zod-openapi';
import {
  dateSchema,
  idSchema,
  positiveCentsSchema,
} from '../../http/schemas.js';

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
    side: z.enum(Object.values(LEDGER_SIDES)),
    accountId: idSchema,
    accountName: z.string(),
    amountCents: z.int(),
    allocatedCents: z
      .int()
      .describe('The part of amountCents applied to this order'),
    method: methodSchema,
    status: z.enum(['pending', 'succeeded', 'failed']),
    occurredAt: z.iso.datetime(),
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: z.iso.datetime(),
  })
  .openapi('Payment');
