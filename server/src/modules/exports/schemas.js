import { z } from '@hono/zod-openapi';
import { dateSchema, idSchema } from '../../http/schemas.js';
import { languageSchema } from '../../xlsx/response.js';

export function validatePeriod({ startDate, endDate }, refinement) {
  if (Boolean(startDate) !== Boolean(endDate) || startDate > endDate) {
    refinement.addIssue({
      code: 'custom',
      path: ['endDate'],
      message: 'expected startDate and an endDate on or after it, or neither',
    });
  }
}

export const exportInputSchema = z
  .object({
    id: idSchema,
    language: languageSchema,
    startDate: dateSchema.nullable().default(null),
    endDate: dateSchema.nullable().default(null),
  })
  .superRefine(validatePeriod)
  .openapi('ExportInput');

export const exportSchema = z
  .object({
    id: idSchema,
    startDate: dateSchema.nullable().describe('Null for every record'),
    endDate: dateSchema.nullable(),
    fileName: z.string(),
    status: z.enum(['queued', 'running', 'completed', 'failed', 'deleted']),
    failureReason: z
      .enum(['interrupted', 'storage_full', 'internal_error'])
      .nullable(),
    writtenRowCount: z.int(),
    totalRowCount: z.int().nullable().describe('Null until they are counted'),
    sizeBytes: z.int().nullable(),
    createdAt: z.iso.datetime(),
    expiresAt: z.iso.datetime(),
  })
  .openapi('Export');
