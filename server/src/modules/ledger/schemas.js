import { ACCOUNT_KINDS, PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { z } from '@hono/zod-openapi';
import { createPageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';

export const accountQuerySchema = createPageQuerySchema([z.int()]);

export const accountSchema = z
  .object({
    id: idSchema,
    sequenceNumber: z.int().describe('Increases in order of creation'),
    name: z.string(),
    kind: z.enum(ACCOUNT_KINDS),
    defaultMethod: z.enum(PAYMENT_METHODS).nullable(),
    balanceCents: z.int(),
    archived: z.boolean(),
  })
  .openapi('Account');
