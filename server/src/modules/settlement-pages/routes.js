import { createPageRoute } from '../receipts/routes.js';
import { SETTLEMENT_PAGE } from './page.js';

export const publicSettlementRoutes = [
  {
    ...createPageRoute(SETTLEMENT_PAGE),
    path: '/s/{token}',
    operationId: 'getSettlementPage',
    summary: "Get a settlement's public page, verified against the hash chain",
  },
];
