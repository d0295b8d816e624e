import { FREE_MONTHLY_ORDER_LIMIT } from '@dawnstall/domain/plans';
import sql from 'sql-template-tag';

const SUBSCRIPTION_COLUMNS = sql`
  store, store_key, business_id, product_id, store_tx_id, status, expires_at, will_renew,
  purchased_at, observed_at, next_check_at`;

/** Locks the key even when it has no row yet, and returns the row. Precedes the business lock. */
export async function lockSubscription({ db }, { store, storeKey }) {
  await db.queryRows(
    sql`SELECT pg_advisory_xact_lock(hashtext(${store}), hashtext(${storeKey}))`,
  );
  return db.queryRow(sql`
    SELECT ${SUBSCRIPTION_COLUMNS} FROM subscriptions
    WHERE store = ${store} AND store_key = ${storeKey}`);
}

export async function upsertSubscription({ db, businessId }, subscription) {
  await db.queryRows(sql`
    INSERT INTO subscriptions (${SUBSCRIPTION_COLUMNS})
    VALUES (${subscription.store}, ${subscription.storeKey}, ${businessId},
      ${subscription.productId}, ${subscription.storeTxId}, ${subscription.status},
      ${subscription.expiresAt}, ${subscription.willRenew}, ${subscription.purchasedAt},
      ${subscription.observedAt}, ${subscription.nextCheckAt})
    ON CONFLICT (store, store_key) DO UPDATE
    SET business_id = excluded.business_id, product_id = excluded.product_id,
      store_tx_id = excluded.store_tx_id, status = excluded.status,
      expires_at = excluded.expires_at, will_renew = excluded.will_renew,
      purchased_at = excluded.purchased_at, observed_at = excluded.observed_at,
      next_check_at = excluded.next_check_at`);
}

/** Returns the business's subscription that ends last. */
export function findLatestSubscription({ db, businessId }) {
  return db.queryRow(sql`
    SELECT ${SUBSCRIPTION_COLUMNS} FROM subscriptions WHERE business_id = ${businessId}
    ORDER BY expires_at DESC LIMIT 1`);
}

/** Returns one due subscription and postpones it to `retryAt`, so that no other process takes it. */
export function claimDueSubscription({ db }, { now, retryAt }) {
  return db.queryRow(sql`
    UPDATE subscriptions SET next_check_at = ${retryAt}
    WHERE (store, store_key) = (
      SELECT store, store_key FROM subscriptions WHERE next_check_at <= ${now}
      ORDER BY next_check_at LIMIT 1 FOR UPDATE SKIP LOCKED)
    RETURNING ${SUBSCRIPTION_COLUMNS}`);
}

export async function stopSubscriptionChecks({ db }, { store, storeKey }) {
  await db.queryRows(sql`
    UPDATE subscriptions SET next_check_at = NULL
    WHERE store = ${store} AND store_key = ${storeKey}`);
}

export async function countMembers({ db, businessId }) {
  const { count } = await db.queryRow(sql`
    SELECT count(*) FROM members WHERE business_id = ${businessId} AND status <> 'removed'`);
  return count;
}

/** Stops counting at the free limit. A purchase that another business issued does not count. */
export async function countIssuedOrders({ db, businessId }, startInstant) {
  const { count } = await db.queryRow(sql`
    SELECT count(*) FROM (
      SELECT FROM trade_orders trade_order
      WHERE business_id = ${businessId} AND created_at >= ${startInstant} AND cancelled_at IS NULL
        AND kind = 'order' AND (direction = 'sale' OR (
          SELECT status FROM order_links
          WHERE order_id = trade_order.id AND recipient_business_id = trade_order.business_id
        ) IS NULL)
      ORDER BY created_at LIMIT ${FREE_MONTHLY_ORDER_LIMIT}
    ) counted_orders`);
  return count;
}
