// Each statement here selects record_type, record_id, business_date, occurred_at, line and amount_cents.
import { PROFIT_SECTIONS } from '@dawnstall/domain/reports';
import sql, { empty, join } from 'sql-template-tag';
import { buildPeriodCondition, selectSums } from './posting-queries.js';
import {
  IS_CONSIGNOR_WAIVER,
  selectPurchasePostings,
  selectSalePostings,
  selectSettlements,
} from './trade-queries.js';

const RECORD_COLUMNS = sql`record_type, record_id, business_date, occurred_at`;
const SALE_LINES = [
  ...PROFIT_SECTIONS.netSales,
  ...PROFIT_SECTIONS.excluded,
  'cost_of_goods',
];
const SALE_MEASURES = [
  'amountCents',
  'consignedCents',
  'offInventoryCents',
  'oversoldCents',
  'costCents',
];

/** `omitsRecords` sums each date's sales before they are split into lines, which is faster. */
function selectSaleLines({ omitsRecords, ...scope }) {
  const groupColumns = omitsRecords
    ? sql`business_date, record_type`
    : RECORD_COLUMNS;
  const omittedColumns = sql`NULL::uuid AS record_id, NULL::timestamptz AS occurred_at,`;
  return sql`
    SELECT ${RECORD_COLUMNS}, part.* FROM (
      SELECT ${groupColumns}, ${omitsRecords ? omittedColumns : empty} ${selectSums(SALE_MEASURES)}
      FROM (${selectSalePostings(scope)}) posting GROUP BY ${groupColumns}
    ) sale, LATERAL (VALUES
      (CASE record_type WHEN 'credit' THEN 'sale_credits' WHEN 'waiver' THEN 'waivers' ELSE 'sales' END,
        amount_cents),
      ('consigned_sales', -consigned_cents),
      ('off_inventory_sales', -off_inventory_cents),
      ('oversold_sales', -oversold_cents),
      ('cost_of_goods', -cost_cents)
    ) part`;
}

/** A stocked line and its credits reach profit through the stock's value instead. */
function selectPurchaseLines(scope) {
  return sql`
    SELECT ${RECORD_COLUMNS},
      CASE record_type WHEN 'waiver' THEN 'supplier_waivers' ELSE 'off_inventory_purchases' END, -amount_cents
    FROM (${selectPurchasePostings(scope)}) purchase WHERE record_type = 'waiver' OR off_inventory`;
}

function selectSettlementLines(scope) {
  return sql`
    SELECT 'settlement', order_id, business_date, occurred_at, 'commission', commission_cents
    FROM (${selectSettlements(scope, 'consignee')}) settlement
    UNION ALL
    SELECT 'settlement', order_id, business_date, occurred_at, 'consignment_charges',
      -commission_cents - fee_cents
    FROM (${selectSettlements(scope, 'consignor')}) settlement
    UNION ALL
    SELECT 'waiver', order_id, business_date, occurred_at, 'supplier_waivers',
      CASE direction WHEN 'purchase' THEN total_cents ELSE -total_cents END
    FROM credit_notes note
    WHERE direction IN ('sale', 'purchase') AND ${buildPeriodCondition(scope)} AND ${IS_CONSIGNOR_WAIVER}`;
}

function selectStockLines(scope) {
  const isInPeriod = buildPeriodCondition(scope);
  return sql`
    SELECT 'loss', id, business_date, occurred_at, 'losses', -value_cents
    FROM loss_records WHERE ${isInPeriod} AND voided_at IS NULL
    UNION ALL
    SELECT 'stock_count', id, business_date, occurred_at, 'count_gains', difference_cents
    FROM stock_counts stock_count, LATERAL (
      SELECT difference_cents FROM stock_count_lines line
      WHERE stock_count_id = stock_count.id AND business_id = stock_count.business_id AND (
        SELECT voided_at IS NULL FROM stock_lots WHERE business_id = line.business_id AND id = line.lot_id)
      OFFSET 0
    ) gain
    WHERE ${isInPeriod}
    UNION ALL
    SELECT 'lot', lot_id, business_date,
      (SELECT received_at FROM stock_lots WHERE business_id = adjustment.business_id AND id = lot_id),
      'cost_adjustments', amount_cents
    FROM stock_cost_adjustments adjustment WHERE ${isInPeriod}`;
}

function selectMoneyLines(scope) {
  const isInPeriod = buildPeriodCondition(scope);
  return sql`
    SELECT kind, id, business_date, occurred_at,
      CASE kind WHEN 'income' THEN 'other_income' ELSE 'expenses' END,
      CASE kind WHEN 'income' THEN amount_cents ELSE -amount_cents END
    FROM finance_entries WHERE ${isInPeriod} AND kind IN ('income', 'expense') AND voided_at IS NULL
    UNION ALL
    SELECT 'day_close', source_id, business_date, occurred_at, 'cash_differences', amount_cents
    FROM account_entries WHERE ${isInPeriod} AND kind IN ('cash_difference', 'cash_offset')
    UNION ALL
    SELECT 'opening_waiver', counterparty_id, business_date, occurred_at,
      CASE side WHEN 'receivable' THEN 'opening_waivers' ELSE 'supplier_waivers' END,
      CASE side WHEN 'receivable' THEN amount_cents ELSE -amount_cents END
    FROM counterparty_entries WHERE ${isInPeriod} AND kind = 'waiver'`;
}

/** An amount is positive when it adds to profit. With the line `key`, others may be left out. */
export function selectProfitPostings({ key, ...scope }) {
  const needsSales = key === undefined || SALE_LINES.includes(key);
  const statements = [
    ...(needsSales ? [selectSaleLines] : []),
    selectPurchaseLines,
    selectSettlementLines,
    selectStockLines,
    selectMoneyLines,
  ].map(selectLines => selectLines(scope));
  return sql`
    SELECT * FROM (${join(statements, ' UNION ALL ')}) posting (${RECORD_COLUMNS}, line, amount_cents)
    WHERE amount_cents <> 0`;
}

export function sumProfitPostings({ db }, scope) {
  return db.queryRows(sql`
    SELECT business_date, line, sum(amount_cents)::bigint AS amount_cents
    FROM (${selectProfitPostings({ ...scope, omitsRecords: true })}) posting
    GROUP BY business_date, line`);
}
