import { z } from '@hono/zod-openapi';
import { createPageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';

export const notificationSchema = z
  .object({
    id: idSchema,
    type: z.string().openapi({ example: 'stock_oversold' }),
    recordType: z.string().openapi({ example: 'order' }),
    recordId: idSchema,
    params: z.record(z.string(), z.unknown()),
    createdAt: z.iso.datetime(),
    isRead: z.boolean(),
  })
  .openapi('Notification');

export const notificationPageQuerySchema = createPageQuerySchema([z.int()]);
export const unreadCountSchema = z.object({ unreadCount: z.int() });
export const markAllReadInputSchema = z.object({
  latestId: idSchema.optional(),
});
