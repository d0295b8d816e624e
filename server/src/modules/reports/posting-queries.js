// A posting is one record's contribution to a report. It has record_type, record_id, business_date,
// occurred_at, a column for each of the report's dimensions and one for each of its measures. Totals,
// charts, rows and record lists all aggregate the same postings, so they always agree.
import { NO_KEY } from '@dawnstall/domain/reports';
import { snakeCase } from 'es-toolkit';
import sql, { empty, join, raw } from 'sql-template-tag';

const KEY_COLUMNS = {
  product: sql`product_id`,
  customer: sql`counterparty_id`,
  supplier: sql`counterparty_id`,
  member: sql`created_by`,
  stage: sql`stage`,
  reason: sql`reason`,
  category: sql`category`,
  line: sql`line`,
};

export function buildPeriodCondition({ businessId, startDate, endDate }) {
  return sql`business_id = ${businessId} AND business_date BETWEEN ${startDate} AND ${endDate}`;
}

/** `measures` are field names from the code, never from a request. */
export function selectSums(measures) {
  const columns = measures.map(measure => raw(snakeCase(measure)));
  return join(columns.map(column => sql`sum(${column})::bigint AS ${column}`));
}

/**
 * Sums `measures` in one pass, into a row for each date and a row, whose `businessDate` is null,
 * for each key. With `hasQty`, a key has a row for each unit.
 */
export function sumPostings({ db }, postings, { groupBy, measures, hasQty }) {
  const keyColumn = KEY_COLUMNS[groupBy];
  return db.queryRows(sql`
    SELECT business_date, ${keyColumn} AS key, count(record_id) > 0 AS has_records, ${selectSums(measures)}
      ${hasQty ? sql`, unit, (sum(qty) * 1000)::bigint AS qty_milli` : empty}
    FROM (${postings}) posting
    GROUP BY GROUPING SETS (business_date, (${keyColumn} ${hasQty ? sql`, unit` : empty}))`);
}

/**
 * Sums the postings of `key` (any key when undefined) by record and date, newest first. `totalCents`
 * and `recordCount` cover every record after the cursor.
 */
export function listPostedRecords(
  { db },
  postings,
  { groupBy, key, hasQty, limit, cursor },
) {
  const keyCondition = sql`AND coalesce(${KEY_COLUMNS[groupBy]}::text, ${NO_KEY}) = ${key}`;
  const quantities = sql`
    json_agg(json_build_object('unit', unit, 'qtyMilli', (qty * 1000)::bigint))`;
  return db.queryRows(sql`
    SELECT *, (sum(amount_cents) OVER ())::bigint AS total_cents, count(*) OVER () AS record_count
    FROM (
      SELECT business_date, max(occurred_at) AS occurred_at, record_type, record_id,
        sum(amount_cents)::bigint AS amount_cents, ${hasQty ? quantities : sql`'[]'::json`} AS quantities
      FROM (${postings}) posting
      WHERE record_id IS NOT NULL ${key === undefined ? empty : keyCondition}
      GROUP BY business_date, record_type, record_id
    ) record
    ${cursor ? sql`WHERE (business_date, occurred_at, record_type, record_id) < (${join(cursor)})` : empty}
    ORDER BY business_date DESC, occurred_at DESC, record_type DESC, record_id DESC
    LIMIT ${limit + 1}`);
}
