import { summarySchema } from './schemas.js';
import { getSummary } from './summary.js';

export const reportRoutes = [
  {
    method: 'get',
    path: '/reports/summary',
    operationId: 'getSummary',
    summary: 'Get daily sales, the total receivable and the total payable',
    access: 'trade',
    response: summarySchema,
    handle: getSummary,
  },
];
