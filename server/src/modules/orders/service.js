import { requireRecord } from '../../errors.js';
import { formatOrderNumber } from './numbers.js';
import * as queries from './queries.js';

export { listOrders } from './list.js';
export { insertOrder, updateOrderState } from './queries.js';

/**
 * Takes the next number of the direction and business date. `counters` is the result of
 * `listOrderCounters` under the business lock. A rollback returns the number, so there are no gaps.
 * `consignment` and `settlement`, as `direction`, are series of their own.
 */
export function assignOrderNumber(
  transaction,
  { direction, businessDate },
  counters,
) {
  const counter = counters.find(row => row.businessDate === businessDate);
  const nextCounter = {
    direction,
    businessDate,
    orderCount: (counter?.orderCount ?? 0) + 1,
  };
  queries.upsertOrderCounter(transaction, nextCounter);
  return formatOrderNumber(nextCounter);
}

/** Reads the counters, then calls `assignOrderNumber`. */
export async function allocateOrderNumber(transaction, record) {
  const counters = await queries.listOrderCounters(
    transaction,
    record.direction,
    record.occurredAt,
  );
  return assignOrderNumber(transaction, record, counters);
}

export async function getOrderWithLines(context, id) {
  const [order, lines] = await Promise.all([
    queries.findOrderById(context, id),
    queries.listOrderLines(context, id),
  ]);
  return { ...requireRecord(order, 'order', id), lines };
}
