import { GOODS_CREDIT_KINDS } from '@dawnstall/domain/credit-notes';
import { MAX_NOTE_LENGTH, MAX_ORDER_LINES } from '@dawnstall/domain/limits';
import { MANUAL_PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { z } from '@hono/zod-openapi';
import {
  createTextSchema,
  idSchema,
  positiveCentsSchema,
  qtyInputSchema,
} from '../../http/schemas.js';
import { crateCountSchema, crateDirectionSchema } from '../crates/schemas.js';
import { creditNoteSchema } from '../credit-notes/schemas.js';

const creditInputSchema = z.object({
  lineId: idSchema,
  kind: z
    .enum(GOODS_CREDIT_KINDS)
    .describe(
      'On a purchase, both kinds of return take the goods out of stock',
    ),
  qty: qtyInputSchema.optional().describe("For a return, in the line's unit"),
  amountCents: positiveCentsSchema.optional().describe('For an allowance'),
});

export const creditNoteInputSchema = z
  .object({
    id: idSchema,
    lines: z.array(creditInputSchema).max(MAX_ORDER_LINES),
    crateReturns: z.array(crateCountSchema).max(MAX_ORDER_LINES).default([]),
    note: createTextSchema(MAX_NOTE_LENGTH).optional(),
  })
  .refine(
    ({ lines, crateReturns }) => lines.length + crateReturns.length > 0,
    'expected at least one item in lines or crateReturns',
  )
  .openapi('CreditNoteInput');

export const crateReturnInputSchema = crateCountSchema
  .extend({
    id: idSchema,
    counterpartyId: idSchema,
    direction: crateDirectionSchema,
    refundMethod: z
      .enum(MANUAL_PAYMENT_METHODS)
      .optional()
      .describe(
        'Credits only paid orders, and refunds the whole credit. A clerk may refund only the walk-in counterparty',
      ),
  })
  .openapi('CrateReturnInput');

export const crateReturnSchema = crateReturnInputSchema
  .extend({
    totalCents: z.int(),
    creditNotes: z
      .array(creditNoteSchema)
      .describe('One for each deposit that was credited'),
  })
  .openapi('CrateReturn');
