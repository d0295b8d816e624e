import { STORES, SUBSCRIPTION_STATUSES } from '@dawnstall/domain/plans';
import { z } from '@hono/zod-openapi';
import { idSchema } from '../../http/schemas.js';

export const subscriptionSchema = z.object({
  businessId: idSchema,
  store: z.enum(STORES),
  productId: z.string(),
  storeTxId: z.string(),
  status: z.enum(SUBSCRIPTION_STATUSES),
  expiresAt: z.iso.datetime().describe('Includes any grace period'),
  willRenew: z
    .boolean()
    .nullable()
    .describe('Null until the store has reported it'),
});
