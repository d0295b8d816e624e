import sql from 'sql-template-tag';

export function findLink({ db, businessId }, counterpartyId) {
  return db.queryRow(sql`
    SELECT id, counterparty_id, linked_business_id, linked_counterparty_id
    FROM active_counterparty_links
    WHERE business_id = ${businessId} AND counterparty_id = ${counterpartyId}`);
}

/** Lists the links of the business that `userId` owns. */
export function listOwnedBusinessLinks({ db, userId }) {
  return db.queryRows(sql`
    SELECT business_id, counterparty_id FROM active_counterparty_links
    WHERE business_id = (SELECT id FROM businesses WHERE owner_id = ${userId})`);
}

/** Stores both sides. It replaces a link to a business that has closed. */
export async function insertLink({ db, businessId, now }, link) {
  const { id, counterpartyId, linkedBusinessId, linkedCounterpartyId } = link;
  await db.queryRows(sql`
    INSERT INTO counterparty_links
      (id, created_at, business_id, counterparty_id, linked_business_id, linked_counterparty_id)
    VALUES (${id}, ${now}, ${businessId}, ${counterpartyId}, ${linkedBusinessId}, ${linkedCounterpartyId}),
      (${id}, ${now}, ${linkedBusinessId}, ${linkedCounterpartyId}, ${businessId}, ${counterpartyId})
    ON CONFLICT (business_id, counterparty_id) DO UPDATE
    SET id = excluded.id, created_at = excluded.created_at,
      linked_business_id = excluded.linked_business_id,
      linked_counterparty_id = excluded.linked_counterparty_id`);
}

/** Deletes this business's side of its links to `linkedBusinessId`, or only of the link `id`. */
export function deleteLinks(
  { db, businessId },
  { linkedBusinessId, id = null },
) {
  return db.queryRows(sql`
    DELETE FROM counterparty_links
    WHERE business_id = ${businessId} AND linked_business_id = ${linkedBusinessId}
      AND id = coalesce(${id}, id)
    RETURNING id`);
}

/** Finds the business that accepts this counterparty's sales. `sellerName` is the caller's name. */
export function findRecipient({ db, businessId }, counterpartyId) {
  return db.queryRow(sql`
    SELECT id, time_zone, day_cutoff_minutes,
      (SELECT name FROM businesses WHERE id = ${businessId}) AS seller_name
    FROM businesses recipient
    WHERE id = (
      SELECT recipient_business_id FROM counterparty_recipients
      WHERE business_id = ${businessId} AND counterparty_id = ${counterpartyId}
    ) AND NOT EXISTS (
      SELECT FROM business_blocks
      WHERE business_id = recipient.id AND blocked_business_id = ${businessId})`);
}

export function findBusinessByOwnerPhone({ db, businessId }, phone) {
  return db.queryRow(sql`
    SELECT name FROM businesses
    WHERE owner_id = (SELECT id FROM users WHERE phone = ${phone}) AND id <> ${businessId}`);
}

/** Returns the seller's `name` and `phone`, and the caller's unlinked counterparty with that phone. */
export function findSellerContact({ db, businessId }, sellerBusinessId) {
  return db.queryRow(sql`
    SELECT seller.name, owner.phone, (
      SELECT id FROM counterparties counterparty
      WHERE business_id = ${businessId} AND phone = owner.phone AND NOT EXISTS (
        SELECT FROM active_counterparty_links
        WHERE business_id = ${businessId} AND counterparty_id = counterparty.id)
      ORDER BY archived, created_at LIMIT 1
    ) AS counterparty_id
    FROM businesses seller JOIN users owner ON owner.id = seller.owner_id
    WHERE seller.id = ${sellerBusinessId}`);
}

export async function insertBlock({ db, businessId, now }, blockedBusinessId) {
  await db.queryRows(sql`
    WITH inserted AS (
      INSERT INTO business_blocks (business_id, blocked_business_id, created_at)
      VALUES (${businessId}, ${blockedBusinessId}, ${now}) ON CONFLICT DO NOTHING
    )
    UPDATE order_links SET status = 'declined'
    WHERE recipient_business_id = ${businessId} AND seller_business_id = ${blockedBusinessId}
      AND status IN ('pending', 'disputed')`);
}

/** Restores the orders that the block declined. Returns the deleted row, if any. */
export function deleteBlock({ db, businessId }, blockedBusinessId) {
  return db.queryRow(sql`
    WITH restored AS (
      UPDATE order_links
      SET status = CASE WHEN dispute_reason IS NULL THEN 'pending' ELSE 'disputed' END
      WHERE recipient_business_id = ${businessId} AND seller_business_id = ${blockedBusinessId}
        AND status = 'declined'
    )
    DELETE FROM business_blocks
    WHERE business_id = ${businessId} AND blocked_business_id = ${blockedBusinessId}
    RETURNING blocked_business_id`);
}

export function listBlockedBusinesses({ db, businessId }) {
  return db.queryRows(sql`
    SELECT id, name, block.created_at AS blocked_at
    FROM business_blocks block JOIN businesses ON id = blocked_business_id
    WHERE business_id = ${businessId} ORDER BY block.created_at DESC`);
}
