import { createPageSchema } from '../../http/pagination.js';
import { idParamsSchema } from '../../http/schemas.js';
import { counterpartySchema } from '../counterparties/schemas.js';
import { getAgeingTotals, listAgeing } from './ageing.js';
import { createRepayment } from './create-repayment.js';
import { getOpenItems, setOpeningBalance } from './open-items.js';
import { getPaymentDetail } from './payment-detail.js';
import { createRefund } from './refunds.js';
import * as schemas from './schemas.js';

export const repaymentRoutes = [
  {
    method: 'get',
    path: '/ageing',
    operationId: 'listAgeing',
    summary:
      'List the counterparties that owe or are owed, with the age of the debt',
    access: 'trade',
    query: schemas.ageingQuerySchema,
    response: createPageSchema(schemas.ageingSchema),
    handle: (context, { query }) => listAgeing(context, query),
  },
  {
    method: 'get',
    path: '/ageing/totals',
    operationId: 'getAgeingTotals',
    summary: 'Sum the debts of one side by age',
    access: 'viewFinance',
    query: schemas.sideQuerySchema,
    response: schemas.ageingTotalsSchema,
    handle: (context, { query }) => getAgeingTotals(context, query),
  },
  {
    method: 'get',
    path: '/counterparties/{id}/open-items',
    operationId: 'getOpenItems',
    summary:
      'Get the unpaid orders, opening balance and prepayment of one side',
    access: 'trade',
    params: idParamsSchema,
    query: schemas.sideQuerySchema,
    response: schemas.openItemsSchema,
    handle: (context, { params, query }) =>
      getOpenItems(context, { ...query, counterpartyId: params.id }),
  },
  {
    method: 'post',
    path: '/counterparties/{id}/opening-balance',
    operationId: 'setOpeningBalance',
    summary: 'Set the opening balance of one side',
    access: 'manageRecords',
    params: idParamsSchema,
    body: schemas.openingBalanceInputSchema,
    response: counterpartySchema,
    handle: (context, { params, body }) =>
      setOpeningBalance(context, { ...body, counterpartyId: params.id }),
  },
  {
    method: 'post',
    path: '/counterparties/{id}/repayments',
    operationId: 'createRepayment',
    summary: 'Settle open items with a payment, the prepayment and a waiver',
    access: 'trade',
    params: idParamsSchema,
    body: schemas.repaymentInputSchema,
    response: schemas.repaymentSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createRepayment(context, { ...body, counterpartyId: params.id }),
  },
  {
    method: 'post',
    path: '/counterparties/{id}/refunds',
    operationId: 'createRefund',
    summary: 'Refund a prepayment',
    access: 'manageRecords',
    params: idParamsSchema,
    body: schemas.refundInputSchema,
    response: counterpartySchema,
    status: 201,
    handle: (context, { params, body }) =>
      createRefund(context, { ...body, counterpartyId: params.id }),
  },
  {
    method: 'get',
    path: '/payments/{id}',
    operationId: 'getPayment',
    summary: 'Get a payment with its allocations and refunds',
    access: 'trade',
    params: idParamsSchema,
    response: schemas.paymentDetailSchema,
    handle: (context, { params }) => getPaymentDetail(context, params.id),
  },
];
