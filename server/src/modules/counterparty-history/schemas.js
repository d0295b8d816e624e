import { LEDGER_SIDES, PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { z } from '@hono/zod-openapi';
import { createPageQuerySchema } from '../../http/pagination.js';
import { dateSchema, idSchema } from '../../http/schemas.js';

export const entryPageQuerySchema = createPageQuerySchema([
  dateSchema,
  z.int(),
]);

export const entrySchema = z
  .object({
    id: z.int(),
    side: z.enum(Object.values(LEDGER_SIDES)),
    kind: z
      .string()
      .describe('Such as order, order_cancellation, credit_note or payment'),
    sourceId: idSchema.describe('The record that posted the entry'),
    amountCents: z.int().describe('Positive when it increases that side'),
    occurredAt: z.iso.datetime(),
    businessDate: dateSchema,
    method: z.enum(PAYMENT_METHODS).nullable(),
    orderId: idSchema.nullable().describe('Null when no order is involved'),
    orderNumber: z.string().nullable(),
  })
  .openapi('CounterpartyEntry');
