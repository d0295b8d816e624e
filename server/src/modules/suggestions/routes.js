import {
  lastPriceQuerySchema,
  lastPricesSchema,
  saleRankingsSchema,
} from './schemas.js';
import { getSaleRankings, listLastPrices } from './service.js';

export const suggestionRoutes = [
  {
    method: 'get',
    path: '/sale-rankings',
    operationId: 'getSaleRankings',
    summary:
      'Get the frequent products and customers, and their last prices, as of the latest local noon',
    access: 'trade',
    response: saleRankingsSchema,
    handle: context => getSaleRankings(context),
  },
  {
    method: 'get',
    path: '/last-prices',
    operationId: 'listLastPrices',
    summary: "List each product's last price in a counterparty's recent orders",
    access: 'trade',
    query: lastPriceQuerySchema,
    response: lastPricesSchema,
    handle: (context, { query }) => listLastPrices(context, query),
  },
];
