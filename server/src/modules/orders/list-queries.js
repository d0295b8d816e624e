import { ORDER_DIRECTIONS, ORDER_STATUSES } from '@dawnstall/domain/orders';
import sql, { empty, join } from 'sql-template-tag';
import { selectMatches } from './search-queries.js';

const UNPREPARED = { prepare: false };

function buildFilterCondition(businessId, filter) {
  const {
    direction,
    statuses,
    counterpartyId,
    startDate,
    endDate,
    searchSources,
  } = filter;
  const isInPeriod = sql`business_date BETWEEN ${startDate} AND ${endDate}`;
  const conditions = [
    sql`business_id = ${businessId} AND kind = 'order'`,
    direction && sql`direction = ${direction}`,
    statuses && sql`status IN (${join(statuses)})`,
    counterpartyId && sql`counterparty_id = ${counterpartyId}`,
    searchSources
      ? sql`id IN (SELECT unnest(array_agg(id)) FROM (
          ${selectMatches(searchSources, sql`WHERE ${isInPeriod}`)}) match)`
      : isInPeriod,
  ];
  return join(conditions.filter(Boolean), ' AND ');
}

function selectSortKeys(businessId, filter, { rowCount, cursor }) {
  const newestRows = sql`
    ORDER BY business_date DESC, occurred_at DESC, sequence_number DESC LIMIT ${rowCount}`;
  const selectRange = rangeFilter => sql`
    SELECT id, business_date, occurred_at, sequence_number FROM trade_orders
    WHERE ${buildFilterCondition(businessId, rangeFilter)}
      ${cursor ? sql`AND (business_date, occurred_at, sequence_number) < (${join(cursor)})` : empty}
    ${newestRows}`;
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
    ${newestRows}`;
}

/** Returns the `id` and sort key of the newest `page.rowCount` matching orders before `page.cursor`. */
export function listSortKeys({ db, businessId }, filter, page) {
  return db.queryRows(selectSortKeys(businessId, filter, page), UNPREPARED);
}

/** Returns a date after which no order matches `filter`, or null when none matches at all. */
export async function findLastCandidateDate(
  { db, businessId },
  { searchSources, ...filter },
) {
  const newestMatch = sql`
    WHERE business_date <= newest.business_date ORDER BY business_date DESC LIMIT 1`;
  const { businessDate } = await db.queryRow(
    sql`
      SELECT max(match.business_date) AS business_date
      FROM (${selectSortKeys(businessId, filter, { rowCount: 1 })}) newest,
        LATERAL (${selectMatches(searchSources, newestMatch)}) match
      WHERE match.business_date >= ${filter.startDate}`,
    UNPREPARED,
  );
  return businessDate;
}

export function listDayTotals({ db, businessId }, filter) {
  // Naming every status and direction lets the planner use the status index.
  const statuses = filter.statuses ?? ORDER_STATUSES;
  return db.queryRows(
    sql`
      SELECT business_date, count(*) AS order_count, sum(total_cents)::bigint AS total_cents
      FROM trade_orders
      WHERE ${buildFilterCondition(businessId, { ...filter, statuses })}
        AND direction = ANY(${ORDER_DIRECTIONS}) AND status <> 'cancelled'
      GROUP BY business_date ORDER BY business_date DESC`,
    UNPREPARED,
  );
}
