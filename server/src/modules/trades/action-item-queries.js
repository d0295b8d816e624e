import sql from 'sql-template-tag';

export const MAX_ITEMS_PER_KIND = 50;

function selectCounterparty(businessId) {
  return sql`(SELECT name FROM counterparties
    WHERE business_id = ${businessId} AND id = record.counterparty_id)`;
}

function selectOrders(orderKeys, ownerBusinessId, name) {
  return sql`
    SELECT record.id, ${name} AS counterparty_name, number AS order_number, NULL AS method, reason,
      total_cents AS amount_cents, occurred_at
    FROM (${orderKeys}) order_key, LATERAL (
      SELECT * FROM trade_orders WHERE business_id = ${ownerBusinessId} AND id = order_id LIMIT 1
    ) record`;
}

function selectPayments(businessId, condition) {
  return sql`
    SELECT id, ${selectCounterparty(businessId)} AS counterparty_name, NULL AS order_number, method,
      NULL AS reason, amount_cents, occurred_at
    FROM payments record WHERE business_id = ${businessId} AND ${condition}`;
}

const SELECTORS_BY_KIND = {
  order_to_confirm: businessId =>
    selectOrders(
      sql`SELECT order_id, seller_business_id, dispute_reason AS reason FROM active_order_links
        WHERE recipient_business_id = ${businessId} AND status = 'pending'`,
      sql`seller_business_id`,
      sql`(SELECT name FROM businesses WHERE id = seller_business_id)`,
    ),
  payment_to_accept: businessId =>
    selectPayments(
      businessId,
      sql`status = 'pending' AND source = 'report' AND side = 'receivable'`,
    ),
  order_disputed: businessId =>
    selectOrders(
      sql`SELECT order_id, dispute_reason AS reason FROM active_order_links
        WHERE seller_business_id = ${businessId} AND status = 'disputed'`,
      businessId,
      selectCounterparty(businessId),
    ),
  stock_to_remove: businessId =>
    selectOrders(
      sql`SELECT order_id, NULL AS reason FROM pending_stock_removals WHERE business_id = ${businessId}`,
      businessId,
      selectCounterparty(businessId),
    ),
  payment_without_account: businessId =>
    selectPayments(
      businessId,
      sql`status = 'succeeded' AND account_id IS NULL`,
    ),
};

export const ACTION_ITEM_KINDS = Object.keys(SELECTORS_BY_KIND);

/** Lists the oldest items of `kind`. Each row has the `itemCount` and `totalCents` of them all. */
export function listActionItemRows({ db, businessId }, kind) {
  return db.queryRows(sql`
    SELECT *, count(*) OVER () AS item_count, (sum(amount_cents) OVER ())::bigint AS total_cents
    FROM (${SELECTORS_BY_KIND[kind](businessId)}) item
    ORDER BY occurred_at, id LIMIT ${MAX_ITEMS_PER_KIND}`);
}
