import sql, { empty } from 'sql-template-tag';

const SELECT_LOTS = sql`
  SELECT lot.id, lot.product_id, product.name AS product_name, product.category, product.unit, lot.qty,
    lot.cost_cents, lot.remaining_qty, lot.remaining_value_cents, lot.origin, lot.received_at,
    lot.business_date, lot.supplier_id, supplier.name AS supplier_name, lot.order_id,
    count_line.stock_count_id, lot.voided_at
  FROM stock_lots lot
  JOIN products product ON product.business_id = lot.business_id AND product.id = lot.product_id
  LEFT JOIN counterparties supplier
    ON supplier.business_id = lot.business_id AND supplier.id = lot.supplier_id
  LEFT JOIN stock_count_lines count_line
    ON count_line.business_id = lot.business_id AND count_line.lot_id = lot.id`;

export function findLotById({ db, businessId }, id) {
  return db.queryRow(
    sql`${SELECT_LOTS} WHERE lot.business_id = ${businessId} AND lot.id = ${id}`,
  );
}

/** Lists a product's open lots, oldest first. `cursor` holds the id of the previous page's last lot. */
export function listProductLots(
  { db, businessId },
  productId,
  { limit, cursor },
) {
  const isAfterCursor = cursor
    ? sql`AND (lot.received_at, lot.sequence_number) > (
        SELECT received_at, sequence_number FROM stock_lots
        WHERE business_id = ${businessId} AND id = ${cursor[0]})`
    : empty;
  return db.queryRows(sql`
    ${SELECT_LOTS}
    WHERE lot.business_id = ${businessId} AND lot.product_id = ${productId} AND lot.is_open
      ${isAfterCursor}
    ORDER BY lot.received_at, lot.sequence_number LIMIT ${limit + 1}`);
}

/** Skips the lots of stock counts, whose cost is a rounded copy of another lot's. */
export function findLatestReceivedLot({ db, businessId }, productId) {
  return db.queryRow(sql`
    ${SELECT_LOTS}
    WHERE lot.business_id = ${businessId} AND lot.product_id = ${productId}
      AND lot.voided_at IS NULL AND count_line.lot_id IS NULL
    ORDER BY lot.received_at DESC, lot.sequence_number DESC LIMIT 1`);
}
