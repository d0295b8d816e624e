import { idParamsSchema } from '../../http/schemas.js';
import { createReceipt } from './create-lot.js';
import { receiptInputSchema, receiptSchema } from './receipt-schemas.js';
import { lotSchema } from './schemas.js';
import { voidLot } from './void-lot.js';

export const receiptRoutes = [
  {
    method: 'post',
    path: '/stock-receipts',
    operationId: 'createReceipt',
    summary: 'Receive several lots at once, without a supplier',
    access: 'trade',
    body: receiptInputSchema,
    response: receiptSchema,
    status: 201,
    handle: (context, { body }) => createReceipt(context, body),
  },
  {
    method: 'post',
    path: '/lots/{id}/void',
    operationId: 'voidLot',
    summary: 'Void a lot that belongs to no purchase',
    access: 'manageRecords',
    params: idParamsSchema,
    response: lotSchema,
    handle: (context, { params }) => voidLot(context, params.id),
  },
];
