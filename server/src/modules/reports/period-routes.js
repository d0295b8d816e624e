import * as schemas from './period-schemas.js';
import * as service from './service.js';

export const periodReportRoutes = [
  {
    path: '/reports/profit',
    operationId: 'getProfitReport',
    summary: 'Get the profit of a period, line by line',
    query: schemas.profitQuerySchema,
    response: schemas.profitReportSchema,
    handle: (context, { query }) => service.getProfitReport(context, query),
  },
  {
    path: '/reports/sales',
    operationId: 'getSalesReport',
    summary: 'Rank sales and margin by product, customer or member',
    query: schemas.salesQuerySchema,
    response: schemas.salesReportSchema,
    handle: (context, { query }) => service.getSalesReport(context, query),
  },
  {
    path: '/reports/losses',
    operationId: 'getLossReport',
    summary: 'Rank loss by stage, reason, product or supplier',
    query: schemas.lossQuerySchema,
    response: schemas.lossReportSchema,
    handle: (context, { query }) => service.getLossReport(context, query),
  },
  {
    path: '/reports/expenses',
    operationId: 'getExpenseReport',
    summary: 'Rank expenses by category or stage',
    query: schemas.expenseQuerySchema,
    response: schemas.expenseReportSchema,
    handle: (context, { query }) => service.getExpenseReport(context, query),
  },
  {
    path: '/reports/purchases',
    operationId: 'getPurchaseReport',
    summary: 'Rank purchases by supplier or product',
    query: schemas.purchaseQuerySchema,
    response: schemas.purchaseReportSchema,
    handle: (context, { query }) => service.getPurchaseReport(context, query),
  },
  {
    path: '/reports/prices',
    operationId: 'getPriceReport',
    summary: "Get a product's purchase prices by supplier, cheapest first",
    query: schemas.priceQuerySchema,
    response: schemas.priceReportSchema,
    handle: (context, { query }) => service.getPriceReport(context, query),
  },
  {
    path: '/reports/records',
    operationId: 'listReportRecords',
    summary:
      'List the records behind a report or one of its rows, newest first',
    query: schemas.recordQuerySchema,
    response: schemas.recordPageSchema,
    handle: (context, { query }) => service.listReportRecords(context, query),
  },
].map(route => ({ method: 'get', access: 'viewFinance', ...route }));
