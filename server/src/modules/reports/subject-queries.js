// A subject holds the fields from which the app names a row or a record.
import sql from 'sql-template-tag';
import { selectIds } from '../../db/queries.js';
import { selectMember } from '../day-closes/queries.js';

const selectFrom = (table, fields, id = sql`listed.id`) =>
  sql`(SELECT ${fields} FROM ${table} WHERE business_id = listed.business_id AND id = ${id})`;

const selectProduct = id =>
  selectFrom(
    sql`products`,
    sql`jsonb_build_object('name', name, 'category', category, 'unit', unit)`,
    id,
  );

const selectCounterparty = id =>
  selectFrom(
    sql`counterparties`,
    sql`jsonb_build_object('name', name, 'isWalkIn', is_walk_in)`,
    id,
  );

const ORDER = selectFrom(
  sql`trade_orders`,
  sql`${selectCounterparty(sql`counterparty_id`)} || jsonb_build_object('number', number)`,
);

const FINANCE_ENTRY = selectFrom(
  sql`finance_entries`,
  sql`jsonb_build_object('category', category, 'stage', stage, 'note', note)`,
);

/** By dimension or record type. */
const SUBJECTS = {
  product: selectProduct(),
  customer: selectCounterparty(),
  supplier: selectCounterparty(),
  member: selectMember(sql`listed.business_id`, sql`listed.id`),
  order: ORDER,
  credit: ORDER,
  waiver: ORDER,
  settlement: ORDER,
  opening_waiver: selectCounterparty(),
  income: FINANCE_ENTRY,
  expense: FINANCE_ENTRY,
  loss: selectFrom(
    sql`loss_records`,
    sql`${selectProduct(sql`product_id`)} || jsonb_build_object('reason', reason, 'stage', stage)`,
  ),
  lot: selectFrom(sql`stock_lots`, selectProduct(sql`product_id`)),
};

/** Returns a map by id, which is empty for a `type` without subjects. */
export async function getSubjectsById({ db, businessId }, type, ids) {
  const rows = SUBJECTS[type]
    ? await db.queryRows(sql`
        SELECT id, ${SUBJECTS[type]} AS subject
        FROM (SELECT ${businessId}::uuid AS business_id, ${selectIds(ids)} AS id) listed`)
    : [];
  return new Map(rows.map(row => [row.id, row.subject]));
}
