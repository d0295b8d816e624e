import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import {
  DEFAULT_LOSS_STAGE,
  LOSS_REASONS,
  STAGES,
} from '@dawnstall/domain/losses';
import { MAX_PACKAGE_COUNT } from '@dawnstall/domain/weighing';
import { z } from '@hono/zod-openapi';
import {
  createPageQuerySchema,
  createPageSchema,
} from '../../http/pagination.js';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantInputSchema,
  qtyInputSchema,
  qtySchema,
} from '../../http/schemas.js';
import { imageUrlSchema } from '../uploads/schemas.js';
import { productLabelFields, restrictedCentsSchema } from './schemas.js';

const reasonSchema = z.enum(LOSS_REASONS).openapi('LossReason');
const stageSchema = z.enum(STAGES);

export const lossInputSchema = z
  .object({
    id: idSchema,
    productId: idSchema,
    qty: qtyInputSchema.describe("In the product's unit; at most `onHand`"),
    reason: reasonSchema,
    stage: stageSchema.default(DEFAULT_LOSS_STAGE),
    lotId: idSchema.optional().describe('Defaults to the oldest open lots'),
    consignedLotId: idSchema
      .optional()
      .describe("Takes a consignor's goods instead, at no value"),
    packageCount: z.int().min(1).max(MAX_PACKAGE_COUNT).optional(),
    note: createTextSchema(MAX_NOTE_LENGTH).optional(),
    photoUrl: imageUrlSchema.optional(),
    occurredAt: instantInputSchema.optional(),
  })
  .openapi('LossInput');

export const lossSchema = z
  .object({
    id: idSchema,
    ...productLabelFields,
    qty: qtySchema,
    valueCents: restrictedCentsSchema,
    reason: reasonSchema,
    stage: stageSchema,
    lotId: idSchema.nullable(),
    consignedLotId: idSchema.nullable(),
    consignmentId: idSchema.nullable(),
    consignorName: z.string().nullable(),
    packageCount: z.int().nullable(),
    stockCountId: idSchema.nullable(),
    note: z.string().nullable(),
    photoUrl: z.string().nullable(),
    occurredAt: z.iso.datetime(),
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: z.iso.datetime(),
    voidedAt: z.iso.datetime().nullable(),
  })
  .openapi('Loss');

export const lossQuerySchema = createPageQuerySchema([
  dateSchema,
  instantInputSchema,
  z.int(),
]).extend({
  productId: idSchema.optional(),
  reason: reasonSchema.optional(),
  stage: stageSchema.optional(),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
});

export const lossPageSchema = createPageSchema(lossSchema)
  .extend({
    valueCents: z
      .int()
      .optional()
      .describe(
        'The total of all pages, on the first page of a query with `startDate`. Omitted for a clerk',
      ),
    dayTotals: z
      .array(
        z.object({
          businessDate: dateSchema,
          valueCents: restrictedCentsSchema,
        }),
      )
      .describe("All matching losses on the page's dates, without voided ones"),
  })
  .openapi('LossPage');

export const lossSummarySchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema,
    lossCount: z.int(),
    lossCents: restrictedCentsSchema,
    soldCostCents: restrictedCentsSchema,
  })
  .openapi('LossSummary');
