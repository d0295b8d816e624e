import { idParamsSchema } from '../../http/schemas.js';
import { getReconciliation } from './reconciliation.js';
import {
  reconciliationSchema,
  sellerStatementQuerySchema,
  statementPageSchema,
  statementQuerySchema,
} from './schemas.js';
import { getSellerStatement, getStatement } from './service.js';

export const statementRoutes = [
  {
    method: 'get',
    path: '/counterparties/{id}/statement',
    operationId: 'getStatement',
    summary:
      "Get one side of a counterparty's account for a period, oldest entry first",
    access: 'trade',
    params: idParamsSchema,
    query: statementQuerySchema,
    response: statementPageSchema,
    handle: (context, { params, query }) =>
      getStatement(context, params.id, query),
  },
  {
    method: 'get',
    path: '/counterparties/{id}/link/statement',
    operationId: 'getSellerStatement',
    summary: "Get a linked seller's statement of this business's account",
    access: 'trade',
    params: idParamsSchema,
    query: sellerStatementQuerySchema,
    response: statementPageSchema,
    handle: (context, { params, query }) =>
      getSellerStatement(context, params.id, query),
  },
  {
    method: 'get',
    path: '/counterparties/{id}/link/reconciliation',
    operationId: 'getReconciliation',
    summary: "Compare a linked seller's current balance with this business's",
    access: 'trade',
    params: idParamsSchema,
    response: reconciliationSchema,
    handle: (context, { params }) => getReconciliation(context, params.id),
  },
];
