import { ORDER_DIRECTIONS } from '@dawnstall/domain/orders';
import { z } from '@hono/zod-openapi';
import { createPageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { crateBalanceSchema } from '../crates/schemas.js';

export const crateHolderQuerySchema = createPageQuerySchema([idSchema]);

const holderBalanceSchema = z
  .object({ direction: z.enum(ORDER_DIRECTIONS), ...crateBalanceSchema.shape })
  .omit({ counterpartyId: true, counterparty: true });

export const crateHolderSchema = z
  .object({
    id: idSchema.describe("The counterparty's id"),
    name: z.string(),
    searchKey: z.string(),
    isWalkIn: z.boolean(),
    balances: z
      .array(holderBalanceSchema)
      .describe('One for each direction and crate type with crates out'),
  })
  .openapi('CrateHolder');
