import {
  COUNTERPARTY_ROLES,
  IMPORT_FIELDS,
  IMPORT_KINDS,
  IMPORT_ROW_STATUSES,
} from '@dawnstall/domain/imports';
import { z } from '@hono/zod-openapi';
import { union } from 'es-toolkit';
import {
  centsSchema,
  idSchema,
  qtySchema,
  unitSchema,
} from '../../http/schemas.js';
import { languageSchema } from '../../xlsx/response.js';

const kindSchema = z.enum(IMPORT_KINDS);
const fieldSchema = z.enum(union(...Object.values(IMPORT_FIELDS)));
const statusSchema = z.enum(IMPORT_ROW_STATUSES);

const optionsSchema = z
  .object({
    sheetIndex: z.int().min(0),
    headerRowNumber: z.int().min(0),
    fields: z.record(z.string().regex(/^[1-9]?\d$/), fieldSchema.nullable()),
    defaultUnit: unitSchema,
    defaultRole: z.enum(COUNTERPARTY_ROLES),
  })
  .partial();

function parseJson(text, refinement) {
  try {
    return JSON.parse(text);
  } catch {
    refinement.addIssue('expected JSON');
    return z.NEVER;
  }
}

export const templateQuerySchema = z.object({
  kind: kindSchema,
  language: languageSchema,
});

export const previewInputSchema = z
  .object({
    kind: kindSchema,
    file: z.file().openapi({ type: 'string', format: 'binary' }),
    options: z
      .string()
      .transform(parseJson)
      .pipe(optionsSchema)
      .optional()
      .openapi({
        type: 'string',
        description:
          'JSON with any of sheetIndex, headerRowNumber (0 for none), fields (a field or null by column index), defaultUnit and defaultRole',
      }),
  })
  .openapi('ImportPreviewInput');

export const importInputSchema = previewInputSchema
  .extend({ id: idSchema })
  .openapi('ImportInput');

const productRecordSchema = z.object({
  name: z.string(),
  category: z.string().nullable(),
  unit: unitSchema,
  defaultPriceCents: centsSchema,
  offInventory: z.boolean(),
  qty: qtySchema,
  costCents: centsSchema,
  origin: z.string().nullable(),
  tare: z.string().nullable(),
});

const counterpartyRecordSchema = z.object({
  name: z.string(),
  phone: z.string().nullable(),
  receivableCents: centsSchema,
  payableCents: centsSchema,
  creditLimitCents: centsSchema.nullable(),
  paymentTermDays: z.int().nullable(),
});

const cellErrorSchema = z.object({
  columnIndex: z
    .int()
    .nullable()
    .describe('Null when no column holds the field'),
  field: fieldSchema.nullable(),
  text: z.string(),
  code: z.string(),
  details: z.record(z.string(), z.unknown()),
});

const rowSchema = z.object({
  rowNumber: z.int().describe('As the spreadsheet numbers it'),
  status: statusSchema,
  text: z.string().describe("The name, or the start of the row's values"),
  record: z.union([productRecordSchema, counterpartyRecordSchema]).optional(),
  existing: z.object({ name: z.string(), archived: z.boolean() }).optional(),
  reason: z
    .enum([
      'title',
      'header',
      'section',
      'total',
      'note',
      'empty',
      'duplicate',
      'built_in',
      'unmapped',
    ])
    .optional(),
  errors: z.array(cellErrorSchema).optional(),
});

export const previewSchema = z
  .object({
    sheetNames: z.array(z.string()),
    sheetIndex: z.int(),
    headerRowNumber: z.int().describe('0 when the sheet has no header'),
    columns: z.array(
      z.object({
        index: z.int(),
        tableIndex: z
          .int()
          .describe('Tables side by side each have their own fields'),
        header: z.string(),
        field: fieldSchema.nullable(),
        isAmbiguous: z
          .boolean()
          .describe('True until options.fields decides it'),
        samples: z.array(z.string()),
      }),
    ),
    rows: z.array(rowSchema),
    counts: z.record(statusSchema, z.int()),
  })
  .openapi('ImportPreview');

export const importSchema = z
  .object({
    id: idSchema,
    kind: kindSchema,
    createdCount: z.int(),
    existingCount: z.int(),
    createdAt: z.iso.datetime(),
  })
  .openapi('Import');
