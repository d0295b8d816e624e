import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getLot } from '../stock/service.js';
import { createLot } from './create-lot.js';
import { listMovements, listOpenLots } from './product-stock.js';
import {
  lotInputSchema,
  lotQuerySchema,
  lotSchema,
  movementQuerySchema,
  movementSchema,
} from './schemas.js';

export const inventoryRoutes = [
  {
    method: 'post',
    path: '/lots',
    operationId: 'createLot',
    summary: 'Receive stock into a new lot, without a supplier',
    access: 'trade',
    body: lotInputSchema,
    response: lotSchema,
    status: 201,
    handle: (context, { body }) => createLot(context, body),
  },
  {
    method: 'get',
    path: '/lots/{id}',
    operationId: 'getLot',
    summary: 'Get a lot',
    access: 'trade',
    params: idParamsSchema,
    response: lotSchema,
    handle: (context, { params }) => getLot(context, params.id),
  },
  {
    method: 'get',
    path: '/products/{id}/lots',
    operationId: 'listOpenLots',
    summary: "List a product's open lots, oldest first",
    access: 'trade',
    params: idParamsSchema,
    query: lotQuerySchema,
    response: createPageSchema(lotSchema),
    handle: (context, { params, query }) =>
      listOpenLots(context, params.id, query),
  },
  {
    method: 'get',
    path: '/products/{id}/movements',
    operationId: 'listMovements',
    summary: "List a product's stock movements, latest posting first",
    access: 'trade',
    params: idParamsSchema,
    query: movementQuerySchema,
    response: createPageSchema(movementSchema),
    handle: (context, { params, query }) =>
      listMovements(context, params.id, query),
  },
];
