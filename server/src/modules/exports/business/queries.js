// Reads a sheet's `{ select, orderBy }`, and has the fragments that those share.
import sql, { raw } from 'sql-template-tag';
import { BUILT_IN_NAME } from '../sheets.js';

const UNPREPARED = { prepare: false };

/** Unlike a request, an export may sort a whole table or wait for a migration's lock. */
export async function configureLongReads({ db }) {
  await db.queryRows(sql`
    SELECT set_config('statement_timeout', '5min', true), set_config('lock_timeout', '0', true),
      set_config('cursor_tuple_fraction', '1', true), set_config('max_parallel_workers_per_gather', '0', true)`);
}

/** The join yields one row of nulls, so a sheet without rows has its columns too. */
export async function listFieldNames({ db }, { select }) {
  return Object.keys(
    await db.queryRow(
      sql`SELECT sheet.* FROM (SELECT) one_row LEFT JOIN (${select}) sheet ON false`,
      UNPREPARED,
    ),
  );
}

export async function countRows({ db }, { select }) {
  const { count } = await db.queryRow(
    sql`SELECT count(*) FROM (${select}) sheet`,
    UNPREPARED,
  );
  return count;
}

export async function* readBatches({ db }, { select, orderBy }) {
  const fetchRows = () =>
    db.queryRows(sql`FETCH 500 FROM sheet_rows`, UNPREPARED);
  await db.queryRows(
    sql`DECLARE sheet_rows NO SCROLL CURSOR FOR ${select} ORDER BY ${orderBy}`,
    UNPREPARED,
  );
  for (
    let rows = await fetchRows();
    rows.length > 0;
    rows = await fetchRows()
  ) {
    yield rows;
  }
  await db.queryRows(sql`CLOSE sheet_rows`, UNPREPARED);
}

// The fragments below refer to a sheet's main table as `record`.

export function filterRecords({ businessId, startDate, endDate }) {
  return sql`record.business_id = ${businessId} AND record.business_date BETWEEN ${startDate} AND ${endDate}`;
}

/** Joins the row of `table` whose id is `idExpression`, as `alias`. All three are SQL, never input. */
export function joinById(table, alias, idExpression) {
  return raw(`
    LEFT JOIN ${table} ${alias} ON ${alias}.business_id = record.business_id AND ${alias}.id = ${idExpression}`);
}

export const JOIN_COUNTERPARTY = joinById(
  'counterparties',
  'counterparty',
  'record.counterparty_id',
);
export const JOIN_ACCOUNT = joinById(
  'accounts',
  'account',
  'record.account_id',
);

/** Joins the order that is a ledger row's source, or whose credit note is. */
export const JOIN_SOURCE_ORDER = sql`
  ${joinById('credit_notes', 'credit_note', 'record.source_id')}
  ${joinById('trade_orders', 'trade_order', 'coalesce(credit_note.order_id, record.source_id)')}`;

export const COUNTERPARTY_NAME = sql`
  CASE WHEN counterparty.is_walk_in THEN ${BUILT_IN_NAME} ELSE counterparty.name END`;

export const RECORD_TIME = sql`record.business_date, record.occurred_at`;
export const RECORD_SEQUENCE = sql`${RECORD_TIME}, record.sequence_number`;

/** Provides `member_name`, from the newest membership of the record's author. */
export function joinAuthor({ businessId }) {
  return sql`
    LEFT JOIN (
      SELECT DISTINCT ON (user_id) user_id,
        coalesce(name, CASE permission WHEN 'owner' THEN ${BUILT_IN_NAME} ELSE phone END) AS member_name
      FROM members WHERE business_id = ${businessId} ORDER BY user_id, status <> 'active', created_at DESC
    ) author ON author.user_id = record.created_by`;
}
