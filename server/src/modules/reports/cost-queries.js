// The postings of losses and expenses. `scope` is `{ businessId, startDate, endDate }`.
import { SETTLEMENT_CATEGORY } from '@dawnstall/domain/reports';
import sql from 'sql-template-tag';
import { buildPeriodCondition } from './posting-queries.js';
import { selectSettlements } from './trade-queries.js';

const LOT_SUPPLIER = sql`(
  SELECT supplier_id FROM stock_lots WHERE business_id = source.business_id AND id = movement.lot_id)`;

const MOVEMENTS = sql`LATERAL (
  SELECT product_id, lot_id, kind, qty, value_cents FROM stock_movements
  WHERE source_id = source.id AND business_id = source.business_id OFFSET 0
) movement`;

/** Selects each lot's share of each loss, then the cost of the goods sold, which has no record. */
export function selectLossPostings(scope) {
  return sql`
    SELECT 'loss' AS record_type, id AS record_id, business_date, occurred_at, stage, reason,
      source.product_id, ${LOT_SUPPLIER} AS counterparty_id, -movement.qty AS qty,
      (SELECT unit::text FROM products WHERE business_id = source.business_id AND id = source.product_id)
        AS unit,
      -movement.value_cents AS amount_cents, 0::bigint AS sold_cost_cents
    FROM loss_records source, ${MOVEMENTS}
    WHERE ${buildPeriodCondition(scope)} AND voided_at IS NULL AND kind = 'loss'
    UNION ALL
    SELECT NULL, NULL, business_date, occurred_at, NULL, NULL, product_id, ${LOT_SUPPLIER}, NULL, NULL,
      0::bigint, -value_cents
    FROM trade_orders source, ${MOVEMENTS}
    WHERE ${buildPeriodCondition(scope)} AND (direction = 'sale' OR source.kind = 'settlement')`;
}

export function selectExpensePostings(scope) {
  return sql`
    SELECT kind AS record_type, id AS record_id, business_date, occurred_at, category, stage, amount_cents
    FROM finance_entries WHERE ${buildPeriodCondition(scope)} AND kind = 'expense' AND voided_at IS NULL
    UNION ALL
    SELECT 'settlement', order_id, business_date, occurred_at, ${SETTLEMENT_CATEGORY}, 'sale',
      commission_cents + fee_cents
    FROM (${selectSettlements(scope, 'consignor')}) settlement WHERE commission_cents + fee_cents <> 0`;
}
