import { createPageSchema } from '../../http/pagination.js';
import { listAccounts } from './accounts.js';
import { accountQuerySchema, accountSchema } from './schemas.js';

export const ledgerRoutes = [
  {
    method: 'get',
    path: '/accounts',
    operationId: 'listAccounts',
    summary: 'List accounts with their balances',
    access: 'viewFinance',
    query: accountQuerySchema,
    response: createPageSchema(accountSchema),
    handle: (context, { query }) => listAccounts(context, query),
  },
];
