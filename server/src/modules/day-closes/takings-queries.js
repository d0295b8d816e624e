import sql from 'sql-template-tag';
import { selectMember } from './queries.js';

// LIMIT keeps each of these a primary key lookup, whatever the size of the business's history.
const SOURCE_PAYMENT = sql`LATERAL (
  SELECT * FROM payments WHERE business_id = entry.business_id AND id = entry.source_id LIMIT 1
) payment`;
const SOURCE_FINANCE_ENTRY = sql`LATERAL (
  SELECT kind FROM finance_entries
  WHERE business_id = entry.business_id AND id = entry.source_id LIMIT 1
) finance_entry`;

// Neither a refund, which is a negative payment, nor the reversal of either.
const IS_RECEIPT = sql`(entry.amount_cents > 0 AND payment.amount_cents > 0)`;

// A reversal appends one last allocation to each order, which is the negative of what it held.
const PAYMENT_SPLIT = sql`LATERAL (
  SELECT coalesce(sum(held_cents) FILTER (WHERE order_date = entry.business_date AND is_sale), 0)
      AS sale_cents,
    coalesce(sum(held_cents) FILTER (WHERE order_date < entry.business_date OR NOT is_sale), 0)
      + CASE WHEN ${IS_RECEIPT} THEN payment.opening_cents ELSE 0 END AS repaid_cents
  FROM (
    SELECT
      (SELECT business_date FROM trade_orders WHERE business_id = entry.business_id AND id = order_id)
        AS order_date,
      coalesce((
        SELECT role = 'consignor' FROM settlements WHERE business_id = entry.business_id AND id = order_id
      ), true) AS is_sale,
      CASE payment.status
        WHEN 'reversed' THEN -(array_agg(amount_cents ORDER BY id DESC))[1] ELSE sum(amount_cents)
      END AS held_cents
    FROM payment_allocations
    WHERE payment_id = payment.id AND business_id = entry.business_id AND ${IS_RECEIPT}
    GROUP BY order_id
  ) allocation
) split`;

/**
 * Sums the date's account entries with customers by member and method. A payment that was reversed
 * on its own date is left out, and `afterCountCents` is the part that occurred after `countedAt`.
 */
export function listTakings({ db, businessId }, { businessDate, countedAt }) {
  return db.queryRows(sql`
    WITH entry AS (
      SELECT business_id, business_date, source_id, sum(amount_cents) AS amount_cents,
        min(occurred_at) AS occurred_at
      FROM account_entries WHERE business_id = ${businessId} AND business_date = ${businessDate}
      GROUP BY business_id, business_date, source_id HAVING sum(amount_cents) <> 0
    ), total AS (
      SELECT method,
        CASE WHEN (entry.amount_cents > 0) <> (payment.amount_cents > 0) OR source = 'report'
          THEN status_changed_by ELSE created_by END AS taken_by,
        sum(sale_cents)::bigint AS sale_cents,
        sum(repaid_cents)::bigint AS repaid_cents,
        sum(CASE WHEN ${IS_RECEIPT} THEN entry.amount_cents - sale_cents - repaid_cents ELSE 0 END)::bigint
          AS prepaid_cents,
        sum(CASE WHEN ${IS_RECEIPT} THEN 0 ELSE entry.amount_cents END)::bigint AS refund_cents,
        coalesce(sum(entry.amount_cents) FILTER (WHERE entry.occurred_at > ${countedAt}), 0)::bigint
          AS after_count_cents
      FROM entry, ${SOURCE_PAYMENT}, ${PAYMENT_SPLIT}
      WHERE side = 'receivable' GROUP BY method, taken_by
    )
    SELECT ${selectMember(businessId, sql`taken_by`)} AS member, method, sale_cents, repaid_cents,
      prepaid_cents, refund_cents, after_count_cents
    FROM total ORDER BY method, taken_by`);
}

/** Sums the account's entries of the date, up to `lastEntryId`, by one of `CASH_FLOW_KINDS`. */
export function listCashFlows(
  { db, businessId },
  { accountId, businessDate, lastEntryId },
) {
  return db.queryRows(sql`
    SELECT CASE WHEN starts_with(entry.kind, 'consignment_') THEN 'consignment'
      ELSE coalesce(payment.side, finance_entry.kind, 'difference') END AS kind,
      sum(entry.amount_cents)::bigint AS total_cents
    FROM account_entries entry
    LEFT JOIN ${SOURCE_PAYMENT} ON true
    LEFT JOIN ${SOURCE_FINANCE_ENTRY} ON true
    WHERE entry.account_id = ${accountId} AND entry.business_id = ${businessId}
      AND entry.business_date = ${businessDate} AND entry.id <= ${lastEntryId}
    GROUP BY 1`);
}
