import { ORDER_LINK_STATUSES } from '@dawnstall/domain/orders';
import { z } from '@hono/zod-openapi';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import { dateSchema, qtySchema, unitSchema } from '../../http/schemas.js';
import { entrySchema } from '../counterparty-history/schemas.js';
import { DIFFERENCE_REASONS } from './reconciliation.js';
import { CATEGORIES, SUBTOTAL_UNITS } from './totals.js';

const sideSchema = entrySchema.shape.side;

function createStatementQuerySchema(fields) {
  return createPageQuerySchema([dateSchema, z.int(), z.int(), z.int()])
    .extend({ startDate: dateSchema, endDate: dateSchema, ...fields })
    .refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      error: 'expected a date on or after startDate',
    });
}

export const statementQuerySchema = createStatementQuerySchema({
  side: sideSchema.default('receivable'),
});
export const sellerStatementQuerySchema = createStatementQuerySchema();

const statementEntrySchema = entrySchema
  .extend({
    balanceCents: z.int().describe('The balance after this entry'),
    isCorrection: z
      .boolean()
      .describe('The order replaces another, or was cancelled to be replaced'),
    linkStatus: z.enum(ORDER_LINK_STATUSES).nullable(),
    lines: z.array(
      z.object({
        productName: z.string(),
        qty: qtySchema,
        unit: unitSchema,
        unitPriceCents: z.int(),
        lineCents: z.int(),
      }),
    ),
    discountCents: z.int(),
    creditLines: z.array(
      z.object({
        productName: z.string(),
        kind: z.string(),
        qty: qtySchema.nullable(),
        unit: unitSchema,
        amountCents: z.int(),
      }),
    ),
    crates: z.array(
      z.object({
        name: z.string(),
        count: z.int().describe('Negative for a return'),
        depositCents: z.int().describe('Negative for a return'),
      }),
    ),
  })
  .openapi('StatementEntry');

const summarySchema = z
  .object({
    side: sideSchema.describe("The side of the issuer's ledger"),
    startDate: dateSchema,
    endDate: dateSchema,
    generatedAt: z.iso.datetime(),
    issuer: z.object({
      name: z.string(),
      market: z.string(),
      stallNumber: z.string().nullable(),
      contactPhone: z.string().nullable(),
    }),
    counterpartyName: z.string(),
    broughtForwardCents: z.int(),
    totals: z.array(
      z.object({ category: z.enum(CATEGORIES), amountCents: z.int() }),
    ),
    closingCents: z.int().describe('broughtForwardCents plus the totals'),
    entryCount: z.int(),
    subtotalUnit: z.enum(SUBTOTAL_UNITS),
    subtotals: z.array(
      z.object({
        firstDate: dateSchema,
        chargeCents: z.int(),
        deductionCents: z.int(),
        balanceCents: z.int(),
      }),
    ),
    crates: statementEntrySchema.shape.crates.describe(
      'Crates that are out at the end of the period',
    ),
  })
  .openapi('StatementSummary');

export const statementPageSchema = createPageSchema(statementEntrySchema)
  .extend({
    summary: summarySchema.optional().describe('Only on the first page'),
  })
  .openapi('StatementPage');

export const reconciliationSchema = z
  .object({
    sellerCents: z.int().describe("The seller's receivable from the caller"),
    ownCents: z.int().describe("The caller's payable to the seller"),
    differences: z
      .array(
        z.object({
          reason: z.enum(DIFFERENCE_REASONS),
          recordCount: z.int(),
          amountCents: z.int(),
        }),
      )
      .describe('Their amounts add up to sellerCents minus ownCents'),
  })
  .openapi('Reconciliation');
