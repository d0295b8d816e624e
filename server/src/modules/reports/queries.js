import { ORDER_STATUSES } from '@dawnstall/domain/orders';
import { without } from 'es-toolkit';
import sql from 'sql-template-tag';

const UNPAID_STATUSES = without(ORDER_STATUSES, 'paid', 'cancelled');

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

/**
 * Lists up to `limit` debtors with an unpaid sale dated `maxDate` or earlier, oldest first. Each step
 * reads the status index up to the next debtor, so the cost does not follow the number of debtors.
 */
export function listOverdueCustomers({ db, businessId }, { maxDate, limit }) {
  const selectNextSale = sql`
    SELECT counterparty_id, business_date FROM trade_orders trade_order
    WHERE status = unpaid_status AND direction = 'sale' AND business_id = ${businessId}
      AND business_date BETWEEN oldest_unpaid_date AND ${maxDate}
      AND counterparty_id <> ALL (listed_ids)
      AND (SELECT receivable_cents > 0 FROM counterparty_balances
        WHERE business_id = ${businessId} AND counterparty_id = trade_order.counterparty_id)
    ORDER BY business_date LIMIT 1`;
  return db.queryRows(sql`
    WITH RECURSIVE overdue (counterparty_id, oldest_unpaid_date, listed_ids) AS (
      SELECT NULL::uuid, '-infinity'::date, '{}'::uuid[]
      UNION ALL
      SELECT next_sale.*, listed_ids || next_sale.counterparty_id
      FROM overdue, LATERAL (
        SELECT sale.* FROM unnest(${UNPAID_STATUSES}::text[]) AS unpaid_status,
          LATERAL (${selectNextSale}) sale
        ORDER BY business_date LIMIT 1
      ) next_sale
      WHERE cardinality(listed_ids) < ${limit}
    )
    SELECT counterparty_id, oldest_unpaid_date FROM overdue
    WHERE counterparty_id IS NOT NULL ORDER BY cardinality(listed_ids)`);
}
