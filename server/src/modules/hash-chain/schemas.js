import { z } from '@hono/zod-openapi';

export const verificationSchema = z
  .object({
    sequenceNumber: z
      .int()
      .nullable()
      .describe("Position of the record's newest revision"),
    failure: z
      .enum([
        'content_changed',
        'signature_invalid',
        'link_broken',
        'revision_missing',
      ])
      .nullable(),
    differences: z.array(
      z.object({
        path: z.array(z.union([z.string(), z.int()])),
        recordedValue: z.unknown(),
        currentValue: z.unknown(),
      }),
    ),
  })
  .openapi('Verification');
