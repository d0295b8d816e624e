import { CREDIT_KINDS } from '@dawnstall/domain/credit-notes';
import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema, qtySchema } from '../../http/schemas.js';

const creditNoteLineSchema = z
  .object({
    kind: z.enum(CREDIT_KINDS),
    lineId: idSchema
      .nullable()
      .describe("One of the order's lines or deposits. Null on a waiver"),
    qty: qtySchema.nullable().describe("Goods returned, in the line's unit"),
    count: z.int().nullable().describe('Crates returned'),
    amountCents: z.int(),
  })
  .openapi('CreditNoteLine');

export const creditNoteSchema = z
  .object({
    id: idSchema,
    orderId: idSchema,
    lines: z.array(creditNoteLineSchema),
    totalCents: z.int(),
    depositCents: z.int().describe('The part of totalCents that is for crates'),
    note: z.string().nullable(),
    occurredAt: z.iso.datetime(),
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: z.iso.datetime(),
  })
  .openapi('CreditNote');
