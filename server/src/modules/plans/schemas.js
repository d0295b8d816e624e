import { PLAN_TIERS, STORES } from '@dawnstall/domain/plans';
import { z } from '@hono/zod-openapi';
import { idSchema } from '../../http/schemas.js';
import { subscriptionSchema } from '../subscriptions/schemas.js';

const MAX_PROOF_LENGTH = 16_384;
const MAX_NOTIFICATION_LENGTH = 65_536;

export const storeReceiptSchema = z
  .object({
    store: z.enum(STORES),
    proof: z
      .string()
      .max(MAX_PROOF_LENGTH)
      .regex(/^[\w-][!-~]*$/)
      .describe('An App Store signed transaction or a Play purchase token'),
  })
  .openapi('StoreReceipt');

export const appStoreNotificationSchema = z.object({
  signedPayload: z.string().max(MAX_NOTIFICATION_LENGTH),
});

export const planSchema = z
  .object({
    planTier: z.enum(PLAN_TIERS),
    planExpiresAt: z.iso.datetime().nullable(),
    subscription: subscriptionSchema.nullable(),
    memberCount: z
      .int()
      .describe('The owner, active members and open invitations'),
    orderCount: z
      .int()
      .describe("This month's uncancelled orders, up to the free limit"),
    orderResetDate: z.iso.date(),
    readOnlyUserIds: z.array(idSchema),
    stores: z
      .array(z.enum(STORES))
      .describe('The stores whose receipts this server can verify'),
  })
  .openapi('Plan');
