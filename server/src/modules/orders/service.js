import { requireRecord } from '../../errors.js';
import { formatOrderNumber } from './numbers.js';
import * as queries from './queries.js';

export { listOrders } from './list.js';
export { insertOrder, updateOrderState } from './queries.js';

/**
 * Returns the next number, such as `S270109-001`. A rollback releases it, so there are no gaps.
 * `consignment` and `settlement`, as `direction`, are series of their own.
 */
export async function allocateOrderNumber(
  transaction,
  { direction, businessDate },
) {
  const orderCount = await queries.incrementOrderCount(transaction, {
    direction,
    businessDate,
  });
  return formatOrderNumber({ direction, businessDate, orderCount });
}

export async function getOrderWithLines(context, id) {
  const [order, lines] = await Promise.all([
    queries.findOrderById(context, id),
    queries.listOrderLines(context, id),
  ]);
  return { ...requireRecord(order, 'order', id), lines };
}
