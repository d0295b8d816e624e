import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  stockCountInputSchema,
  stockCountQuerySchema,
  stockCountSchema,
  stockCountSummarySchema,
} from './count-schemas.js';
import {
  createStockCount,
  getStockCount,
  listStockCounts,
} from './stock-counts.js';

export const stockCountRoutes = [
  {
    method: 'post',
    path: '/stock-counts',
    operationId: 'createStockCount',
    summary: 'Post the differences of a stock count',
    access: 'trade',
    body: stockCountInputSchema,
    status: 201,
    response: stockCountSchema,
    handle: (context, { body }) => createStockCount(context, body),
  },
  {
    method: 'get',
    path: '/stock-counts',
    operationId: 'listStockCounts',
    summary: 'List stock counts, newest first',
    access: 'trade',
    query: stockCountQuerySchema,
    response: createPageSchema(stockCountSummarySchema),
    handle: (context, { query }) => listStockCounts(context, query),
  },
  {
    method: 'get',
    path: '/stock-counts/{id}',
    operationId: 'getStockCount',
    summary: 'Get a stock count',
    access: 'trade',
    params: idParamsSchema,
    response: stockCountSchema,
    handle: (context, { params }) => getStockCount(context, params.id),
  },
];
