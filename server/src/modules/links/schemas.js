import { ORDER_LINK_STATUSES } from '@dawnstall/domain/orders';
import { z } from '@hono/zod-openapi';
import { idSchema, phoneInputSchema } from '../../http/schemas.js';

export const orderLinkSchema = z.object({
  status: z.enum(ORDER_LINK_STATUSES),
  disputeReason: z.string().nullable(),
  sellerNumber: z.string(),
});

export const businessLookupInputSchema = z.object({ phone: phoneInputSchema });

export const businessLookupSchema = z.object({
  maskedName: z
    .string()
    .nullable()
    .describe('Null when the phone owns no other business'),
});

export const blockedBusinessesSchema = z.object({
  items: z.array(
    z.object({ id: idSchema, name: z.string(), blockedAt: z.iso.datetime() }),
  ),
});
