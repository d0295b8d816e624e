import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema } from '../../http/schemas.js';
import { restrictedCentsSchema } from '../inventory/schemas.js';

const dayTotalsSchema = z.object({
  businessDate: dateSchema,
  saleCount: z.int(),
  saleCents: z.int(),
  salePaidCents: z.int(),
  purchaseCount: z.int(),
  purchaseCents: z.int(),
  purchasePaidCents: z.int(),
  expenseCents: restrictedCentsSchema,
  lossCents: restrictedCentsSchema,
});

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
    overdueCustomers: z
      .array(
        z.object({ counterpartyId: idSchema, oldestUnpaidDate: dateSchema }),
      )
      .describe(
        'Up to 4 customers with a sale unpaid for 30 days or more, oldest first',
      ),
  })
  .openapi('Summary');
