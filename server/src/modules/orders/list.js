import { addDays } from '@dawnstall/domain/dates';
import { calculateDueCents } from '@dawnstall/domain/orders';
import { keyBy, omit, orderBy, unionBy, uniq } from 'es-toolkit';
import { createPage } from '../../http/pagination.js';
import { listIncomingOrders } from './incoming-queries.js';
import {
  findLastCandidateDate,
  listDayTotals,
  listSortKeys,
  scanNewestOrders,
} from './list-queries.js';
import { listOrderSummaries } from './queries.js';
import { listSearchSources } from './search-queries.js';

const UNPAID_STATUSES = ['issued', 'confirmed', 'partially_paid'];
const UNBOUNDED_PERIOD = { startDate: '1970-01-01', endDate: '9999-12-31' };
const SORT_FIELDS = ['businessDate', 'occurredAt', 'sequenceNumber'];
const MAX_WINDOW_DAYS = 3650;
// Added to the missing `rowCount` when a date window is sized, so that one more query usually fills the page.
const WINDOW_MARGIN_ROW_COUNT = 8;
// A search that matches this many names or dates scans the newest orders first.
const SCAN_KEY_COUNT = 32;

/**
 * Searches windows of dates, newest first, until it has `rowCount` orders. Each window skips the
 * dates that have no candidate, and is sized by the yield of the previous one.
 */
async function searchDateWindows(context, filter, { rowCount, cursor }) {
  const sortKeys = [];
  let lastDate =
    cursor && cursor[0] < filter.endDate ? cursor[0] : filter.endDate;
  let dayCount = 2;
  while (sortKeys.length < rowCount) {
    const endDate = await findLastCandidateDate(context, {
      ...filter,
      endDate: lastDate,
    });
    if (!endDate) {
      break;
    }
    lastDate = addDays(endDate, -dayCount);
    const startDate =
      lastDate < filter.startDate ? filter.startDate : addDays(lastDate, 1);
    const windowKeys = await listSortKeys(
      context,
      { ...filter, startDate, endDate },
      { rowCount: rowCount - sortKeys.length, cursor },
    );
    sortKeys.push(...windowKeys);
    const targetRowCount = rowCount - sortKeys.length + WINDOW_MARGIN_ROW_COUNT;
    dayCount = Math.min(
      Math.ceil((dayCount * targetRowCount) / Math.max(windowKeys.length, 1)),
      MAX_WINDOW_DAYS,
    );
  }
  return sortKeys;
}

/**
 * Returns the page's `sortKeys`, and the `searchSources` if it used them. A text that matches many
 * names often fills the page from the newest orders, which costs less than a lookup for each name.
 */
async function findOwnOrders(context, filter, page) {
  const { search } = filter;
  if (!search) {
    return { sortKeys: await listSortKeys(context, filter, page) };
  }
  let searchSources = await listSearchSources(context, search, SCAN_KEY_COUNT);
  if (searchSources.some(({ keys }) => keys.length === SCAN_KEY_COUNT)) {
    const sortKeys = await scanNewestOrders(context, filter, page);
    if (sortKeys.length === page.rowCount) {
      return { sortKeys };
    }
    searchSources = await listSearchSources(context, search);
  }
  return {
    sortKeys: await searchDateWindows(
      context,
      { ...filter, searchSources },
      page,
    ),
    searchSources,
  };
}

function resolveFilter({ status, ...filter }) {
  return {
    ...filter,
    startDate: filter.startDate ?? UNBOUNDED_PERIOD.startDate,
    endDate: filter.endDate ?? UNBOUNDED_PERIOD.endDate,
    statuses: status && (status === 'unpaid' ? UNPAID_STATUSES : [status]),
  };
}

/** An incoming order is not in the ledger, so it is not `unpaid` and is outside the day totals. */
function includesIncomingOrders({ direction, status }) {
  return direction !== 'sale' && status !== 'unpaid';
}

export async function listOrders(context, { limit, cursor, ...query }) {
  const filter = resolveFilter(query);
  const page = { rowCount: limit + 1, cursor };
  // Incoming orders are read first, so that one confirmed between the reads is not missed by both.
  const incomingOrders = includesIncomingOrders(query)
    ? await listIncomingOrders(context, filter, page)
    : [];
  const { sortKeys: ownSortKeys, searchSources } = await findOwnOrders(
    context,
    filter,
    page,
  );
  const { items: sortKeys, nextCursor } = createPage(
    orderBy(
      unionBy(ownSortKeys, incomingOrders, order => order.id),
      SORT_FIELDS,
      ['desc'],
    ),
    limit,
    order => SORT_FIELDS.map(fieldName => order[fieldName]),
  );
  if (sortKeys.length === 0) {
    return { items: [], nextCursor, dayTotals: [] };
  }
  const [ownOrders, dayTotals] = await Promise.all([
    listOrderSummaries(
      context,
      sortKeys.map(order => order.id),
    ),
    query.status === 'cancelled'
      ? []
      : listDayTotals(
          context,
          { ...filter, searchSources },
          uniq(sortKeys.map(order => order.businessDate)),
        ),
  ]);
  const ordersById = keyBy(
    [...incomingOrders, ...ownOrders],
    order => order.id,
  );
  return {
    items: sortKeys.map(({ id }) => ({
      ...omit(ordersById[id], ['sequenceNumber']),
      dueCents: calculateDueCents(ordersById[id]),
    })),
    nextCursor,
    dayTotals,
  };
}
