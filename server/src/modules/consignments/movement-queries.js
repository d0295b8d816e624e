import sql, { empty } from 'sql-template-tag';

export function listMovements({ db }, { businessId, id }, { limit, cursor }) {
  return db.queryRows(sql`
    SELECT id, kind, lot_id, source_id, qty, package_count, amount_cents, occurred_at, business_date,
      lot.*, line.*, loss.*,
      (SELECT json_build_object('number', number, 'counterparty', (
         SELECT json_build_object('name', name, 'isWalkIn', is_walk_in) FROM counterparties
         WHERE business_id = ${businessId} AND id = counterparty_id))
       FROM trade_orders WHERE business_id = ${businessId} AND id = source_id) AS "order"
    FROM (
      SELECT * FROM consigned_movements WHERE consignment_id = ${id} AND business_id = ${businessId}
        ${cursor ? sql`AND id < ${cursor[0]}` : empty}
      ORDER BY id DESC LIMIT ${limit + 1}
    ) movement
    CROSS JOIN LATERAL (
      SELECT unit,
        (SELECT name FROM products WHERE business_id = ${businessId} AND id = product_id) AS product_name
      FROM consigned_lots WHERE business_id = ${businessId} AND id = movement.lot_id LIMIT 1
    ) lot
    LEFT JOIN LATERAL (
      SELECT unit_price_cents, unit AS price_unit FROM trade_lines
      WHERE order_id = source_id AND business_id = ${businessId} AND line_index = movement.line_index
      LIMIT 1
    ) line ON true
    LEFT JOIN LATERAL (
      SELECT reason AS loss_reason, photo_url FROM loss_records
      WHERE business_id = ${businessId} AND id = source_id LIMIT 1
    ) loss ON true
    ORDER BY id DESC`);
}
