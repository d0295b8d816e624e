import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { MAX_STOCK_COUNT_LINES } from '@dawnstall/domain/stock';
import { z } from '@hono/zod-openapi';
import { uniqBy } from 'es-toolkit';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  dateSchema,
  idSchema,
  nonNegativeQtyInputSchema,
  qtySchema,
} from '../../http/schemas.js';
import { productLabelFields, restrictedCentsSchema } from './schemas.js';

const lineInputSchema = z.object({
  productId: idSchema,
  countedQty: nonNegativeQtyInputSchema,
  expectedQty: z
    .string()
    .regex(/^-?\d{1,12}(\.\d{1,3})?$/, 'expected a decimal string')
    .transform(qty => serializeQty(parseQty(qty)))
    .optional()
    .describe('The `onHand` that the user saw. Any other refuses the count.'),
});

export const stockCountInputSchema = z
  .object({
    id: idSchema,
    lines: z
      .array(lineInputSchema)
      .min(1)
      .max(MAX_STOCK_COUNT_LINES)
      .refine(
        lines => uniqBy(lines, line => line.productId).length === lines.length,
        'expected each productId once',
      ),
  })
  .openapi('StockCountInput');

export const stockCountSummarySchema = z
  .object({
    id: idSchema,
    occurredAt: z.iso.datetime(),
    businessDate: dateSchema,
    createdBy: idSchema,
    lineCount: z.int(),
    differenceCount: z.int(),
    differenceCents: restrictedCentsSchema,
  })
  .openapi('StockCountSummary');

export const stockCountSchema = stockCountSummarySchema
  .extend({
    lines: z.array(
      z.object({
        ...productLabelFields,
        expectedQty: qtySchema,
        countedQty: qtySchema,
        differenceCents: restrictedCentsSchema,
        lossId: idSchema.nullable(),
        lotId: idSchema.nullable(),
      }),
    ),
  })
  .openapi('StockCount');

export const stockCountQuerySchema = createPageQuerySchema([z.int()]);
