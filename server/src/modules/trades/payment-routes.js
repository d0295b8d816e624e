import { idParamsSchema } from '../../http/schemas.js';
import { paymentSchema } from '../payments/schemas.js';
import { reasonInputSchema } from './link-schemas.js';
import {
  acceptReportedPayment,
  assignPaymentAccount,
  createAllocations,
  createPayment,
  listPendingReports,
  rejectReportedPayment,
  runPaymentTransaction,
  withdrawReportedPayment,
} from './payment-requests.js';
import { reversePayment } from './payment-status.js';
import {
  allocationsInputSchema,
  counterpartyPaymentInputSchema,
  paymentAccountInputSchema,
  paymentListSchema,
} from './schemas.js';

export const paymentRoutes = [
  {
    method: 'post',
    path: '/payments',
    operationId: 'createPayment',
    summary:
      'Record a payment over several orders, or report one to a linked seller',
    access: 'trade',
    body: counterpartyPaymentInputSchema,
    response: paymentSchema,
    status: 201,
    handle: (context, { body }) => createPayment(context, body),
  },
  {
    method: 'post',
    path: '/payments/{id}/allocations',
    operationId: 'createAllocations',
    summary: 'Allocate a prepayment to orders',
    access: 'trade',
    params: idParamsSchema,
    body: allocationsInputSchema,
    response: paymentSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createAllocations(context, params.id, body),
  },
  {
    method: 'post',
    path: '/payments/{id}/reverse',
    operationId: 'reversePayment',
    summary: 'Reverse a manually recorded payment',
    access: 'manageRecords',
    params: idParamsSchema,
    body: reasonInputSchema,
    response: paymentSchema,
    handle: (context, { params, body }) =>
      runPaymentTransaction(context, params.id, transaction =>
        reversePayment(transaction, params.id, body.reason),
      ),
  },
  {
    method: 'post',
    path: '/payments/{id}/accept',
    operationId: 'acceptReportedPayment',
    summary: 'Accept a payment that a linked buyer reported',
    access: 'trade',
    params: idParamsSchema,
    body: paymentAccountInputSchema,
    response: paymentSchema,
    handle: (context, { params, body }) =>
      acceptReportedPayment(context, params.id, body),
  },
  {
    method: 'post',
    path: '/payments/{id}/reject',
    operationId: 'rejectReportedPayment',
    summary: 'Reject a payment that a linked buyer reported',
    access: 'trade',
    params: idParamsSchema,
    body: reasonInputSchema,
    response: paymentSchema,
    handle: (context, { params, body }) =>
      rejectReportedPayment(context, params.id, body.reason),
  },
  {
    method: 'post',
    path: '/payments/{id}/withdraw',
    operationId: 'withdrawReportedPayment',
    summary: 'Withdraw a reported payment before the seller answers',
    access: 'trade',
    params: idParamsSchema,
    response: paymentSchema,
    handle: (context, { params }) =>
      withdrawReportedPayment(context, params.id),
  },
  {
    method: 'post',
    path: '/payments/{id}/account',
    operationId: 'assignPaymentAccount',
    summary: 'Name the account of a mirrored payment',
    access: 'trade',
    params: idParamsSchema,
    body: paymentAccountInputSchema,
    response: paymentSchema,
    handle: (context, { params, body }) =>
      assignPaymentAccount(context, params.id, body),
  },
  {
    method: 'get',
    path: '/counterparties/{id}/reported-payments',
    operationId: 'listPendingReports',
    summary: 'List the reported payments that await the seller',
    access: 'trade',
    params: idParamsSchema,
    response: paymentListSchema,
    handle: (context, { params }) => listPendingReports(context, params.id),
  },
];
