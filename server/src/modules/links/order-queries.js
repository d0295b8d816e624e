import sql from 'sql-template-tag';

/** Returns nothing when the recipient already has an order with that id. */
export function insertOrderLink(
  { db, businessId },
  sale,
  { recipientBusinessId, businessDate },
) {
  return db.queryRow(sql`
    INSERT INTO order_links (order_id, seller_business_id, seller_counterparty_id, seller_number,
      recipient_business_id, status, occurred_at, business_date)
    SELECT ${sale.id}, ${businessId}, ${sale.counterpartyId}, ${sale.number},
      ${recipientBusinessId}, 'pending', ${sale.occurredAt}, ${businessDate}
    WHERE NOT EXISTS (
      SELECT FROM trade_orders WHERE business_id = ${recipientBusinessId} AND id = ${sale.id})
    ON CONFLICT DO NOTHING RETURNING status, dispute_reason, seller_number`);
}

/** Links `sale` to the record with its id that the linked ledger has already. */
export async function insertConfirmedOrderLink(
  { db, businessId, linkedLedger },
  sale,
) {
  await db.queryRows(sql`
    INSERT INTO order_links (order_id, seller_business_id, seller_counterparty_id, seller_number,
      recipient_business_id, link_id, status, occurred_at, business_date)
    VALUES (${sale.id}, ${businessId}, ${sale.counterpartyId}, ${sale.number},
      ${linkedLedger.transaction.businessId}, ${linkedLedger.linkId}, 'confirmed',
      ${sale.occurredAt}, ${sale.businessDate})`);
}

/** Finds the sale `orderId` that another business sent to this one. */
export function findReceivedOrderLink({ db, businessId }, orderId) {
  return db.queryRow(sql`
    SELECT seller_business_id, seller_counterparty_id, recipient_counterparty_id, status,
      business_date, (SELECT name FROM businesses WHERE id = seller_business_id) AS seller_name
    FROM active_order_links
    WHERE order_id = ${orderId} AND recipient_business_id = ${businessId} AND status <> 'declined'`);
}

/** Takes the seller's transaction. Returns nothing for an order that was not sent. */
export function updateOrderLink(
  { db, businessId },
  orderId,
  { status, linkId = null, disputeReason = null },
) {
  return db.queryRow(sql`
    UPDATE order_links SET status = ${status}, link_id = ${linkId}, dispute_reason = ${disputeReason}
    WHERE order_id = ${orderId} AND seller_business_id = ${businessId} AND status <> 'confirmed'
    RETURNING recipient_business_id`);
}

export async function insertPendingStockRemoval({ db, businessId }, orderId) {
  await db.queryRows(sql`
    INSERT INTO pending_stock_removals (business_id, order_id) VALUES (${businessId}, ${orderId})`);
}

/** Returns the deleted row, if any. */
export function deletePendingStockRemoval({ db, businessId }, orderId) {
  return db.queryRow(sql`
    DELETE FROM pending_stock_removals WHERE business_id = ${businessId} AND order_id = ${orderId}
    RETURNING order_id`);
}

/** Returns the `link` and `needsStockRemoval` of an order in this business's own ledger. */
export function findOrderLinkState({ db, businessId }, orderId) {
  return db.queryRow(sql`
    SELECT (
      SELECT json_build_object(
        'status', status, 'disputeReason', dispute_reason, 'sellerNumber', seller_number)
      FROM active_order_links
      WHERE order_id = ${orderId} AND (seller_business_id = ${businessId}
        OR recipient_business_id = ${businessId} AND status = 'confirmed')
    ) AS link, EXISTS (
      SELECT FROM pending_stock_removals WHERE business_id = ${businessId} AND order_id = ${orderId}
    ) AS needs_stock_removal`);
}
