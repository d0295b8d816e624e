import { MAX_NOTE_LENGTH, MAX_ORDER_LINES } from '@dawnstall/domain/limits';
import { PAYMENT_METHODS } from '@dawnstall/domain/payments';
import { z } from '@hono/zod-openapi';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { orderHeaderSchema } from '../orders/schemas.js';
import {
  ACTION_ITEM_KINDS,
  MAX_ITEMS_PER_KIND,
} from './action-item-queries.js';

export const reasonInputSchema = z.object({
  reason: createTextSchema(MAX_NOTE_LENGTH),
});

export const confirmationInputSchema = z
  .object({
    replacesOrderId: idSchema
      .optional()
      .describe('A purchase that was typed in for the same delivery'),
    productMappings: z
      .array(z.object({ sellerProductId: idSchema, productId: idSchema }))
      .max(MAX_ORDER_LINES)
      .optional(),
  })
  .openapi('ConfirmationInput');

export const confirmationPreviewSchema = z
  .object({
    products: z.array(
      z.object({
        sellerProductId: idSchema,
        sellerProductName: z.string(),
        product: z
          .object({ id: idSchema, name: z.string() })
          .nullable()
          .describe('Null when confirming creates the product'),
      }),
    ),
    replaceableOrders: z.array(
      orderHeaderSchema
        .pick({
          id: true,
          number: true,
          counterparty: true,
          totalCents: true,
          paidCents: true,
          occurredAt: true,
          businessDate: true,
        })
        .extend({ isLikely: z.boolean() }),
    ),
  })
  .openapi('ConfirmationPreview');

export const bulkConfirmationInputSchema = z.object({
  orderIds: z.array(idSchema).min(1).max(MAX_ITEMS_PER_KIND),
});

export const bulkConfirmationSchema = z.object({
  confirmedIds: z.array(idSchema),
  skipped: z.array(z.object({ orderId: idSchema, code: z.string() })),
});

const actionItemSchema = z
  .object({
    id: idSchema.describe('The order or payment'),
    counterpartyName: z.string(),
    orderNumber: z.string().nullable(),
    method: z.enum(PAYMENT_METHODS).nullable(),
    reason: z.string().nullable(),
    amountCents: z.int(),
    occurredAt: z.iso.datetime(),
  })
  .openapi('TradeActionItem');

export const actionItemGroupsSchema = z.object({
  groups: z.array(
    z.object({
      kind: z.enum(ACTION_ITEM_KINDS),
      itemCount: z.int(),
      totalCents: z.int(),
      items: z
        .array(actionItemSchema)
        .describe(`The oldest ${MAX_ITEMS_PER_KIND}`),
    }),
  ),
});
