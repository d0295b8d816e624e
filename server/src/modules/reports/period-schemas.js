import { LOSS_REASONS, STAGES } from '@dawnstall/domain/losses';
import { BUCKET_UNITS } from '@dawnstall/domain/periods';
import { PERMISSIONS } from '@dawnstall/domain/permissions';
import { REPORT_DIMENSIONS } from '@dawnstall/domain/reports';
import { z } from '@hono/zod-openapi';
import { uniq } from 'es-toolkit';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {
  dateSchema,
  idSchema,
  instantInputSchema,
  nameSchema,
  qtySchema,
  unitSchema,
} from '../../http/schemas.js';
import { RECORD_DIMENSIONS } from './records.js';

const recordTypeSchema = z.enum([
  'order',
  'credit',
  'waiver',
  'settlement',
  'opening_waiver',
  'loss',
  'income',
  'expense',
  'stock_count',
  'lot',
  'day_close',
]);

function createPeriodQuerySchema(fields) {
  return z
    .object({ startDate: dateSchema, endDate: dateSchema, ...fields })
    .refine(period => period.startDate <= period.endDate, {
      path: ['endDate'],
      error: 'expected a date on or after startDate',
    });
}

// The cursor is the last row's sort value and key.
const RANKING_FIELDS = createPageQuerySchema([z.int(), z.string()]).shape;

function createRankingQuerySchema(report, fields) {
  const dimensions = REPORT_DIMENSIONS[report];
  return createPeriodQuerySchema({
    ...RANKING_FIELDS,
    groupBy: z.enum(dimensions).default(dimensions[0]),
    ...fields,
  });
}

export const profitQuerySchema = createPeriodQuerySchema();
export const salesQuerySchema = createRankingQuerySchema('sales', {
  sortBy: z.enum(['amount', 'margin']).default('amount'),
});
export const lossQuerySchema = createRankingQuerySchema('losses');
export const expenseQuerySchema = createRankingQuerySchema('expenses');
export const purchaseQuerySchema = createRankingQuerySchema('purchases');
export const priceQuerySchema = createPeriodQuerySchema({
  ...RANKING_FIELDS,
  productId: idSchema,
  unit: unitSchema.optional(),
});

export const recordQuerySchema = createPeriodQuerySchema({
  ...createPageQuerySchema([
    dateSchema,
    instantInputSchema,
    recordTypeSchema,
    idSchema,
  ]).shape,
  report: z.enum(Object.keys(RECORD_DIMENSIONS)),
  groupBy: z.enum(uniq(Object.values(RECORD_DIMENSIONS).flat())).optional(),
  key: nameSchema.optional().describe("A row's key; by default, every row"),
  productId: idSchema.optional().describe('Required for `prices`'),
  unit: unitSchema.optional(),
})
  .refine(
    ({ report, groupBy }) =>
      !groupBy || RECORD_DIMENSIONS[report].includes(groupBy),
    { path: ['groupBy'], error: 'expected a dimension of the report' },
  )
  .refine(({ report, productId }) => report !== 'prices' || productId, {
    path: ['productId'],
    error: 'expected a value when report is prices',
  });

// The period before may precede the years that dateSchema accepts.
const periodSchema = z
  .object({ startDate: z.iso.date(), endDate: z.iso.date() })
  .openapi('ReportPeriod');

const subjectSchema = z
  .object({
    name: z.string().nullable(),
    category: z.string().nullable(),
    unit: unitSchema,
    isWalkIn: z.boolean(),
    userId: idSchema,
    phone: z.string().nullable(),
    permission: z.enum(PERMISSIONS),
    number: z.string(),
    reason: z.enum(LOSS_REASONS),
    stage: z.enum(STAGES).nullable(),
    note: z.string().nullable(),
  })
  .partial()
  .nullable()
  .describe('The fields that name a product, counterparty, member or record')
  .openapi('ReportSubject');

const quantitiesSchema = z.array(
  z.object({ qty: qtySchema, unit: unitSchema }),
);

function createBucketsSchema(measures) {
  return z.array(z.object({ ...periodSchema.shape, ...measures }));
}

function createReportSchema(measures) {
  return z.object({
    period: periodSchema,
    previousPeriod: periodSchema,
    bucketUnit: z.enum(BUCKET_UNITS),
    totals: z.object(measures).describe('Covers every row, on any page'),
    previousTotals: z.object(measures),
    buckets: createBucketsSchema(measures),
  });
}

function createRankingSchema(
  measures,
  rowFields = { previousAmountCents: z.int(), quantities: quantitiesSchema },
) {
  const rowSchema = z.object({
    key: z
      .string()
      .describe('An id, stage, reason or category; `none` when there is none'),
    subject: subjectSchema,
    ...measures,
    ...rowFields,
  });
  return createReportSchema(measures).extend({
    ...createPageSchema(rowSchema).shape,
    rowCount: z.int(),
  });
}

export const profitReportSchema = createReportSchema({
  amountCents: z.int().describe('Profit, without the sales of unknown cost'),
  netSalesCents: z.int(),
  unknownCostCents: z.int().describe('Off-inventory and oversold sales'),
  estimatedProfitCents: z
    .int()
    .nullable()
    .describe(
      'Profit plus off-inventory sales less off-inventory purchases; null without such purchases',
    ),
})
  .extend({
    items: z
      .array(
        z.object({
          key: z.string(),
          amountCents: z.int(),
          previousAmountCents: z.int(),
        }),
      )
      .describe(
        'Signed lines that add up to profit, then `off_inventory_purchases`, which is outside it',
      ),
  })
  .openapi('ProfitReport');

const TRADE_MEASURES = {
  amountCents: z.int().describe('Without deposits, and net of creditCents'),
  creditCents: z.int().describe('Returns, allowances and waivers'),
};

export const salesReportSchema = createRankingSchema({
  ...TRADE_MEASURES,
  consignedCents: z.int(),
  unknownCostCents: z.int(),
  costCents: z.int(),
  marginCents: z
    .int()
    .describe(
      'amountCents less consignedCents, unknownCostCents and costCents',
    ),
  marginRate: z.number().nullable(),
}).openapi('SalesReport');

export const lossReportSchema = createRankingSchema({
  amountCents: z.int(),
  soldCostCents: z.int(),
  rate: z
    .number()
    .nullable()
    .describe(
      'Loss ÷ (loss + cost of goods sold). A stage or reason takes the divisor of the totals',
    ),
}).openapi('LossReport');

export const expenseReportSchema = createRankingSchema({
  amountCents: z.int(),
}).openapi('ExpenseReport');

export const purchaseReportSchema =
  createRankingSchema(TRADE_MEASURES).openapi('PurchaseReport');

const PRICE_MEASURES = {
  amountCents: z.int(),
  qty: qtySchema,
  unitPriceCents: z.int().nullable(),
};

export const priceReportSchema = createRankingSchema(PRICE_MEASURES, {
  previousUnitPriceCents: z.int().nullable(),
  buckets: createBucketsSchema(PRICE_MEASURES),
})
  .extend({
    productName: z.string(),
    unit: unitSchema,
    units: z
      .array(unitSchema)
      .describe("The units to which some of the period's purchases convert"),
  })
  .openapi('PriceReport');

export const recordPageSchema = createPageSchema(
  z
    .object({
      recordType: recordTypeSchema,
      recordId: idSchema.describe(
        'The order of a credit or waiver; the counterparty of an opening waiver',
      ),
      businessDate: dateSchema,
      occurredAt: z.iso.datetime(),
      subject: subjectSchema,
      amountCents: z.int().describe("The record's share of the row"),
      quantities: quantitiesSchema,
    })
    .openapi('ReportRecord'),
).extend({
  totalCents: z.int().optional().describe('Only on the first page'),
  recordCount: z.int().optional().describe('Only on the first page'),
});
