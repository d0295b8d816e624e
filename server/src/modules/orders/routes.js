import { orderPageSchema, orderQuerySchema } from './schemas.js';
import { listOrders } from './service.js';

export const orderRoutes = [
  {
    method: 'get',
    path: '/orders',
    operationId: 'listOrders',
    summary: 'List orders, incoming ones included, newest first',
    access: 'trade',
    query: orderQuerySchema,
    response: orderPageSchema,
    handle: (context, { query }) => listOrders(context, query),
  },
];
