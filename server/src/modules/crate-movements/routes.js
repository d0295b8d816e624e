import { createPage, createPageSchema } from '../../http/pagination.js';
import { listCrateMovementRows } from './queries.js';
import { crateMovementQuerySchema, crateMovementSchema } from './schemas.js';

export const crateMovementRoutes = [
  {
    method: 'get',
    path: '/crate-movements',
    operationId: 'listCrateMovements',
    summary:
      'List the deposits and crate returns of uncancelled orders, newest first',
    access: 'trade',
    query: crateMovementQuerySchema,
    response: createPageSchema(crateMovementSchema),
    async handle(context, { query }) {
      const rows = await listCrateMovementRows(context, query);
      return createPage(rows, query.limit, row => [row.id]);
    },
  },
];
