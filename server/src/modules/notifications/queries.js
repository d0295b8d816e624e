import sql, { empty } from 'sql-template-tag';

function buildVisibilityCondition({ businessId, userId, permission }) {
  return sql`user_id = ${userId} AND business_id = ${businessId} AND ${permission} = ANY (permissions)`;
}

/** Inserts a row for each active member with one of `permissions`, except `userId`. */
export async function insertNotifications(
  { db, businessId, userId = null, now },
  { type, recordType, recordId, params, permissions },
) {
  await db.queryRows(sql`
    INSERT INTO notifications
      (business_id, user_id, type, record_type, record_id, permissions, params, created_at)
    SELECT business_id, user_id, ${type}, ${recordType}, ${recordId}, ${permissions},
      ${JSON.stringify(params)}, ${now}
    FROM members
    WHERE business_id = ${businessId} AND status = 'active' AND permission = ANY (${permissions})
      AND user_id IS DISTINCT FROM ${userId}`);
}

export function listNotifications(context, { cursor, limit }) {
  return context.db.queryRows(sql`
    SELECT id, sequence, type, record_type, record_id, params, created_at,
      read_at IS NOT NULL AS is_read
    FROM notifications
    WHERE ${buildVisibilityCondition(context)}
      ${cursor ? sql`AND sequence < ${cursor[0]}` : empty}
    ORDER BY sequence DESC LIMIT ${limit + 1}`);
}

export function countUnreadNotifications(context, limit) {
  return context.db.queryRow(sql`
    SELECT count(*) AS unread_count FROM (
      SELECT FROM notifications
      WHERE ${buildVisibilityCondition(context)} AND read_at IS NULL LIMIT ${limit}
    ) unread`);
}

export function findNotificationById({ db, businessId, userId }, id) {
  return db.queryRow(sql`
    SELECT sequence FROM notifications
    WHERE business_id = ${businessId} AND id = ${id} AND user_id = ${userId}`);
}

export async function markSequenceRangeRead(
  { db, businessId, userId },
  { firstSequence = 0, lastSequence = Number.MAX_SAFE_INTEGER, readAt },
) {
  await db.queryRows(sql`
    UPDATE notifications SET read_at = ${readAt}
    WHERE user_id = ${userId} AND business_id = ${businessId} AND read_at IS NULL
      AND sequence BETWEEN ${firstSequence} AND ${lastSequence}`);
}
