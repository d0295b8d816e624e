import { idParamsSchema } from '../../http/schemas.js';
import { creditNoteSchema } from '../credit-notes/schemas.js';
import { orderInputSchema, orderSchema } from '../trades/schemas.js';
import { createCrateReturn, createCreditNote } from './credit-notes.js';
import { replaceOrder } from './replace-order.js';
import {
  crateReturnInputSchema,
  crateReturnSchema,
  creditNoteInputSchema,
} from './schemas.js';

export const correctionRoutes = [
  {
    method: 'post',
    path: '/orders/{id}/replacement',
    operationId: 'replaceOrder',
    summary: 'Cancel an order and issue a replacement that takes its payments',
    access: 'trade',
    params: idParamsSchema,
    body: orderInputSchema,
    response: orderSchema,
    status: 201,
    handle: (context, { params, body }) =>
      replaceOrder(context, params.id, body),
  },
  {
    method: 'post',
    path: '/orders/{id}/credit-notes',
    operationId: 'createCreditNote',
    summary: 'Credit returned goods, allowances or returned crates on an order',
    access: 'manageRecords',
    params: idParamsSchema,
    body: creditNoteInputSchema,
    response: creditNoteSchema,
    status: 201,
    handle: (context, { params, body }) =>
      createCreditNote(context, params.id, body),
  },
  {
    method: 'post',
    path: '/crate-returns',
    operationId: 'createCrateReturn',
    summary: "Credit returned crates to a counterparty's oldest deposits",
    access: 'trade',
    body: crateReturnInputSchema,
    response: crateReturnSchema,
    status: 201,
    handle: (context, { body }) => createCrateReturn(context, body),
  },
];
