import sql from 'sql-template-tag';

const DUPLICATE_WINDOW_DAYS = 2;
const MAX_DUPLICATE_CANDIDATES = 20;

export function findOrderParty({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT counterparty_id, direction FROM trade_orders
    WHERE business_id = ${businessId} AND id = ${id}`);
}

/** Finds this business's purchase that the seller's `sale` corrects, directly or through others. */
export function findCorrectedPurchase(
  { db, businessId },
  sellerBusinessId,
  sale,
) {
  return db.queryRow(sql`
    WITH RECURSIVE predecessor (id, depth) AS (
      SELECT ${sale.replacesOrderId}::uuid, 0
      UNION ALL
      SELECT (SELECT replaces_order_id FROM trade_orders
        WHERE business_id = ${sellerBusinessId} AND id = predecessor.id), depth + 1
      FROM predecessor WHERE id IS NOT NULL
    ) CYCLE id SET is_cycle USING path
    SELECT id FROM predecessor, LATERAL (
      SELECT FROM order_links WHERE order_id = predecessor.id AND status = 'confirmed'
        AND seller_business_id = ${sellerBusinessId} AND recipient_business_id = ${businessId} LIMIT 1
    ) confirmed_link
    ORDER BY depth LIMIT 1`);
}

/**
 * Lists the purchases typed in around `businessDate` that an incoming order could replace. One is
 * likely to be the same delivery when it has the same counterparty or total.
 */
export function listReplaceablePurchases(
  { db, businessId },
  { businessDate, counterpartyId, totalCents },
) {
  return db.queryRows(sql`
    SELECT id, number, occurred_at, business_date, total_cents, paid_cents,
      (SELECT json_build_object('name', name, 'isWalkIn', is_walk_in) FROM counterparties
       WHERE business_id = ${businessId} AND id = purchase.counterparty_id) AS counterparty,
      (counterparty_id = ${counterpartyId} OR total_cents = ${totalCents}) IS TRUE AS is_likely
    FROM trade_orders purchase
    WHERE business_id = ${businessId} AND direction = 'purchase' AND kind = 'order'
      AND status IN ('issued', 'partially_paid', 'paid') AND confirmed_at IS NULL
      AND business_date BETWEEN ${businessDate}::date - ${DUPLICATE_WINDOW_DAYS}::integer
        AND ${businessDate}::date + ${DUPLICATE_WINDOW_DAYS}::integer
    ORDER BY is_likely DESC, occurred_at DESC LIMIT ${MAX_DUPLICATE_CANDIDATES}`);
}
