import { z } from '@hono/zod-openapi';
import { dateSchema } from '../../http/schemas.js';

export const summarySchema = z
  .object({
    businessDate: dateSchema,
    hasOrders: z.boolean(),
    receivableCents: z.int(),
    payableCents: z.int(),
    dailySales: z
      .array(
        z.object({
          businessDate: dateSchema,
          orderCount: z.int(),
          totalCents: z.int(),
          paidCents: z.int(),
        }),
      )
      .describe('The last 30 business dates, oldest first'),
  })
  .openapi('Summary');
