import { calculateDueCents } from '@dawnstall/domain/orders';
import { omit, uniq } from 'es-toolkit';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import * as queries from './queries.js';

export { insertOrder, updateOrderState } from './queries.js';

const NUMBER_PREFIXES = { sale: 'S', purchase: 'P' };
const UNPAID_STATUSES = ['issued', 'confirmed', 'partially_paid'];

/** Returns the next number, such as `S270109-001`. A rollback releases it, so there are no gaps. */
export async function allocateOrderNumber(
  transaction,
  { direction, businessDate },
) {
  const orderCount = await queries.incrementOrderCount(transaction, {
    direction,
    businessDate,
  });
  const compactDate = businessDate.slice(2).replaceAll('-', '');
  return `${NUMBER_PREFIXES[direction]}${compactDate}-${String(orderCount).padStart(3, '0')}`;
}

export async function getOrderWithLines(context, id) {
  const [order, lines] = await Promise.all([
    queries.findOrderById(context, id),
    queries.listOrderLines(context, id),
  ]);
  return { ...requireRecord(order, 'order', id), lines };
}

async function resolveFilter(context, { status, search, ...filter }) {
  return {
    ...filter,
    statuses: status && (status === 'unpaid' ? UNPAID_STATUSES : [status]),
    searchMatches: search && {
      search,
      ...(await queries.findSearchMatches(context, search)),
    },
  };
}

export async function listOrders(context, { limit, cursor, ...query }) {
  const filter = await resolveFilter(context, query);
  const rows = await queries.listOrders(context, filter, { limit, cursor });
  const { items, nextCursor } = createPage(rows, limit, order => [
    order.businessDate,
    order.occurredAt,
    order.sequenceNumber,
  ]);
  const businessDates = uniq(items.map(order => order.businessDate));
  return {
    items: items.map(order => ({
      ...omit(order, ['sequenceNumber']),
      dueCents: calculateDueCents(order),
    })),
    nextCursor,
    dayTotals: await queries.listDayTotals(context, filter, businessDates),
  };
}
