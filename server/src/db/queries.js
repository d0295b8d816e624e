import { FREE_MEMBER_LIMIT } from '@dawnstall/domain/plans';
import sql from 'sql-template-tag';

const FOREIGN_KEY_VIOLATION = '23503';

export function lockBusiness({ db, businessId }) {
  return db.queryRow(sql`
    SELECT id, time_zone, day_cutoff_minutes, plan_expires_at FROM businesses
    WHERE id = ${businessId} FOR NO KEY UPDATE`);
}

/** Lists the active members other than the owner and the longest-standing one. */
export function listMembersBeyondFreeLimit({ db }, businessId) {
  return db.queryRows(sql`
    SELECT user_id FROM members WHERE business_id = ${businessId} AND status = 'active'
    ORDER BY permission <> 'owner', joined_at, created_at, id OFFSET ${FREE_MEMBER_LIMIT}`);
}

/** Stores the key, and tells whether it is new. Needs the business lock. */
export async function claimIdempotencyKey({ db, businessId }, id, requestHash) {
  const rows = await db.queryTableRows(
    'idempotency_keys',
    sql`
    INSERT INTO idempotency_keys (business_id, id, request_hash)
    VALUES (${businessId}, ${id}, ${requestHash}) ON CONFLICT DO NOTHING RETURNING true`,
  );
  return rows.length > 0;
}

export function findIdempotencyKey({ db, businessId }, id) {
  return db.queryRow(sql`
    SELECT request_hash FROM idempotency_keys WHERE business_id = ${businessId} AND id = ${id}`);
}

/** Runs `deleteStatement` in the open transaction. Returns false when a foreign key refuses it. */
export async function deleteIfUnreferenced(db, deleteStatement) {
  await db.queryRows(sql`SAVEPOINT before_delete`);
  try {
    await db.queryRows(deleteStatement);
    return true;
  } catch (error) {
    if (error.code !== FOREIGN_KEY_VIOLATION) {
      throw error;
    }
    await db.queryRows(sql`ROLLBACK TO SAVEPOINT before_delete`);
    return false;
  }
}

/** Yields each of `ids` as a row. The subquery hides their count, so that the plan is cached. */
export function selectIds(ids) {
  return sql`unnest((SELECT ${[...new Set(ids)]}::uuid[]))`;
}

/**
 * Limits a prepared list to `limit` rows and the one that shows a next page. On a large table, a
 * visible limit makes a custom plan look cheaper than the same generic plan, so that every request
 * is planned again. The subquery hides the limit from both.
 */
export function buildPageLimit(limit) {
  return sql`LIMIT (SELECT ${limit + 1}::integer)`;
}
