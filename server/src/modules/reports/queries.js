import sql from 'sql-template-tag';

/** Returns one row for each date from `startDate` to `endDate`, with zeros where it has no record. */
export function listDayTotals({ db, businessId }, { startDate, endDate }) {
  const isOnDay = sql`business_id = ${businessId} AND business_date = day.business_date`;
  const ofSales = sql`FILTER (WHERE direction = 'sale')`;
  const ofPurchases = sql`FILTER (WHERE direction = 'purchase')`;
  return db.queryRows(sql`
    SELECT day.business_date, orders.*, expenses.*, losses.*
    FROM generate_series(0, ${endDate}::date - ${startDate}::date) AS day_offset
    CROSS JOIN LATERAL (SELECT ${startDate}::date + day_offset AS business_date) day
    CROSS JOIN LATERAL (
      SELECT count(*) ${ofSales} AS sale_count,
        coalesce(sum(total_cents) ${ofSales}, 0)::bigint AS sale_cents,
        coalesce(sum(paid_cents) ${ofSales}, 0)::bigint AS sale_paid_cents,
        count(*) ${ofPurchases} AS purchase_count,
        coalesce(sum(total_cents) ${ofPurchases}, 0)::bigint AS purchase_cents,
        coalesce(sum(paid_cents) ${ofPurchases}, 0)::bigint AS purchase_paid_cents
      FROM trade_orders WHERE ${isOnDay} AND status <> 'cancelled'
    ) orders
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(amount_cents), 0)::bigint AS expense_cents
      FROM finance_entries WHERE ${isOnDay} AND kind = 'expense' AND voided_at IS NULL
    ) expenses
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(value_cents), 0)::bigint AS loss_cents
      FROM loss_records WHERE ${isOnDay} AND voided_at IS NULL
    ) losses
    ORDER BY day.business_date`);
}

/** Sums the positive sides only: one counterparty's prepayment does not offset another's debt. */
export function sumBalances({ db, businessId }) {
  return db.queryRow(sql`
    SELECT coalesce(sum(greatest(receivable_cents, 0)), 0)::bigint AS receivable_cents,
      coalesce(sum(greatest(payable_cents, 0)), 0)::bigint AS payable_cents,
      EXISTS (SELECT FROM order_counters WHERE business_id = ${businessId}) AS has_orders
    FROM counterparty_balances WHERE business_id = ${businessId}`);
}

/** Lists the debtors whose oldest unpaid sale is dated `maxDate` or earlier, oldest first. */
export function listOverdueCustomers({ db, businessId }, maxDate) {
  return db.queryRows(sql`
    SELECT counterparty_id, oldest_sale.business_date AS oldest_unpaid_date
    FROM counterparty_balances balance
    CROSS JOIN LATERAL (
      SELECT business_date FROM trade_orders
      WHERE business_id = balance.business_id AND counterparty_id = balance.counterparty_id
        AND direction = 'sale' AND status <> 'paid' AND status <> 'cancelled'
      ORDER BY business_date LIMIT 1
    ) oldest_sale
    WHERE business_id = ${businessId} AND receivable_cents > 0
      AND oldest_sale.business_date <= ${maxDate}
    ORDER BY oldest_unpaid_date, receivable_cents DESC, counterparty_id`);
}
