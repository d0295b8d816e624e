import sql, { empty } from 'sql-template-tag';

// `own` is the payment in the caller's ledger: the seller's original, or a linked buyer's copy.
const COLLECTION_SELECT = sql`
  SELECT own.id, collection.order_id,
    trade.number AS order_number, trade.direction,
    json_build_object('name', counterparty.name, 'isWalkIn', counterparty.is_walk_in) AS counterparty,
    original.method AS channel, original.provider_ref, original.amount_cents, original.status,
    original.status_reason AS provider_message, original.status_changed_at AS completed_at,
    own.created_at, collection.expires_at, collection.is_submitted,
    CASE WHEN original.status = 'pending' THEN collection.payment_url END AS payment_url,
    CASE WHEN original.status = 'failed' THEN collection.failure_reason END AS failure_reason,
    CASE WHEN own.status = 'succeeded' THEN own.amount_cents - (
      SELECT coalesce(sum(amount_cents), 0)::bigint FROM payment_allocations
      WHERE order_id = collection.order_id AND business_id = own.business_id AND payment_id = own.id
    ) ELSE 0 END AS prepayment_cents
  FROM payments own
  JOIN payment_collections collection ON collection.id = own.id
  JOIN payments original ON original.business_id = collection.business_id AND original.id = own.id
    AND (original.business_id = own.business_id OR original.link_id = own.link_id)
  JOIN trade_orders trade ON trade.business_id = own.business_id AND trade.id = collection.order_id
  JOIN counterparties counterparty
    ON counterparty.business_id = own.business_id AND counterparty.id = own.counterparty_id`;

export function findCollectionById({ db, businessId }, id) {
  return db.queryRow(
    sql`${COLLECTION_SELECT} WHERE own.business_id = ${businessId} AND own.id = ${id}`,
  );
}

export function listCollections({ db, businessId }, { cursor, limit }) {
  return db.queryRows(sql`
    ${COLLECTION_SELECT}
    WHERE own.business_id = ${businessId} AND own.source = 'provider'
      ${cursor ? sql`AND (own.created_at, own.id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY own.created_at DESC, own.id DESC LIMIT ${limit + 1}`);
}

/** Searches every business, because a webhook names none. */
export function findPaymentByProviderRef({ db }, providerRef, channel) {
  return db.queryRow(sql`
    SELECT business_id, id FROM payments WHERE provider_ref = ${providerRef} AND method = ${channel}`);
}

/** Lists the pending collections of every business that have expired by `instant`. */
export function listOverdueCollections({ db }, instant, limit) {
  return db.queryRows(sql`
    SELECT business_id, id FROM payments JOIN payment_collections USING (business_id, id)
    WHERE status = 'pending' AND expires_at <= ${instant} ORDER BY expires_at LIMIT ${limit}`);
}

export async function insertCollection(
  { db, businessId },
  { id, orderId, expiresAt },
) {
  await db.queryRows(sql`
    INSERT INTO payment_collections (id, business_id, order_id, expires_at)
    VALUES (${id}, ${businessId}, ${orderId}, ${expiresAt})`);
}

export async function markSubmitted({ db, businessId }, id, paymentUrl = null) {
  await db.queryRows(sql`
    UPDATE payment_collections SET is_submitted = true, payment_url = ${paymentUrl}
    WHERE id = ${id} AND business_id = ${businessId}`);
}

export async function updateFailureReason(
  { db, businessId },
  id,
  failureReason,
) {
  await db.queryRows(sql`
    UPDATE payment_collections SET failure_reason = ${failureReason}
    WHERE id = ${id} AND business_id = ${businessId}`);
}

export function findBusinessName({ db, businessId }) {
  return db.queryRow(sql`SELECT name FROM businesses WHERE id = ${businessId}`);
}
