import { idParamsSchema } from '../../http/schemas.js';
import {
  closeConsignment,
  reopenConsignment,
  voidConsignment,
} from './change-status.js';
import { createCharge, voidCharge } from './charges.js';
import * as reads from './read-consignments.js';
import { createConsignment, updateConsignment } from './receive-consignment.js';
import * as schemas from './schemas.js';
import {
  blockConsignee,
  shareConsignment,
  unshareConsignment,
} from './sharing.js';

const ACTIONS = [
  [
    'close',
    closeConsignment,
    'Close a consignment, whose remainder becomes shrinkage',
  ],
  ['reopen', reopenConsignment, 'Reopen a consignment that is not settled'],
  ['void', voidConsignment, 'Void a consignment that is unused'],
  [
    'share',
    shareConsignment,
    "Let the consignor's business read a consignment",
  ],
  ['unshare', unshareConsignment, 'End the sharing of a consignment'],
];

export const consignmentRoutes = [
  {
    method: 'post',
    path: '/consignments',
    operationId: 'createConsignment',
    summary: 'Receive a consignment',
    access: 'trade',
    body: schemas.consignmentInputSchema,
    response: schemas.consignmentSchema,
    status: 201,
    handle: (context, { body }) => createConsignment(context, body),
  },
  {
    method: 'get',
    path: '/consignments',
    operationId: 'listConsignments',
    summary:
      'List the consignments received, or shared by stalls, newest first',
    access: 'trade',
    query: schemas.consignmentQuerySchema,
    response: schemas.consignmentPageSchema,
    handle: (context, { query }) => reads.listConsignments(context, query),
  },
  {
    method: 'get',
    path: '/consignments/{id}',
    operationId: 'getConsignment',
    summary: 'Get a consignment with its figures, charges and settlements',
    access: 'trade',
    params: idParamsSchema,
    response: schemas.consignmentSchema,
    handle: (context, { params }) => reads.getConsignment(context, params.id),
  },
  {
    method: 'patch',
    path: '/consignments/{id}',
    operationId: 'updateConsignment',
    summary: 'Replace the terms and lots of a consignment that is not settled',
    access: 'manageRecords',
    params: idParamsSchema,
    body: schemas.consignmentUpdateSchema,
    response: schemas.consignmentSchema,
    handle: (context, { params, body }) =>
      updateConsignment(context, params.id, body),
  },
  ...ACTIONS.map(([action, applyAction, summary]) => ({
    method: 'post',
    path: `/consignments/{id}/${action}`,
    operationId: `${action}Consignment`,
    summary,
    access: 'manageRecords',
    params: idParamsSchema,
    response: schemas.consignmentSchema,
    handle: (context, { params }) => applyAction(context, params.id),
  })),
  {
    method: 'post',
    path: '/consignments/{id}/block',
    operationId: 'blockConsignee',
    summary: 'Block the stall that shared a consignment',
    access: 'manageRecords',
    params: idParamsSchema,
    handle: (context, { params }) => blockConsignee(context, params.id),
  },
  {
    method: 'get',
    path: '/consignments/{id}/movements',
    operationId: 'listConsignedMovements',
    summary: "List a consignment's sales, credits and losses, newest first",
    access: 'trade',
    params: idParamsSchema,
    query: schemas.sequenceQuerySchema,
    response: schemas.movementPageSchema,
    handle: (context, { params, query }) =>
      reads.listConsignedMovements(context, params.id, query),
  },
  {
    method: 'get',
    path: '/consigned-lots',
    operationId: 'listOpenConsignedLots',
    summary: 'List the lots of every open consignment, oldest first',
    access: 'trade',
    response: schemas.openLotListSchema,
    handle: context => reads.listOpenLots(context),
  },
  {
    method: 'post',
    path: '/consignments/{id}/charges',
    operationId: 'createConsignmentCharge',
    summary: "Record a fee or an advance paid on the consignor's behalf",
    access: 'trade',
    params: idParamsSchema,
    body: schemas.chargeInputSchema,
    response: schemas.chargeSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createCharge(context, params.id, body),
  },
  {
    method: 'post',
    path: '/consignment-charges/{id}/void',
    operationId: 'voidConsignmentCharge',
    summary: 'Void a fee or an advance',
    access: 'manageRecords',
    params: idParamsSchema,
    response: schemas.chargeSchema,
    handle: (context, { params }) => voidCharge(context, params.id),
  },
];
