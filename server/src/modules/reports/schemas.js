import { z } from '@hono/zod-openapi';
import { dateSchema } from '../../http/schemas.js';
import { restrictedCentsSchema } from '../inventory/schemas.js';
import { ageingSchema } from '../repayments/schemas.js';

const dayTotalsSchema = z.object({
  businessDate: dateSchema,
  saleCount: z.int(),
  saleCents: z
    .int()
    .describe("Without deposits, and net of the date's credits"),
  consignedSaleCents: z
    .int()
    .describe("The part of saleCents that was consignors' goods"),
  salePaidCents: z.int().describe("Paid on the date's sales, without deposits"),
  saleDueCents: z.int().describe("Due on the date's sales, deposits included"),
  purchaseCount: z.int(),
  purchaseCents: z.int(),
  purchasePaidCents: z.int(),
  purchaseDueCents: z.int(),
  expenseCents: restrictedCentsSchema,
  lossCents: restrictedCentsSchema,
});

const overdueListSchema = z
  .array(ageingSchema.omit({ bucketCents: true }))
  .describe(
    'Up to 4 debts beyond their payment terms, the longest overdue first',
  );

export const summarySchema = z
  .object({
    businessDate: dateSchema,
    hasOrders: z.boolean(),
    receivableCents: restrictedCentsSchema,
    payableCents: restrictedCentsSchema,
    days: z
      .array(dayTotalsSchema)
      .describe(
        'The last 30 business dates, oldest first; for a clerk, only the current one',
      ),
    overdueCustomers: overdueListSchema,
    overdueSuppliers: overdueListSchema,
    unpaidWalkInSales: z.object({ saleCount: z.int(), dueCents: z.int() }),
  })
  .openapi('Summary');
