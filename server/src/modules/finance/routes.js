import { idParamsSchema } from '../../http/schemas.js';
import {
  createFinanceEntry,
  getFinanceEntry,
  voidFinanceEntry,
} from './entries.js';
import {
  listAccountStatement,
  listCategoryTotals,
  listLedger,
  listRecentCategories,
} from './lists.js';
import * as schemas from './schemas.js';

export const financeRoutes = [
  {
    method: 'post',
    path: '/finance-entries',
    operationId: 'createFinanceEntry',
    summary:
      'Record income, an expense or a transfer; a clerk may record only an expense',
    access: 'trade',
    body: schemas.financeEntryInputSchema,
    response: schemas.financeEntrySchema,
    status: 201,
    handle: (context, { body }) => createFinanceEntry(context, body),
  },
  {
    method: 'get',
    path: '/finance-entries/{id}',
    operationId: 'getFinanceEntry',
    summary: 'Get a finance entry',
    access: 'viewFinance',
    params: idParamsSchema,
    response: schemas.financeEntrySchema,
    handle: (context, { params }) => getFinanceEntry(context, params.id),
  },
  {
    method: 'post',
    path: '/finance-entries/{id}/void',
    operationId: 'voidFinanceEntry',
    summary: 'Void a finance entry by posting its reverse',
    access: 'manageRecords',
    params: idParamsSchema,
    response: schemas.financeEntrySchema,
    handle: (context, { params }) => voidFinanceEntry(context, params.id),
  },
  {
    method: 'get',
    path: '/finance-categories',
    operationId: 'listFinanceCategories',
    summary: 'List the recently used categories',
    access: 'trade',
    response: schemas.categoryListSchema,
    handle: context => listRecentCategories(context),
  },
  {
    method: 'get',
    path: '/ledger',
    operationId: 'listLedger',
    summary: 'List the money that entered or left the accounts, newest first',
    access: 'viewFinance',
    query: schemas.ledgerQuerySchema,
    response: schemas.ledgerPageSchema,
    handle: (context, { query }) => listLedger(context, query),
  },
  {
    method: 'get',
    path: '/ledger/totals',
    operationId: 'listCategoryTotals',
    summary: 'Sum the income and expenses of a period by category',
    access: 'viewFinance',
    query: schemas.periodQuerySchema,
    response: schemas.categoryTotalsSchema,
    handle: (context, { query }) => listCategoryTotals(context, query),
  },
  {
    method: 'get',
    path: '/accounts/{id}/entries',
    operationId: 'listAccountStatement',
    summary: "List an account's entries with its running balance, newest first",
    access: 'viewFinance',
    params: idParamsSchema,
    query: schemas.statementQuerySchema,
    response: schemas.statementPageSchema,
    handle: (context, { params, query }) =>
      listAccountStatement(context, params.id, query),
  },
];
