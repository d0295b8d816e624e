import { idParamsSchema } from '../../http/schemas.js';
import {
  acknowledgeChain,
  verifyCheckpoint,
} from '../hash-chain/checkpoints.js';
import { listOrderHistory } from './order-history.js';
import * as schemas from './schemas.js';
import { verifyRecords } from './verify-records.js';

export const auditRoutes = [
  {
    method: 'get',
    path: '/orders/{id}/history',
    operationId: 'listOrderHistory',
    summary: "List an order's revisions, newest first",
    access: 'trade',
    params: idParamsSchema,
    query: schemas.historyQuerySchema,
    response: schemas.historyPageSchema,
    handle: (context, { params, query }) =>
      listOrderHistory(context, params.id, query),
  },
  {
    method: 'get',
    path: '/chain/verification',
    operationId: 'verifyRecords',
    summary: 'Verify the next batch of the hash chain and its records',
    access: 'trade',
    query: schemas.verificationQuerySchema,
    response: schemas.verificationBatchSchema,
    handle: (context, { query }) => verifyRecords(context, query),
  },
  {
    method: 'get',
    path: '/chain/checkpoint',
    operationId: 'verifyCheckpoint',
    summary:
      "Check a device's checkpoint against the hash chain, and get the next one",
    access: 'trade',
    query: schemas.checkpointQuerySchema,
    response: schemas.checkpointResultSchema,
    handle: (context, { query }) => verifyCheckpoint(context, query),
  },
  {
    method: 'post',
    path: '/chain/acknowledge',
    operationId: 'acknowledgeChain',
    summary:
      "Accept the hash chain as it is, which resets every device's checkpoint",
    access: 'manageBusiness',
    handle: acknowledgeChain,
  },
];
