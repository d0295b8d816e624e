import {
  appStoreNotificationSchema,
  planSchema,
  storeReceiptSchema,
} from './schemas.js';
import { getPlan } from './service.js';
import {
  applyAppStoreNotification,
  verifySubscription,
} from './store-reports.js';

export const planRoutes = [
  {
    method: 'get',
    path: '/plan',
    operationId: 'getPlan',
    summary: 'Read the plan and the usage of the free limits',
    access: 'trade',
    response: planSchema,
    handle: getPlan,
  },
  {
    method: 'post',
    path: '/subscriptions/verify',
    operationId: 'verifySubscription',
    summary: 'Verify a store receipt and set the plan from it',
    access: 'manageBusiness',
    body: storeReceiptSchema,
    response: planSchema,
    isSlow: true,
    handle: (context, { body }) => verifySubscription(context, body),
  },
  {
    method: 'post',
    path: '/hooks/app-store',
    operationId: 'applyAppStoreNotification',
    summary: 'Receive a signed App Store server notification (version 2)',
    access: 'public',
    body: appStoreNotificationSchema,
    handle: (context, { body }) => applyAppStoreNotification(context, body),
  },
];
