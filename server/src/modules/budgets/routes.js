import { budgetChangesSchema, budgetsSchema } from './schemas.js';
import { getBudgets, updateBudgets } from './service.js';

export const budgetRoutes = [
  {
    method: 'get',
    path: '/budgets',
    operationId: 'getBudgets',
    summary:
      'Get the expense budgets and the loss threshold, with their progress',
    access: 'viewFinance',
    response: budgetsSchema,
    handle: getBudgets,
  },
  {
    method: 'patch',
    path: '/budgets',
    operationId: 'updateBudgets',
    summary: 'Set or remove an expense budget or the loss threshold',
    access: 'manageRecords',
    body: budgetChangesSchema,
    response: budgetsSchema,
    handle: (context, { body }) => updateBudgets(context, body),
  },
];
