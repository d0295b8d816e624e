import { idParamsSchema } from '../../http/schemas.js';
import {
  lossInputSchema,
  lossPageSchema,
  lossQuerySchema,
  lossSchema,
  lossSummarySchema,
} from './loss-schemas.js';
import {
  createLoss,
  getLoss,
  getLossSummary,
  listLosses,
  voidLoss,
} from './losses.js';

export const lossRoutes = [
  {
    method: 'post',
    path: '/losses',
    operationId: 'createLoss',
    summary: 'Record a loss at the average cost of the open lots',
    access: 'trade',
    body: lossInputSchema,
    status: 201,
    response: lossSchema,
    handle: (context, { body }) => createLoss(context, body),
  },
  {
    method: 'get',
    path: '/losses',
    operationId: 'listLosses',
    summary: 'List losses, newest first, voided ones included',
    access: 'trade',
    query: lossQuerySchema,
    response: lossPageSchema,
    handle: (context, { query }) => listLosses(context, query),
  },
  {
    method: 'get',
    path: '/losses/{id}',
    operationId: 'getLoss',
    summary: 'Get a loss',
    access: 'trade',
    params: idParamsSchema,
    response: lossSchema,
    handle: (context, { params }) => getLoss(context, params.id),
  },
  {
    method: 'post',
    path: '/losses/{id}/void',
    operationId: 'voidLoss',
    summary: 'Void a loss, returning its quantity and value to stock',
    access: 'manageRecords',
    params: idParamsSchema,
    response: lossSchema,
    handle: (context, { params }) => voidLoss(context, params.id),
  },
  {
    method: 'get',
    path: '/loss-summary',
    operationId: 'getLossSummary',
    summary:
      'Get the losses and the cost of goods sold of the last 7 business dates',
    access: 'trade',
    response: lossSummarySchema,
    handle: context => getLossSummary(context),
  },
];
