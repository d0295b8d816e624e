import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema, removalSchema } from '../../http/schemas.js';
import {
  createAccount,
  listAccounts,
  removeAccount,
  updateAccount,
} from './accounts.js';
import {
  accountChangesSchema,
  accountInputSchema,
  accountQuerySchema,
  accountSchema,
} from './schemas.js';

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
  {
    method: 'post',
    path: '/accounts',
    operationId: 'createAccount',
    summary: 'Create an account',
    access: 'viewFinance',
    body: accountInputSchema,
    response: accountSchema,
    status: 201,
    handle: (context, { body }) => createAccount(context, body),
  },
  {
    method: 'patch',
    path: '/accounts/{id}',
    operationId: 'updateAccount',
    summary:
      'Rename, archive or restore an account, or set its opening balance',
    access: 'manageRecords',
    params: idParamsSchema,
    body: accountChangesSchema,
    response: accountSchema,
    handle: (context, { params, body }) =>
      updateAccount(context, params.id, body),
  },
  {
    method: 'delete',
    path: '/accounts/{id}',
    operationId: 'removeAccount',
    summary: 'Delete an account, or archive it when a record refers to it',
    access: 'manageRecords',
    params: idParamsSchema,
    response: removalSchema,
    handle: (context, { params }) => removeAccount(context, params.id),
  },
];
