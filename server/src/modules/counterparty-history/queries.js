import sql, { empty, join } from 'sql-template-tag';

export function findCounterparty({ db, businessId }, id) {
  return db.queryRow(
    sql`SELECT id FROM counterparties WHERE business_id = ${businessId} AND id = ${id}`,
  );
}

/**
 * Selects the entries that `clauses` (a condition, and any ORDER BY and LIMIT) pick. An entry's order
 * is its source, its credit note's order, or the order of its payment's newest allocation. A credit
 * note with only crate returns, or only a waiver, has the kind `crate_return` or `waiver`.
 */
export function selectEntriesWithOrders(businessId, clauses) {
  return sql`
    SELECT entry.id, side, coalesce(credit_note.kind, entry.kind) AS kind, source_id, amount_cents,
      occurred_at, business_date, method, trade_order.id AS order_id, number AS order_number
    FROM (
      SELECT id, side, kind, source_id, amount_cents, occurred_at, business_date
      FROM counterparty_entries WHERE business_id = ${businessId} AND ${clauses}
    ) entry
    LEFT JOIN LATERAL (
      SELECT id, method FROM payments
      WHERE business_id = ${businessId} AND id = entry.source_id LIMIT 1
    ) payment ON true
    LEFT JOIN LATERAL (
      SELECT order_id FROM payment_allocations
      WHERE business_id = ${businessId} AND payment_id = payment.id ORDER BY id DESC LIMIT 1
    ) allocation ON true
    LEFT JOIN LATERAL (
      SELECT order_id, (
        SELECT min(kind) FROM credit_note_lines
        WHERE credit_note_id = entry.source_id AND business_id = ${businessId}
        HAVING bool_and(kind = 'crate_return') OR bool_and(kind = 'waiver')
      ) AS kind
      FROM credit_notes WHERE business_id = ${businessId} AND id = entry.source_id LIMIT 1
    ) credit_note ON true
    LEFT JOIN LATERAL (
      SELECT id, number FROM trade_orders WHERE business_id = ${businessId}
        AND id = coalesce(allocation.order_id, credit_note.order_id, entry.source_id) LIMIT 1
    ) trade_order ON true`;
}

export function listEntries(
  { db, businessId },
  counterpartyId,
  { limit, cursor },
) {
  const entries = selectEntriesWithOrders(
    businessId,
    sql`counterparty_id = ${counterpartyId}
      ${cursor ? sql`AND (business_date, id) < (${join(cursor)})` : empty}
      ORDER BY business_date DESC, id DESC LIMIT ${limit + 1}`,
  );
  return db.queryRows(
    sql`${entries} ORDER BY entry.business_date DESC, entry.id DESC`,
  );
}
