import { idParamsSchema } from '../../http/schemas.js';
import { reasonInputSchema } from '../trades/link-schemas.js';
import { listActionItems } from './action-items.js';
import { confirmSettlement, disputeSettlement } from './confirm-settlement.js';
import { createSettlement, previewSettlement } from './create-settlement.js';
import { getSettlement } from './read-settlement.js';
import * as schemas from './settlement-schemas.js';

const SETTLEMENT_ROUTE = {
  access: 'manageRecords',
  params: idParamsSchema,
  response: schemas.settlementSchema,
};

export const settlementRoutes = [
  {
    ...SETTLEMENT_ROUTE,
    method: 'get',
    path: '/consignments/{id}/settlement-preview',
    operationId: 'previewSettlement',
    summary: "Get the figures of a consignment's next settlement",
    response: schemas.settlementPreviewSchema,
    handle: (context, { params }) => previewSettlement(context, params.id),
  },
  {
    ...SETTLEMENT_ROUTE,
    method: 'post',
    path: '/consignments/{id}/settlements',
    operationId: 'createSettlement',
    summary: 'Post the previewed settlement, which closes the consignment',
    body: schemas.settlementInputSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createSettlement(context, params.id, body),
  },
  {
    ...SETTLEMENT_ROUTE,
    method: 'get',
    path: '/settlements/{id}',
    operationId: 'getSettlement',
    summary: 'Get a settlement, verified against the hash chain',
    handle: (context, { params }) => getSettlement(context, params.id),
  },
  {
    ...SETTLEMENT_ROUTE,
    method: 'post',
    path: '/settlements/{id}/confirm',
    operationId: 'confirmSettlement',
    summary: "Post a stall's settlement in the consignor's own ledger",
    handle: (context, { params }) => confirmSettlement(context, params.id),
  },
  {
    ...SETTLEMENT_ROUTE,
    method: 'post',
    path: '/settlements/{id}/dispute',
    operationId: 'disputeSettlement',
    summary: "Dispute a stall's settlement",
    body: reasonInputSchema,
    handle: (context, { params, body }) =>
      disputeSettlement(context, params.id, body.reason),
  },
  {
    method: 'get',
    path: '/consignment-action-items',
    operationId: 'listConsignmentActionItems',
    summary: 'List the consignments to settle, and the settlements to answer',
    access: 'trade',
    response: schemas.actionItemListSchema,
    handle: context => listActionItems(context),
  },
];
