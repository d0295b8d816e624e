import sql, { empty, join } from 'sql-template-tag';

export function findCounterparty({ db, businessId }, id) {
  return db.queryRow(
    sql`SELECT id FROM counterparties WHERE business_id = ${businessId} AND id = ${id}`,
  );
}

/** An entry's order is its source, or the order of its source payment's newest allocation. */
export function listEntries(
  { db, businessId },
  counterpartyId,
  { limit, cursor },
) {
  return db.queryRows(sql`
    SELECT entry.*, payment.method, trade_order.id AS order_id, trade_order.number AS order_number
    FROM (
      SELECT id, side, kind, source_id, amount_cents, occurred_at, business_date
      FROM counterparty_entries
      WHERE counterparty_id = ${counterpartyId} AND business_id = ${businessId}
        ${cursor ? sql`AND (business_date, id) < (${join(cursor)})` : empty}
      ORDER BY business_date DESC, id DESC LIMIT ${limit + 1}
    ) entry
    LEFT JOIN payments payment ON payment.business_id = ${businessId} AND payment.id = entry.source_id
    LEFT JOIN LATERAL (
      SELECT order_id FROM payment_allocations
      WHERE business_id = ${businessId} AND payment_id = payment.id ORDER BY id DESC LIMIT 1
    ) allocation ON true
    LEFT JOIN trade_orders trade_order ON trade_order.business_id = ${businessId}
      AND trade_order.id = coalesce(allocation.order_id, entry.source_id)
    ORDER BY entry.business_date DESC, entry.id DESC`);
}
