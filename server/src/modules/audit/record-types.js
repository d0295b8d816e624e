import { getVerifiedOrder } from '../trades/order-revisions.js';
import { listOrderKeys } from './queries.js';

/**
 * The record types that have rows outside the chain.
 *
 * - `getVerifiedRecord(snapshot, id)` resolves to `{ number, verification }` or throws `NotFoundError`.
 * - `listKeys(snapshot, { startId, limit })` resolves to `{ id, number, hasRevision }` in id order.
 */
export const RECORD_TYPES = new Map([
  ['order', { getVerifiedRecord: getVerifiedOrder, listKeys: listOrderKeys }],
]);
