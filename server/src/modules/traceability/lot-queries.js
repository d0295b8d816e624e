// Each query reads only the movements and sales of one lot, through their indexes.
import sql, { empty } from 'sql-template-tag';

const MAX_LISTED_ORDERS = 50;

const SALE_TOTALS = sql`count(DISTINCT counterparty_id) FILTER (WHERE qty > 0) AS buyer_count,
  round(coalesce(sum(qty), 0), 3) AS sold_qty`;

// When `sale` is a consignor's first settlement, its draws are those of the supplementary ones too.
const CONSIGNMENT_SETTLEMENT_IDS = sql`ARRAY(
  SELECT id FROM settlements WHERE (consignment_id, consignee_business_id, business_id) = (
    SELECT consignment_id, consignee_business_id, business_id FROM settlements
    WHERE business_id = sale.business_id AND id = sale.id))`;

export function findTraceableLot({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT * FROM traceable_lots WHERE business_id = ${businessId} AND id = ${id}`);
}

/**
 * Defines `lot`, the lot with those that it replaced, and `lot_sale`, its share of each uncancelled
 * sale line. A line's revenue is split by quantity, rounded cumulatively so that no cent is lost.
 */
function defineOwnedSales(businessId, { receiptId, receiptLineIndex }) {
  const isDrawnLine = sql`business_id = ${businessId} AND line_index = drawn_line.line_index`;
  return sql`
    lot AS MATERIALIZED (
      SELECT id FROM traceable_lots
      WHERE receipt_id = ${receiptId} AND business_id = ${businessId}
        AND receipt_line_index = ${receiptLineIndex}
    ), drawn_line AS (
      SELECT DISTINCT order_id, line_index FROM lot, LATERAL (
        SELECT * FROM lot_draws WHERE lot_id = lot.id AND business_id = ${businessId} OFFSET 0
      ) draw
    ), lot_sale AS (
      SELECT sale.id AS order_id, sale.counterparty_id, draw.cost_cents,
        round(draw.lot_qty * coalesce(
          (line.qty - credit.returned_qty) / nullif(line.qty - credit.restocked_qty, 0), 1), 3) AS qty,
        round(credit.net_cents * (draw.preceding_qty + draw.lot_qty) / draw.line_qty)
          - round(credit.net_cents * draw.preceding_qty / draw.line_qty) AS revenue_cents
      FROM drawn_line, LATERAL (
        SELECT * FROM trade_orders
        WHERE business_id = ${businessId} AND id = drawn_line.order_id LIMIT 1
      ) sale, LATERAL (
        SELECT id, qty, line_cents - discount_cents AS net_cents FROM trade_lines
        WHERE order_id = sale.id AND ${isDrawnLine}
        UNION ALL
        SELECT NULL, sum(qty), sum(net_sales_cents) FROM settlement_lines
        WHERE settlement_id = ANY (${CONSIGNMENT_SETTLEMENT_IDS}) AND ${isDrawnLine}
        LIMIT 1
      ) line, LATERAL (
        SELECT line.net_cents - coalesce(sum(amount_cents), 0) AS net_cents,
          coalesce(sum(qty), 0) AS returned_qty,
          coalesce(sum(qty) FILTER (WHERE kind = 'return_to_stock'), 0) AS restocked_qty
        FROM credit_notes note, LATERAL (
          SELECT * FROM credit_note_lines
          WHERE credit_note_id = note.id AND business_id = ${businessId} AND line_id = line.id OFFSET 0
        ) note_line
        WHERE note.order_id = sale.id AND note.business_id = ${businessId}
      ) credit, LATERAL (
        SELECT nullif(sum(qty), 0) AS line_qty,
          sum(qty) FILTER (WHERE lot_id IN (TABLE lot)) AS lot_qty,
          sum(cost_cents) FILTER (WHERE lot_id IN (TABLE lot)) AS cost_cents,
          coalesce(sum(qty) FILTER (WHERE lot_id < ALL (TABLE lot)), 0) AS preceding_qty
        FROM (
          SELECT lot_id, -qty AS qty, -value_cents AS cost_cents FROM stock_movements
          WHERE source_id = sale.id AND ${isDrawnLine}
        ) movement
      ) draw
      WHERE sale.cancelled_at IS NULL AND draw.lot_qty > 0
    )`;
}

/** Defines `lot_sale` for a consigned lot, whose lines draw from no other lot. */
function defineConsignedSales(businessId, { id, receiptId }) {
  return sql`
    lot_sale AS (
      SELECT source_id AS order_id, sum(qty) AS qty,
        (SELECT counterparty_id FROM trade_orders WHERE business_id = ${businessId} AND id = source_id)
      FROM consigned_movements
      WHERE consignment_id = ${receiptId} AND business_id = ${businessId} AND lot_id = ${id}
        AND kind NOT IN ('loss', 'loss_void')
      GROUP BY source_id
    )`;
}

export function sumConsignedSales({ db, businessId }, lot) {
  return db.queryRow(sql`
    WITH ${defineConsignedSales(businessId, lot)} SELECT ${SALE_TOTALS} FROM lot_sale`);
}

/** Lists every lot of the consignment, because its commission is rounded once. */
export function listCommissionLots({ db, businessId }, consignmentId) {
  return db.queryRows(sql`
    SELECT *, (
      SELECT commission FROM consignments WHERE business_id = ${businessId} AND id = ${consignmentId})
    FROM consigned_lots WHERE consignment_id = ${consignmentId} AND business_id = ${businessId}
    ORDER BY line_index`);
}

/** `costCents` includes the cost adjustments of a corrected purchase or a supplier's credit. */
export function sumOwnedLotResults({ db, businessId }, lot) {
  return db.queryRow(sql`
    WITH ${defineOwnedSales(businessId, lot)}
    SELECT buyer_count, sold_qty, lost_qty, revenue_cents, loss_cents,
      (drawn_cents - adjustment_cents)::bigint AS cost_cents
    FROM (
      SELECT ${SALE_TOTALS},
        coalesce(sum(revenue_cents), 0)::bigint AS revenue_cents,
        coalesce(sum(cost_cents), 0) AS drawn_cents
      FROM lot_sale
    ) sales, (
      SELECT round(coalesce(-sum(qty), 0), 3) AS lost_qty,
        coalesce(-sum(value_cents), 0)::bigint AS loss_cents
      FROM lot, LATERAL (
        SELECT qty, value_cents FROM stock_movements
        WHERE lot_id = lot.id AND business_id = ${businessId} AND kind IN ('loss', 'loss_void') OFFSET 0
      ) movement
    ) losses, (
      SELECT coalesce(sum(amount_cents), 0) AS adjustment_cents FROM lot, LATERAL (
        SELECT amount_cents FROM stock_cost_adjustments
        WHERE lot_id = lot.id AND business_id = ${businessId} OFFSET 0
      ) adjustment
    ) adjustments`);
}

/** Lists the lot's buyers, largest quantity first. `cursor` is `[qtyMilli, counterpartyId]`. */
export function listLotBuyers({ db, businessId }, lot, { limit, cursor }) {
  const defineSales = lot.isConsigned ? defineConsignedSales : defineOwnedSales;
  return db.queryRows(sql`
    WITH ${defineSales(businessId, lot)}, lot_order AS (
      SELECT * FROM (
        SELECT order_id, sum(qty) AS qty FROM lot_sale WHERE qty > 0 GROUP BY order_id
      ) total, LATERAL (
        SELECT number, counterparty_id, occurred_at, sequence_number, business_date
        FROM trade_orders WHERE business_id = ${businessId} AND id = order_id LIMIT 1
      ) sale
    ), buyer AS (
      SELECT counterparty_id AS id, sum(qty) AS qty, count(*) AS order_count,
        to_json((array_agg(
          json_build_object('id', order_id, 'number', number, 'businessDate', business_date,
            'qty', qty::text)
          ORDER BY occurred_at DESC, sequence_number DESC
        ))[:${MAX_LISTED_ORDERS}]) AS orders
      FROM lot_order GROUP BY counterparty_id
      ${cursor ? sql`HAVING (sum(qty) * 1000, counterparty_id) < (${cursor[0]}, ${cursor[1]})` : empty}
      ORDER BY qty DESC, id DESC LIMIT ${limit + 1}
    )
    SELECT buyer.*, name, phone, is_walk_in FROM buyer, LATERAL (
      SELECT name, phone, is_walk_in FROM counterparties
      WHERE business_id = ${businessId} AND id = buyer.id LIMIT 1
    ) counterparty
    ORDER BY qty DESC, id DESC`);
}
