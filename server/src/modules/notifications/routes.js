import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  markAllReadInputSchema,
  notificationPageQuerySchema,
  notificationSchema,
  unreadCountSchema,
} from './schemas.js';
import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './service.js';

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the member's notifications, newest first",
    access: 'trade',
    query: notificationPageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: (context, { query }) => listNotifications(context, query),
  },
  {
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'countUnreadNotifications',
    summary: "Count the member's unread notifications, up to 100",
    access: 'trade',
    response: unreadCountSchema,
    handle: countUnreadNotifications,
  },
  {
    method: 'post',
    path: '/notifications/read',
    operationId: 'markAllNotificationsRead',
    summary: 'Mark every notification as read, or those up to latestId',
    access: 'trade',
    body: markAllReadInputSchema,
    handle: (context, { body }) => markAllNotificationsRead(context, body),
  },
  {
    method: 'post',
    path: '/notifications/{id}/read',
    operationId: 'markNotificationRead',
    summary: 'Mark a notification as read',
    access: 'trade',
    params: idParamsSchema,
    handle: (context, { params }) => markNotificationRead(context, params.id),
  },
];
