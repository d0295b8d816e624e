import { RETURN_KINDS } from '@dawnstall/domain/credit-notes';
import sql from 'sql-template-tag';

export const MAX_ITEMS_PER_KIND = 50;

function selectCounterparty(businessId) {
  return sql`(SELECT name FROM counterparties
    WHERE business_id = ${businessId} AND id = record.counterparty_id)`;
}

// The stocked lines of a cancelled purchase, or else its returns that are not yet applied to a lot.
const REMOVABLE_CENTS = sql`(
  SELECT coalesce(sum(CASE WHEN record.cancelled_at IS NULL THEN (
    SELECT sum(credit.amount_cents) FROM credit_notes note
    JOIN credit_note_lines credit ON (credit_note_id, credit.business_id) = (note.id, note.business_id)
    WHERE note.order_id = record.id AND note.business_id = record.business_id
      AND credit.line_id = line.id AND credit.kind = ANY(${RETURN_KINDS}) AND NOT EXISTS (
        SELECT FROM stock_lot_credits
        WHERE (source_id, business_id, line_index) = (note.id, note.business_id, credit.line_index))
  ) ELSE line.line_cents - line.discount_cents END), 0)::bigint
  FROM trade_lines line
  WHERE line.order_id = record.id AND line.business_id = record.business_id AND NOT off_inventory)`;

function selectOrders(
  orderKeys,
  ownerBusinessId,
  name,
  amountCents = sql`total_cents`,
) {
  return sql`
    SELECT record.id, ${name} AS counterparty_name, number AS order_number, NULL AS method, reason,
      ${amountCents} AS amount_cents, occurred_at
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
      REMOVABLE_CENTS,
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
