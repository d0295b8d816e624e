import sql from 'sql-template-tag';

// The lines that supplied `node`: the receipts of a sale's lots, or the sale behind a linked purchase.
const SELECT_UPSTREAM_NODES = sql`
  SELECT lot.business_id, lot.receipt_id, lot.receipt_line_index, lot.origin
  FROM lot_draws draw, LATERAL (
    SELECT * FROM traceable_lots WHERE business_id = draw.business_id AND id = draw.lot_id LIMIT 1
  ) lot
  WHERE draw.order_id = node.record_id AND draw.business_id = node.business_id
    AND draw.line_index = node.line_index
  UNION ALL
  SELECT seller_business_id, order_id, node.line_index, (
    SELECT origin FROM trade_lines
    WHERE order_id = link.order_id AND business_id = seller_business_id
      AND line_index = node.line_index)
  FROM order_links link
  WHERE order_id = node.record_id AND recipient_business_id = node.business_id
    AND status = 'confirmed'`;

/**
 * Walks upstream from `startNodes`, and lists each line that has a shipment or ends a path. UNION
 * terminates the cycle that arises when goods are bought back to cover their own oversold sale.
 */
function listUpstreamSources(db, startNodes) {
  return db.queryRows(sql`
    WITH RECURSIVE node (start_index, business_id, record_id, line_index, origin) AS (
      ${startNodes}
      UNION
      SELECT start_index, upstream.* FROM node, LATERAL (${SELECT_UPSTREAM_NODES}) upstream
    )
    SELECT start_index, node.business_id, origin, appointment_id, plate, cert_url, origin_url
    FROM node
    LEFT JOIN LATERAL (
      SELECT * FROM shipments WHERE id = node.record_id AND business_id = node.business_id LIMIT 1
    ) shipment ON true
    WHERE shipment.id IS NOT NULL OR NOT EXISTS (${SELECT_UPSTREAM_NODES})
    ORDER BY start_index, shipment.created_at, origin, record_id`);
}

/** `startIndex` is the index of the order's line. */
export function listOrderSources({ db, businessId }, orderId) {
  return listUpstreamSources(
    db,
    sql`
      SELECT line_index, business_id, order_id, line_index, origin FROM trade_lines
      WHERE order_id = ${orderId} AND business_id = ${businessId}`,
  );
}

export function listLotSources({ db, businessId }, lotId) {
  return listUpstreamSources(
    db,
    sql`
      SELECT 0, business_id, receipt_id, receipt_line_index, origin FROM traceable_lots
      WHERE business_id = ${businessId} AND id = ${lotId}`,
  );
}

/** Lists the business's own lots that a sale drew from, or that a purchase received. */
export function listOrderLots({ db, businessId }, orderId) {
  return db.queryRows(sql`
    SELECT id, business_date, consignment_id, (
      SELECT name FROM products WHERE business_id = ${businessId} AND id = product_id
    ) AS product_name, (
      SELECT name FROM counterparties WHERE business_id = ${businessId} AND id = (
        SELECT consignor_id FROM consignments WHERE business_id = ${businessId} AND id = consignment_id)
    ) AS consignor_name
    FROM (
      SELECT lot_id, min(line_index) AS line_index FROM lot_draws
      WHERE order_id = ${orderId} AND business_id = ${businessId} GROUP BY lot_id
      UNION ALL
      SELECT lot_id, line_index FROM stock_movements
      WHERE source_id = ${orderId} AND business_id = ${businessId} AND kind = 'receipt'
    ) line, LATERAL (
      SELECT id, product_id, business_date, NULL::uuid AS consignment_id FROM stock_lots
      WHERE business_id = ${businessId} AND id = lot_id
      UNION ALL
      SELECT id, product_id, (
        SELECT business_date FROM consignments WHERE business_id = ${businessId} AND id = consignment_id
      ), consignment_id
      FROM consigned_lots WHERE business_id = ${businessId} AND id = lot_id
      LIMIT 1
    ) lot
    ORDER BY line_index, business_date, id`);
}
