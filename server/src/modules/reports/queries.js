import sql from 'sql-template-tag';

/** Returns one row for each date from `startDate` to `endDate`, with zeros where nothing was sold. */
export function listDailySales({ db, businessId }, { startDate, endDate }) {
  return db.queryRows(sql`
    SELECT day.business_date, sales.*
    FROM generate_series(0, ${endDate}::date - ${startDate}::date) AS day_offset
    CROSS JOIN LATERAL (SELECT ${startDate}::date + day_offset AS business_date) day
    CROSS JOIN LATERAL (
      SELECT count(*) AS order_count, coalesce(sum(total_cents), 0)::bigint AS total_cents,
        coalesce(sum(paid_cents), 0)::bigint AS paid_cents
      FROM trade_orders
      WHERE business_id = ${businessId} AND business_date = day.business_date
        AND direction = 'sale' AND status <> 'cancelled'
    ) sales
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
