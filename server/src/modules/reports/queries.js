import sql from 'sql-template-tag';
import { selectOpenOrders } from '../trades/open-item-queries.js';
import { IS_CONSIGNOR_WAIVER } from './trade-queries.js';

/** Returns one row for each date from `startDate` to `endDate`, with zeros where it has no record. */
export function listDayTotals({ db, businessId }, { startDate, endDate }) {
  const isOnDay = sql`business_id = ${businessId} AND business_date = day.business_date`;
  // A credit counts on its own date, so that a past day's figure stays as it was reported.
  const selectTradeTotals = direction => sql`
    SELECT count(*) AS order_count,
      (coalesce(sum(goods_cents), 0) - (
        SELECT coalesce(sum(total_cents - deposit_cents), 0) FROM credit_notes note
        WHERE direction = ${direction} AND ${isOnDay} AND NOT ${IS_CONSIGNOR_WAIVER}
      ))::bigint AS net_cents,
      coalesce(sum(paid_cents), 0)::bigint AS paid_cents,
      coalesce(sum(due_cents), 0)::bigint AS due_cents
    FROM day_order WHERE direction = ${direction}`;
  return db.queryRows(sql`
    SELECT day.business_date, orders.*, consigned.*, expenses.*, losses.*
    FROM generate_series(0, ${endDate}::date - ${startDate}::date) AS day_offset
    CROSS JOIN LATERAL (SELECT ${startDate}::date + day_offset AS business_date) day
    CROSS JOIN LATERAL (
      WITH day_order AS (
        SELECT direction, total_cents - deposit_cents AS goods_cents,
          least(paid_cents, total_cents - deposit_cents - (
            SELECT coalesce(sum(note.total_cents - note.deposit_cents), 0) FROM credit_notes note
            WHERE credited_cents > 0 AND order_id = trade_order.id AND note.business_id = ${businessId}
          )) AS paid_cents,
          total_cents - paid_cents - credited_cents AS due_cents
        FROM trade_orders trade_order WHERE ${isOnDay} AND status <> 'cancelled' AND kind = 'order'
        UNION ALL
        SELECT 'sale', net_sales_cents, advance_cents + coalesce(paid_cents, 0), due_cents
        FROM settlements settlement LEFT JOIN LATERAL (
          SELECT paid_cents, total_cents - paid_cents - credited_cents AS due_cents FROM trade_orders
          WHERE business_id = ${businessId} AND id = settlement.id AND direction = 'sale' LIMIT 1
        ) receivable ON true
        WHERE ${isOnDay} AND role = 'consignor'
      )
      SELECT * FROM
        (${selectTradeTotals('sale')}) sales (sale_count, sale_cents, sale_paid_cents, sale_due_cents),
        (${selectTradeTotals('purchase')}) purchases
          (purchase_count, purchase_cents, purchase_paid_cents, purchase_due_cents)
    ) orders
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(amount_cents), 0)::bigint AS consigned_sale_cents
      FROM consigned_movements WHERE ${isOnDay}
    ) consigned
    CROSS JOIN LATERAL (
      SELECT coalesce(sum(amount_cents), 0)::bigint AS expense_cents FROM (
        SELECT amount_cents FROM finance_entries
        WHERE ${isOnDay} AND kind = 'expense' AND voided_at IS NULL
        UNION ALL
        SELECT commission_cents + fee_cents FROM settlements WHERE ${isOnDay} AND role = 'consignor'
      ) expense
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
      EXISTS (SELECT FROM order_counters
        WHERE business_id = ${businessId} AND direction <> 'consignment') AS has_orders
    FROM counterparty_balances WHERE business_id = ${businessId}`);
}

export function sumUnpaidWalkInSales({ db, businessId }) {
  const party = { counterpartyId: sql`walk_in.id`, side: 'receivable' };
  return db.queryRow(sql`
    SELECT total.* FROM counterparties walk_in, LATERAL (
      SELECT count(*) AS sale_count, coalesce(sum(due_cents), 0)::bigint AS due_cents
      FROM (${selectOpenOrders(businessId, party)}) sale
    ) total
    WHERE business_id = ${businessId} AND is_walk_in`);
}
