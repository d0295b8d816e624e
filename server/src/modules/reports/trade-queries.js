// The postings of sales and purchases. `scope` is `{ businessId, startDate, endDate }`.
// OFFSET 0 and LIMIT 1 keep each subquery an index lookup, whatever the size of the history.
import { listCompatibleUnits } from '@dawnstall/domain/units';
import sql, { empty } from 'sql-template-tag';
import { buildPeriodCondition } from './posting-queries.js';

const TRADE_COLUMNS = sql`order_id AS record_id, business_date, occurred_at::timestamptz,
  counterparty_id, created_by, product_id, unit, off_inventory, is_consigned`;

const ORDER_COLUMNS = sql`business_id, id AS order_id, business_date, occurred_at, counterparty_id,
  created_by, direction, kind, status`;

function buildOrderCondition(direction) {
  return sql`direction = ${direction} AND kind = 'order' AND status <> 'cancelled'`;
}

function selectOrders(scope, direction) {
  return sql`
    SELECT ${ORDER_COLUMNS} FROM trade_orders
    WHERE ${buildPeriodCondition(scope)} AND ${buildOrderCondition(direction)}`;
}

/** `role` is the business's own. A consignor's settlement is its sale. */
export function selectSettlements(scope, role) {
  return sql`
    SELECT business_id, id AS order_id, business_date, debt.*, commission_cents, fee_cents,
      consignment_id, consignee_business_id
    FROM settlements settlement, LATERAL (
      SELECT occurred_at, counterparty_id, created_by FROM trade_orders
      WHERE business_id = settlement.business_id AND id = settlement.id LIMIT 1
    ) debt
    WHERE ${buildPeriodCondition(scope)} AND role = ${role}`;
}

/** Selects the goods lines of the order of the row `source`. */
function selectLines(condition = sql`true`) {
  return sql`
    SELECT line_index, product_id, unit, qty, off_inventory, consigned_lot_id IS NOT NULL AS is_consigned,
      line_cents - discount_cents AS amount_cents
    FROM trade_lines
    WHERE order_id = source.order_id AND business_id = source.business_id AND ${condition} OFFSET 0`;
}

/** Sums the stock movements of the order of `source` by line. A shortage has no lot and no value. */
function selectMovementTotals(condition) {
  return sql`
    SELECT line_index, sum(value_cents)::bigint AS value_cents,
      sum(qty) FILTER (WHERE lot_id IS NULL) AS shortage_qty, sum(qty) AS moved_qty
    FROM stock_movements
    WHERE source_id = source.order_id AND business_id = source.business_id AND ${condition}
    GROUP BY line_index`;
}

function prorateByShortage(amountCents, movements) {
  return sql`coalesce(round(${amountCents} * ${movements}.shortage_qty / nullif(${movements}.moved_qty, 0))::bigint, 0)`;
}

/** Of the row `note`: a waiver on a settlement, unless it reduces the consignor's sale. */
export const IS_CONSIGNOR_WAIVER = sql`coalesce((
  SELECT role = 'consignee' OR note.direction = 'purchase' FROM settlements
  WHERE business_id = note.business_id AND id = note.order_id
), false)`;

/** Sums the credits of each order line on each date. A waiver has no line, and crates are left out. */
function selectCredits(scope, direction) {
  return sql`
    SELECT source.*, trade_order.*, line_index, product_id, unit, off_inventory, is_consigned,
      CASE WHEN line_id IS NULL THEN 'waiver' ELSE 'credit' END AS record_type
    FROM (
      SELECT business_id, order_id, line_id, business_date, max(occurred_at) AS occurred_at,
        sum(amount_cents)::bigint AS amount_cents, coalesce(sum(qty), 0) AS qty,
        coalesce(sum(amount_cents) FILTER (WHERE kind = 'return_to_stock'), 0) AS restocked_cents
      FROM credit_notes note, LATERAL (
        SELECT kind, line_id, qty, amount_cents FROM credit_note_lines
        WHERE credit_note_id = note.id AND business_id = note.business_id AND kind <> 'crate_return'
        OFFSET 0
      ) credit
      WHERE ${buildPeriodCondition(scope)} AND direction = ${direction} AND NOT ${IS_CONSIGNOR_WAIVER}
      GROUP BY business_id, order_id, line_id, business_date
    ) source
    CROSS JOIN LATERAL (
      SELECT counterparty_id, created_by FROM trade_orders
      WHERE business_id = source.business_id AND id = source.order_id LIMIT 1
    ) trade_order
    LEFT JOIN LATERAL (${selectLines(sql`id = source.line_id`)}) line ON true`;
}

/** A line's amount, its cost and its oversold share are three postings, which is faster than a join. */
function selectSaleLinePostings(scope) {
  const sales = selectOrders(scope, 'sale');
  return sql`
    SELECT 'order' AS record_type, ${TRADE_COLUMNS}, qty::numeric, amount_cents,
      0::bigint AS cost_cents, 0::bigint AS oversold_cents
    FROM (${sales}) source, LATERAL (${selectLines()}) line
    UNION ALL
    SELECT 'order', ${TRADE_COLUMNS}, NULL, 0::bigint, -value_cents, 0::bigint
    FROM (${sales}) source, LATERAL (
      SELECT product_id, NULL::trade_unit AS unit, false AS off_inventory, false AS is_consigned, value_cents
      FROM stock_movements
      WHERE source_id = source.order_id AND business_id = source.business_id AND kind <> 'sale_return'
      OFFSET 0
    ) drawn
    UNION ALL
    SELECT 'order', ${TRADE_COLUMNS}, NULL, 0::bigint, 0::bigint,
      ${prorateByShortage(sql`amount_cents`, sql`drawn`)}
    FROM (SELECT source_id, line_index FROM stock_shortages WHERE ${buildPeriodCondition(scope)}) shortage,
      LATERAL (
        SELECT ${ORDER_COLUMNS} FROM trade_orders
        WHERE business_id = ${scope.businessId} AND id = shortage.source_id LIMIT 1
      ) source,
      LATERAL (${selectLines(sql`line_index = shortage.line_index`)}) line,
      LATERAL (${selectMovementTotals(sql`line_index = shortage.line_index AND kind <> 'sale_return'`)}) drawn
    WHERE ${buildOrderCondition('sale')}`;
}

/** A consignment's first settlement draws all of its stock, so it shows whether the goods have a cost. */
function selectSettlementPostings(scope) {
  return sql`
    SELECT 'settlement', ${TRADE_COLUMNS}, qty::numeric, net_sales_cents, coalesce(-value_cents, 0),
      ${prorateByShortage(sql`net_sales_cents`, sql`drawn`)}
    FROM (${selectSettlements(scope, 'consignor')}) source
    CROSS JOIN LATERAL (
      SELECT line_index, product_id, unit, qty, net_sales_cents FROM settlement_lines
      WHERE settlement_id = source.order_id AND business_id = source.business_id OFFSET 0
    ) line
    LEFT JOIN LATERAL (${selectMovementTotals(sql`line_index = line.line_index`)}) drawn ON true
    CROSS JOIN LATERAL (
      SELECT count(*) = 0 AS off_inventory, false AS is_consigned FROM stock_movements
      WHERE business_id = source.business_id AND line_index = line.line_index AND source_id = (
        SELECT id FROM settlements WHERE (consignment_id, consignee_business_id, business_id, settlement_index)
          = (source.consignment_id, source.consignee_business_id, source.business_id, 0))
    ) flag
    WHERE qty <> 0 OR net_sales_cents <> 0 OR value_cents <> 0`;
}

/** A return to stock takes back the cost, or the shortage, that its movements undid. */
function selectSaleCreditPostings(scope) {
  const isOfLine = sql`line_index = source.line_index`;
  return sql`
    SELECT record_type, ${TRADE_COLUMNS}, -qty, -amount_cents, coalesce(-returned.value_cents, 0),
      -${prorateByShortage(sql`restocked_cents`, sql`returned`)}
        - ${prorateByShortage(sql`(amount_cents - restocked_cents)`, sql`drawn`)}
    FROM (${selectCredits(scope, 'sale')}) source
    LEFT JOIN LATERAL (${selectMovementTotals(sql`${isOfLine} AND kind <> 'sale_return'`)}) drawn ON true
    LEFT JOIN LATERAL (
      ${selectMovementTotals(sql`${isOfLine} AND kind = 'sale_return' AND business_date = source.business_date`)}
    ) returned ON true`;
}

export function selectSalePostings(scope) {
  return sql`
    SELECT *, off_inventory_cents + oversold_cents AS unknown_cost_cents FROM (
      SELECT *, CASE WHEN record_type IN ('credit', 'waiver') THEN -amount_cents ELSE 0 END AS credit_cents,
        CASE WHEN is_consigned THEN amount_cents ELSE 0 END AS consigned_cents,
        CASE WHEN off_inventory AND NOT is_consigned THEN amount_cents ELSE 0 END AS off_inventory_cents
      FROM (
        ${selectSaleLinePostings(scope)} UNION ALL ${selectSaleCreditPostings(scope)}
        UNION ALL ${selectSettlementPostings(scope)}
      ) posting
    ) posting`;
}

export function selectMarginPostings(scope) {
  return sql`
    SELECT record_type, record_id, business_date, occurred_at, counterparty_id, created_by, product_id,
      unit, qty, amount_cents - consigned_cents - unknown_cost_cents - cost_cents AS amount_cents
    FROM (${selectSalePostings(scope)}) posting`;
}

function selectPurchaseLinePostings(scope, lineCondition) {
  return sql`
    SELECT 'order' AS record_type, ${TRADE_COLUMNS}, qty::numeric, amount_cents, 0::bigint AS credit_cents
    FROM (${selectOrders(scope, 'purchase')}) source, LATERAL (${selectLines(lineCondition)}) line`;
}

export function selectPurchasePostings(scope) {
  return sql`
    ${selectPurchaseLinePostings(scope)}
    UNION ALL
    SELECT record_type, ${TRADE_COLUMNS}, -qty, -amount_cents, amount_cents
    FROM (${selectCredits(scope, 'purchase')}) credit`;
}

/** Selects the purchase lines of `productId`; with `unit`, only those that convert to it. */
export function selectPricePostings({ productId, unit, ...scope }) {
  return selectPurchaseLinePostings(
    scope,
    sql`product_id::text = ${productId} ${unit ? sql`AND unit::text = ANY(${listCompatibleUnits(unit)})` : empty}`,
  );
}

export function sumPricePostings({ db }, scope) {
  return db.queryRows(sql`
    SELECT business_date, counterparty_id AS key, unit, sum(amount_cents)::bigint AS amount_cents,
      (sum(qty) * 1000)::bigint AS qty_milli
    FROM (${selectPricePostings(scope)}) posting
    GROUP BY business_date, counterparty_id, unit ORDER BY business_date DESC, unit`);
}
