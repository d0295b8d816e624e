import { CHARGE_KINDS } from '@dawnstall/domain/consignments';
import {
  FINANCE_ENTRY_KINDS,
  MAX_ENTRY_IMAGES,
} from '@dawnstall/domain/finance';
import { MAX_NOTE_LENGTH } from '@dawnstall/domain/limits';
import { STAGES } from '@dawnstall/domain/losses';
import { LEDGER_SIDES, PAYMENT_METHODS } from '@dawnstall/domain/payments';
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
  nameSchema,
  positiveCentsSchema,
} from '../../http/schemas.js';
import { imageUrlSchema } from '../uploads/schemas.js';

const kindSchema = z.enum(FINANCE_ENTRY_KINDS);

const INAPPLICABLE_FIELDS = {
  expense: ['toAccountId'],
  income: ['fromAccountId', 'stage'],
  transfer: ['method', 'stage'],
};

function validateFieldsForKind(input, refinement) {
  const { kind, fromAccountId, toAccountId } = input;
  const addIssue = (fieldName, message) =>
    refinement.addIssue({ code: 'custom', path: [fieldName], message });
  for (const fieldName of INAPPLICABLE_FIELDS[kind]) {
    if (input[fieldName]) {
      addIssue(fieldName, `expected no value when kind is ${kind}`);
    }
  }
  if (
    kind === 'transfer' &&
    (!fromAccountId || !toAccountId || fromAccountId === toAccountId)
  ) {
    addIssue(
      'toAccountId',
      'expected fromAccountId and a different toAccountId',
    );
  }
}

export const financeEntryInputSchema = z
  .object({
    id: idSchema,
    kind: kindSchema,
    amountCents: positiveCentsSchema,
    date: dateSchema.describe('The business date'),
    category: nameSchema
      .nullish()
      .describe(
        "A built-in key or the business's own text; `other` by default",
      ),
    stage: z.enum(STAGES).nullish(),
    fromAccountId: idSchema.nullish(),
    toAccountId: idSchema.nullish(),
    method: z
      .enum(PAYMENT_METHODS)
      .optional()
      .describe('Selects the account when none is named; `cash` by default'),
    note: createTextSchema(MAX_NOTE_LENGTH).or(z.literal('')).nullish(),
    imageUrls: z.array(imageUrlSchema).max(MAX_ENTRY_IMAGES).default([]),
    occurredAt: instantInputSchema.optional(),
  })
  .superRefine(validateFieldsForKind)
  .openapi('FinanceEntryInput');

export const financeEntrySchema = z
  .object({
    id: idSchema,
    kind: kindSchema,
    amountCents: z.int(),
    date: dateSchema,
    category: z.string().nullable(),
    stage: z.enum(STAGES).nullable(),
    fromAccountId: idSchema.nullable(),
    fromAccountName: z.string().nullable(),
    toAccountId: idSchema.nullable(),
    toAccountName: z.string().nullable(),
    note: z.string().nullable(),
    imageUrls: z.array(z.string()),
    overdrawsCash: z
      .boolean()
      .optional()
      .describe(
        'Whether saving it left a cash account below 0. Omitted for a clerk',
      ),
    occurredAt: z.iso.datetime(),
    createdBy: idSchema,
    createdAt: z.iso.datetime(),
    voidedAt: z.iso.datetime().nullable(),
  })
  .openapi('FinanceEntry');

const paymentSourceSchema = z.object({
  side: z.enum(Object.values(LEDGER_SIDES)),
  amountCents: z.int().describe('Negative for a refund'),
  isReversed: z.boolean(),
  counterpartyId: idSchema,
  counterparty: z.object({ name: z.string(), isWalkIn: z.boolean() }),
  order: z
    .object({ id: idSchema, number: z.string() })
    .nullable()
    .describe(
      'The order that last took the whole payment; null if no single order did',
    ),
});

const chargeSourceSchema = z.object({
  kind: z.enum(CHARGE_KINDS),
  consignmentId: idSchema,
  settlementId: idSchema.nullable().describe("Only in the consignor's ledger"),
  counterpartyName: z.string(),
  isVoided: z.boolean(),
});

const accountEntrySchema = z
  .object({
    id: z.int(),
    kind: z.string(),
    sourceId: idSchema,
    accountId: idSchema,
    accountName: z.string(),
    amountCents: z.int().describe('Negative for money that leaves the account'),
    occurredAt: z.iso.datetime(),
    businessDate: dateSchema,
    financeEntry: financeEntrySchema.optional(),
    payment: paymentSourceSchema.optional(),
    consignmentCharge: chargeSourceSchema.optional(),
  })
  .openapi('AccountEntry');

export const periodQuerySchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema,
});

export const ledgerQuerySchema = createPageQuerySchema([
  dateSchema,
  z.int(),
]).extend({
  ...periodQuerySchema.partial().shape,
  kind: z
    .enum([...FINANCE_ENTRY_KINDS, 'payment'])
    .optional()
    .describe('By default, every kind but `transfer`'),
  category: nameSchema.optional(),
  dayCloseId: idSchema
    .optional()
    .describe(
      'Lists the late entries, of any kind, that offset this day close',
    ),
});

export const ledgerPageSchema = createPageSchema(accountEntrySchema).extend({
  dayTotals: z
    .array(z.object({ businessDate: dateSchema, totalCents: z.int() }))
    .describe(
      'For each date on the page, the sum of all its matching entries that are not voided',
    ),
});

// The cursor is [businessDate, id, lastEntryId, balanceCents].
export const statementQuerySchema = createPageQuerySchema([
  dateSchema,
  z.int(),
  z.int(),
  z.int(),
]);

export const statementPageSchema = createPageSchema(
  accountEntrySchema.extend({
    balanceCents: z.int().describe('The balance after this entry'),
  }),
);

const categorySchema = z.object({ kind: kindSchema, category: z.string() });

export const categoryListSchema = z.object({ items: z.array(categorySchema) });

export const categoryTotalsSchema = z.object({
  items: z.array(
    categorySchema.extend({ totalCents: z.int() }).openapi('CategoryTotal'),
  ),
});
