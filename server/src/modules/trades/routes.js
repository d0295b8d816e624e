import { idParamsSchema } from '../../http/schemas.js';
import { paymentSchema } from '../payments/schemas.js';
import { cancelOrder } from './cancel-order.js';
import { getVisibleOrder } from './incoming-orders.js';
import { issueOrder } from './issue-order.js';
import { payOrder } from './pay-order.js';
import {
  orderInputSchema,
  orderSchema,
  paymentInputSchema,
} from './schemas.js';

export const tradeRoutes = [
  {
    method: 'post',
    path: '/orders',
    operationId: 'issueOrder',
    summary: 'Issue an order',
    access: 'trade',
    body: orderInputSchema,
    response: orderSchema,
    status: 201,
    handle: (context, { body }) => issueOrder(context, body),
  },
  {
    method: 'get',
    path: '/orders/{id}',
    operationId: 'getOrder',
    summary: 'Get an order, verified against the hash chain',
    access: 'trade',
    params: idParamsSchema,
    response: orderSchema,
    handle: (context, { params }) => getVisibleOrder(context, params.id),
  },
  {
    method: 'post',
    path: '/orders/{id}/payments',
    operationId: 'payOrder',
    summary: 'Record a payment on an order, or report one to its linked seller',
    access: 'trade',
    params: idParamsSchema,
    body: paymentInputSchema,
    response: paymentSchema,
    status: 201,
    handle: (context, { params, body }) => payOrder(context, params.id, body),
  },
  {
    method: 'post',
    path: '/orders/{id}/cancel',
    operationId: 'cancelOrder',
    summary: 'Cancel an order that has no payment',
    access: 'trade',
    params: idParamsSchema,
    response: orderSchema,
    handle: (context, { params }) => cancelOrder(context, params.id),
  },
];
