import { summarySchema } from './schemas.js';
import { getSummary } from './summary.js';

export const reportRoutes = [
  {
    method: 'get',
    path: '/reports/summary',
    operationId: 'getSummary',
    summary: 'Get daily totals, the total balances and the overdue customers',
    access: 'trade',
    response: summarySchema,
    handle: getSummary,
  },
];
