import { ORDER_DIRECTIONS, ORDER_STATUSES } from '@dawnstall/domain/orders';
import { omit } from 'es-toolkit';
import sql, { empty, join } from 'sql-template-tag';
import { buildSearchCondition, selectMatches } from './search-queries.js';

const UNPREPARED = { prepare: false };
const SCANNED_PAGE_COUNT = 4;
const SORT_KEY = sql`id, business_date, occurred_at, sequence_number`;
const NEWEST_FIRST = sql`ORDER BY business_date DESC, occurred_at DESC, sequence_number DESC`;

/** Returns FROM and WHERE clauses. Without `searchSources`, `search` is tested on each order. */
function buildFilterClauses(businessId, filter) {
  const { direction, statuses, counterpartyId, search, searchSources } = filter;
  const isInPeriod = sql`business_date BETWEEN ${filter.startDate} AND ${filter.endDate}`;
  const orders = searchSources
    ? sql`
      (SELECT DISTINCT id AS match_id FROM (${selectMatches(searchSources, sql`WHERE ${isInPeriod}`)}) match
       ${filter.businessDates ? sql`WHERE business_date = ANY(${filter.businessDates})` : empty}) match,
      LATERAL (SELECT * FROM trade_orders WHERE business_id = ${businessId} AND id = match_id LIMIT 1)`
    : sql`trade_orders`;
  const conditions = [
    sql`business_id = ${businessId} AND kind = 'order' AND ${isInPeriod}`,
    direction && sql`direction = ${direction}`,
    statuses && sql`status IN (${join(statuses)})`,
    counterpartyId && sql`counterparty_id = ${counterpartyId}`,
    search && !searchSources && buildSearchCondition(businessId, search),
  ];
  return sql`FROM ${orders} trade_order WHERE ${join(conditions.filter(Boolean), ' AND ')}`;
}

function selectNewestOrders(businessId, filter, { rowCount, cursor }) {
  const selectRange = rangeFilter => sql`
    SELECT id, business_date, occurred_at, sequence_number, number, reference, counterparty_id
    ${buildFilterClauses(businessId, rangeFilter)}
      ${cursor ? sql`AND (business_date, occurred_at, sequence_number) < (${join(cursor)})` : empty}
    ${NEWEST_FIRST} LIMIT ${rowCount}`;
  const { direction, statuses, counterpartyId, searchSources } = filter;
  if (searchSources || counterpartyId || !(direction || statuses)) {
    return selectRange(filter);
  }
  // The status index is sorted by date only within one direction and status, so merge those ranges.
  return sql`
    SELECT sort_key.*
    FROM unnest(${direction ? [direction] : ORDER_DIRECTIONS}::text[]) AS range_direction,
      unnest(${statuses ?? ORDER_STATUSES}::text[]) AS range_status,
      LATERAL (${selectRange({ ...filter, direction: sql`range_direction`, statuses: [sql`range_status`] })}) sort_key
    ${NEWEST_FIRST} LIMIT ${rowCount}`;
}

/** Returns the `id` and sort key of the newest `page.rowCount` matching orders before `page.cursor`. */
export function listSortKeys({ db, businessId }, filter, page) {
  return db.queryRows(
    sql`SELECT ${SORT_KEY} FROM (${selectNewestOrders(businessId, filter, page)}) trade_order ${NEWEST_FIRST}`,
    UNPREPARED,
  );
}

/** Like `listSortKeys`, but tests `search` on only the first pages of the list without it. */
export function scanNewestOrders(
  { db, businessId },
  { search, ...filter },
  { rowCount, cursor },
) {
  return db.queryRows(
    sql`
      SELECT ${SORT_KEY}
      FROM (${selectNewestOrders(businessId, filter, { rowCount: rowCount * SCANNED_PAGE_COUNT, cursor })}) trade_order
      WHERE ${buildSearchCondition(businessId, search)} ${NEWEST_FIRST} LIMIT ${rowCount}`,
    UNPREPARED,
  );
}

/** Returns a date after which no order matches `filter`, or null when none matches at all. */
export async function findLastCandidateDate({ db, businessId }, filter) {
  const newestOrder = selectNewestOrders(
    businessId,
    omit(filter, ['search', 'searchSources']),
    { rowCount: 1 },
  );
  const newestMatch = sql`
    WHERE business_date <= newest.business_date ORDER BY business_date DESC LIMIT 1`;
  const { businessDate } = await db.queryRow(
    sql`
      SELECT max(match.business_date) AS business_date
      FROM (${newestOrder}) newest, LATERAL (${selectMatches(filter.searchSources, newestMatch)}) match
      WHERE match.business_date >= ${filter.startDate}`,
    UNPREPARED,
  );
  return businessDate;
}

/** `businessDates` are those of one page, newest first. */
export function listDayTotals({ db, businessId }, filter, businessDates) {
  const pageFilter = {
    ...filter,
    // Naming every status and direction lets the planner use the status index.
    statuses: filter.statuses ?? ORDER_STATUSES,
    businessDates,
    startDate: businessDates.at(-1),
    endDate: businessDates[0],
  };
  return db.queryRows(
    sql`
      SELECT business_date, count(*) AS order_count, sum(total_cents)::bigint AS total_cents
      ${buildFilterClauses(businessId, pageFilter)}
        AND direction = ANY(${ORDER_DIRECTIONS}) AND status <> 'cancelled'
      GROUP BY business_date ORDER BY business_date DESC`,
    UNPREPARED,
  );
}
