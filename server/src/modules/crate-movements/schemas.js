import { ORDER_DIRECTIONS } from '@dawnstall/domain/orders';
import { z } from '@hono/zod-openapi';
import { createPageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';

export const crateMovementQuerySchema = createPageQuerySchema([z.int()]);

export const crateMovementSchema = z
  .object({
    id: z.int().describe('Increases in order of recording'),
    kind: z.enum(['deposit', 'return']),
    direction: z.enum(ORDER_DIRECTIONS),
    orderId: idSchema,
    counterparty: z.object({ name: z.string(), isWalkIn: z.boolean() }),
    crateTypeName: z.string(),
    count: z.int(),
    amountCents: z.int().describe('The deposit charged or credited'),
    occurredAt: z.iso.datetime(),
  })
  .openapi('CrateMovement');
