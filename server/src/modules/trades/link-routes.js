import { idParamsSchema } from '../../http/schemas.js';
import { counterpartySchema } from '../counterparties/schemas.js';
import { listBlockedBusinesses } from '../links/counterparty-queries.js';
import {
  blockedBusinessesSchema,
  businessLookupInputSchema,
  businessLookupSchema,
} from '../links/schemas.js';
import { listTradeActionItems } from './action-items.js';
import { removePendingStock } from './cancel-order.js';
import {
  confirmOrder,
  confirmOrders,
  previewConfirmation,
} from './confirm-order.js';
import { disputeOrder } from './incoming-orders.js';
import {
  actionItemGroupsSchema,
  bulkConfirmationInputSchema,
  bulkConfirmationSchema,
  confirmationInputSchema,
  confirmationPreviewSchema,
  reasonInputSchema,
} from './link-schemas.js';
import {
  blockSender,
  lookUpBusiness,
  unblockBusiness,
  unlinkCounterparty,
} from './manage-links.js';
import { orderSchema } from './schemas.js';

export const linkedTradeRoutes = [
  {
    method: 'post',
    path: '/orders/{id}/confirm',
    operationId: 'confirmOrder',
    summary: 'Confirm an incoming order, which posts it as a purchase',
    access: 'trade',
    params: idParamsSchema,
    response: orderSchema,
    handle: (context, { params }) => confirmOrder(context, params.id),
  },
  {
    method: 'get',
    path: '/orders/{id}/confirmation',
    operationId: 'previewConfirmation',
    summary: 'List the products and purchases that an incoming order matches',
    access: 'trade',
    params: idParamsSchema,
    response: confirmationPreviewSchema,
    handle: (context, { params }) => previewConfirmation(context, params.id),
  },
  {
    method: 'post',
    path: '/orders/{id}/confirmation',
    operationId: 'confirmOrderWithOptions',
    summary:
      'Confirm an incoming order, choosing products or a purchase to replace',
    access: 'trade',
    params: idParamsSchema,
    body: confirmationInputSchema,
    response: orderSchema,
    handle: (context, { params, body }) =>
      confirmOrder(context, params.id, body),
  },
  {
    method: 'post',
    path: '/order-confirmations',
    operationId: 'confirmOrders',
    summary: 'Confirm several incoming orders, skipping possible duplicates',
    access: 'trade',
    body: bulkConfirmationInputSchema,
    response: bulkConfirmationSchema,
    handle: (context, { body }) => confirmOrders(context, body.orderIds),
  },
  {
    method: 'post',
    path: '/orders/{id}/dispute',
    operationId: 'disputeOrder',
    summary: 'Dispute an incoming order',
    access: 'trade',
    params: idParamsSchema,
    body: reasonInputSchema,
    response: orderSchema,
    handle: (context, { params, body }) =>
      disputeOrder(context, params.id, body.reason),
  },
  {
    method: 'post',
    path: '/orders/{id}/block-sender',
    operationId: 'blockSender',
    summary: 'Block the business that sent an order',
    access: 'manageRecords',
    params: idParamsSchema,
    handle: (context, { params }) => blockSender(context, params.id),
  },
  {
    method: 'post',
    path: '/orders/{id}/remove-stock',
    operationId: 'removePendingStock',
    summary:
      'Remove the goods that the seller of a purchase cancelled or took back',
    access: 'trade',
    params: idParamsSchema,
    response: orderSchema,
    handle: (context, { params }) => removePendingStock(context, params.id),
  },
  {
    method: 'get',
    path: '/blocked-businesses',
    operationId: 'listBlockedBusinesses',
    summary: 'List blocked businesses',
    access: 'manageRecords',
    response: blockedBusinessesSchema,
    handle: async context => ({ items: await listBlockedBusinesses(context) }),
  },
  {
    method: 'delete',
    path: '/blocked-businesses/{id}',
    operationId: 'unblockBusiness',
    summary: 'Unblock a business',
    access: 'manageRecords',
    params: idParamsSchema,
    handle: (context, { params }) => unblockBusiness(context, params.id),
  },
  {
    method: 'delete',
    path: '/counterparties/{id}/link',
    operationId: 'unlinkCounterparty',
    summary: 'Unlink a counterparty from its business',
    access: 'manageRecords',
    params: idParamsSchema,
    response: counterpartySchema,
    handle: (context, { params }) => unlinkCounterparty(context, params.id),
  },
  {
    method: 'post',
    path: '/business-lookups',
    operationId: 'lookUpBusiness',
    summary: 'Get the masked name of the business that a phone owns',
    access: 'trade',
    body: businessLookupInputSchema,
    response: businessLookupSchema,
    handle: (context, { body }) => lookUpBusiness(context, body.phone),
  },
  {
    method: 'get',
    path: '/trade-action-items',
    operationId: 'listTradeActionItems',
    summary: 'List what trade with other businesses is waiting for',
    access: 'trade',
    response: actionItemGroupsSchema,
    handle: context => listTradeActionItems(context),
  },
];
