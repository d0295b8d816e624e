import { CASH_FLOW_KINDS } from '@dawnstall/domain/day-closes';
import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import { PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { PERMISSIONS } from '@dawnstall/domain/permissions';
import { z } from '@hono/zod-openapi';
import { createPageQuerySchema } from '../../http/pagination.js';
import {
  centsSchema,
  createTextSchema,
  dateSchema,
  idSchema,
} from '../../http/schemas.js';

const memberSchema = z.object({
  userId: idSchema,
  name: z.string().nullable(),
  phone: z.string().nullable(),
  permission: z.enum(PERMISSIONS),
});

const takingsRowSchema = z
  .object({
    member: memberSchema
      .nullable()
      .describe("Null for a linked buyer's payment through a provider"),
    method: z.enum(PAYMENT_METHODS),
    saleCents: z.int().describe('Paid for sales of the same business date'),
    repaidCents: z.int().describe('Paid for earlier debt'),
    prepaidCents: z.int(),
    refundCents: z
      .int()
      .describe("Negative: refunds, and reversals of earlier dates' payments"),
  })
  .openapi('TakingsRow');

export const takingsQuerySchema = z.object({
  date: dateSchema.optional().describe('The current business date by default'),
});

export const takingsSchema = z
  .object({ businessDate: dateSchema, items: z.array(takingsRowSchema) })
  .openapi('Takings');

export const dayCloseQuerySchema = createPageQuerySchema([dateSchema, z.int()]);

export const dayCloseInputSchema = z
  .object({
    id: idSchema,
    countedCents: centsSchema,
    expectedCents: z
      .int()
      .optional()
      .describe(
        'The balance that the user saw. The close is refused if it has changed',
      ),
    note: createTextSchema(MAX_NOTE_LENGTH).nullish(),
  })
  .openapi('DayCloseInput');

const dayCloseFields = {
  id: idSchema,
  sequenceNumber: z.int(),
  accountId: idSchema,
  expectedCents: z.int(),
  countedCents: z.int(),
  lateCents: z
    .int()
    .describe('The net cash from before the count that was posted after it'),
  lateEntryCount: z.int(),
  differenceCents: z.int().describe('countedCents − expectedCents − lateCents'),
  note: z.string().nullable(),
  member: memberSchema,
  previousCountedAt: z.iso.datetime().nullable(),
  occurredAt: z.iso.datetime(),
  businessDate: dateSchema,
};

const cashFlowsSchema = z
  .partialRecord(z.enum(CASH_FLOW_KINDS), z.int())
  .describe(
    "The business date's net movements that expectedCents includes, in cents",
  );

export const dayCloseSchema = z.object(dayCloseFields).openapi('DayClose');

export const dayCloseDetailSchema = z
  .object({
    ...dayCloseFields,
    cashFlows: cashFlowsSchema,
    takings: z
      .array(takingsRowSchema)
      .describe('Those of the whole business date'),
    takenAfterCountCents: z.int(),
  })
  .openapi('DayCloseDetail');

export const dayClosePreviewSchema = z
  .object({
    businessDate: dateSchema,
    accountId: idSchema,
    expectedCents: z.int(),
    cashFlows: cashFlowsSchema,
    lastClose: dayCloseSchema.optional(),
  })
  .openapi('DayClosePreview');
