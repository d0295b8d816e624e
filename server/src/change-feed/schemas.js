import { z } from '@hono/zod-openapi';
import { idSchema } from '../http/schemas.js';

const MAX_VERSION_LENGTH = 200;

export const changesQuerySchema = z.object({
  version: z
    .string()
    .max(MAX_VERSION_LENGTH)
    .optional()
    .describe('From the previous response'),
});

export function createChangesSchema(itemSchema) {
  return z.object({
    version: z.string(),
    requiresReload: z
      .boolean()
      .describe('The changes are unknown or too many: read the whole list'),
    items: z.array(itemSchema).describe('The added and changed records'),
    removedIds: z.array(idSchema),
  });
}
