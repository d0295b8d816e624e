import sql from 'sql-template-tag';

const LEADING_LINE_COUNT = 2;

const HEADER_COLUMNS = sql`
  id, kind, number, reference, direction, status, counterparty_id, subtotal_cents, discount_cents,
  total_cents, paid_cents, prev_hash, hash, occurred_at, business_date, confirmed_at, cancelled_at,
  created_by, created_at, deposit_cents, credited_cents, replaces_order_id, replaced_by_order_id,
  (SELECT json_build_object('name', name, 'isWalkIn', is_walk_in) FROM counterparties
   WHERE business_id = trade_order.business_id AND id = counterparty_id) AS counterparty`;

const FROM_LINES = sql`
  FROM trade_lines WHERE business_id = trade_order.business_id AND order_id = trade_order.id`;

export const LINE_SUMMARY_COLUMNS = sql`
  (SELECT count(*) ${FROM_LINES}) AS line_count,
  to_json(ARRAY(
    SELECT json_build_object('productName', product_name, 'qty', qty::text, 'unit', unit)
    ${FROM_LINES} ORDER BY line_index LIMIT ${LEADING_LINE_COUNT}
  )) AS leading_lines`;

/** Lists the counter of each business date that `instant` can have, in any time zone. */
export function listOrderCounters({ db, businessId }, direction, instant) {
  return db.queryTableRows(
    'order_counters',
    sql`
    SELECT business_date, order_count FROM order_counters, CAST(${instant.slice(0, 10)} AS date) AS utc_date
    WHERE business_id = ${businessId} AND direction = ${direction}
      AND business_date BETWEEN utc_date - 2 AND utc_date + 2`,
  );
}

export function upsertOrderCounter(
  { db, businessId },
  { direction, businessDate, orderCount },
) {
  db.enqueueTableWrite(
    'order_counters',
    sql`
    INSERT INTO order_counters (business_id, direction, business_date, order_count)
    VALUES (${businessId}, ${direction}, ${businessDate}, ${orderCount})
    ON CONFLICT (business_id, direction, business_date) DO UPDATE
    SET order_count = excluded.order_count`,
  );
}

export function insertOrder({ db, businessId }, order) {
  const lines = order.lines.map((line, lineIndex) => ({ ...line, lineIndex }));
  db.enqueueTableWrite(
    'trade_orders',
    sql`
    INSERT INTO trade_orders (business_id, id, kind, number, reference, counterparty_id, direction,
      status, subtotal_cents, discount_cents, total_cents, paid_cents, prev_hash, hash,
      occurred_at, business_date, created_by, created_at, deposit_cents, replaces_order_id)
    VALUES (${businessId}, ${order.id}, ${order.kind}, ${order.number}, ${order.reference},
      ${order.counterpartyId}, ${order.direction}, ${order.status}, ${order.subtotalCents},
      ${order.discountCents}, ${order.totalCents}, ${order.paidCents}, ${order.prevHash},
      ${order.hash}, ${order.occurredAt}, ${order.businessDate}, ${order.createdBy},
      ${order.createdAt}, ${order.depositCents}, ${order.replacesOrderId})`,
  );
  db.enqueueTableWrite(
    'trade_lines',
    sql`
    INSERT INTO trade_lines (business_id, order_id, business_date, line_index, id, product_id,
      consigned_lot_id, product_name, origin, off_inventory, qty, unit, unit_price_cents, line_cents,
      discount_cents, package_count, gross_weights, tare)
    SELECT ${businessId}, ${order.id}, ${order.businessDate}, line.*
    FROM json_to_recordset(${JSON.stringify(lines)}) AS line ("lineIndex" integer, id uuid,
      "productId" uuid, "consignedLotId" uuid, "productName" text, origin text,
      "offInventory" boolean, qty numeric, unit text, "unitPriceCents" bigint, "lineCents" bigint,
      "discountCents" bigint, "packageCount" integer, "grossWeights" text[], tare numeric)`,
  );
}

/** Stores the fields that change after issue. */
export function updateOrderState({ db, businessId }, order) {
  db.enqueueWrite(sql`
    UPDATE trade_orders
    SET status = ${order.status}, paid_cents = ${order.paidCents},
      credited_cents = ${order.creditedCents}, replaced_by_order_id = ${order.replacedByOrderId},
      confirmed_at = ${order.confirmedAt}, cancelled_at = ${order.cancelledAt},
      prev_hash = ${order.prevHash}, hash = ${order.hash}
    WHERE business_id = ${businessId} AND id = ${order.id}`);
}

export function findOrderById({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT ${HEADER_COLUMNS} FROM trade_orders trade_order
    WHERE business_id = ${businessId} AND id = ${id}`);
}

export function listOrderLines({ db, businessId }, orderId) {
  return db.queryRows(sql`
    SELECT id, product_id, consigned_lot_id,
      product_name, origin, off_inventory, qty, unit, unit_price_cents,
      line_cents, discount_cents, package_count, gross_weights, tare
    FROM trade_lines WHERE business_id = ${businessId} AND order_id = ${orderId}
    ORDER BY line_index`);
}

/** Reads each order by key: a generic plan for `id = ANY` may scan all the business's orders. */
export function listOrderSummaries({ db, businessId }, ids) {
  return db.queryRows(sql`
    SELECT ${HEADER_COLUMNS}, ${LINE_SUMMARY_COLUMNS},
      (SELECT json_build_object('status', status) FROM active_order_links
       WHERE order_id = trade_order.id AND (seller_business_id = ${businessId}
         OR recipient_business_id = ${businessId} AND status = 'confirmed')) AS link
    FROM unnest(${ids}::uuid[]) WITH ORDINALITY AS page (listed_id, list_index), LATERAL (
      SELECT * FROM trade_orders WHERE business_id = ${businessId} AND id = listed_id LIMIT 1
    ) trade_order
    ORDER BY list_index`);
}
