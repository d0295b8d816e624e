import sql from 'sql-template-tag';

/** Stores the code unless the phone has one created after `replaceableUntil`. Returns the row if so. */
export function upsertAuthCode(
  { db },
  { phone, codeHash, createdAt, replaceableUntil },
) {
  return db.queryRow(sql`
    INSERT INTO auth_codes (phone, code_hash, created_at) VALUES (${phone}, ${codeHash}, ${createdAt})
    ON CONFLICT (phone) DO UPDATE
    SET code_hash = excluded.code_hash, created_at = excluded.created_at, attempt_count = 0
    WHERE auth_codes.created_at <= ${replaceableUntil}
    RETURNING phone`);
}

export function findAuthCode({ db }, phone) {
  return db.queryRow(
    sql`SELECT created_at FROM auth_codes WHERE phone = ${phone}`,
  );
}

export function incrementAttemptCount({ db }, phone) {
  return db.queryRow(sql`
    UPDATE auth_codes SET attempt_count = attempt_count + 1 WHERE phone = ${phone}
    RETURNING attempt_count, created_at`);
}

/** Returns the deleted row, so that only one of two concurrent callers consumes a code. */
export function deleteAuthCode({ db }, phone, codeHash) {
  return db.queryRow(sql`
    DELETE FROM auth_codes WHERE phone = ${phone} AND code_hash = ${codeHash} RETURNING phone`);
}

/** Returns the phone's user, whose id is `id` only if it was just created. */
export function upsertUser({ db }, { id, phone, createdAt }) {
  return db.queryRow(sql`
    INSERT INTO users (id, phone, created_at) VALUES (${id}, ${phone}, ${createdAt})
    ON CONFLICT (phone) DO UPDATE SET phone = excluded.phone
    RETURNING id, phone`);
}

export function findUserById({ db }, id) {
  return db.queryRow(sql`SELECT id, phone FROM users WHERE id = ${id}`);
}

export async function insertSession({ db }, { tokenHash, userId, expiresAt }) {
  await db.queryRows(sql`
    INSERT INTO sessions (token_hash, user_id, expires_at)
    VALUES (${tokenHash}, ${userId}, ${expiresAt})`);
}

/** Returns one row for each of `lookups`, in order. `userId` is null without an unexpired session. */
export function listUnexpiredSessions({ db }, lookups, now) {
  return db.queryRows(sql`
    SELECT session.user_id,
      (SELECT permission FROM members
       WHERE user_id = session.user_id AND business_id = "businessId" AND status = 'active')
    FROM ROWS FROM (
      json_to_recordset(${JSON.stringify(lookups)}) AS ("tokenHash" text, "businessId" uuid)
    ) WITH ORDINALITY
    LEFT JOIN LATERAL (
      SELECT user_id FROM sessions WHERE token_hash = "tokenHash" AND expires_at > ${now} LIMIT 1
    ) session ON true
    ORDER BY ordinality`);
}

export async function updateSessionExpiry({ db }, tokenHash, expiresAt) {
  await db.queryRows(
    sql`UPDATE sessions SET expires_at = ${expiresAt} WHERE token_hash = ${tokenHash}`,
  );
}

export async function deleteSession({ db }, tokenHash) {
  await db.queryRows(sql`DELETE FROM sessions WHERE token_hash = ${tokenHash}`);
}

export function lockUser({ db }, id) {
  return db.queryRow(sql`
    SELECT id, phone FROM users WHERE id = ${id} AND deleted_at IS NULL FOR NO KEY UPDATE`);
}

/** Deletes the user's sessions, sign-in code and phone. The row stays, because records refer to it. */
export async function eraseUser({ db, clock }, { id, phone }) {
  await db.queryRows(sql`
    WITH deleted_sessions AS (DELETE FROM sessions WHERE user_id = ${id}),
      deleted_codes AS (DELETE FROM auth_codes WHERE phone = ${phone})
    UPDATE users SET phone = NULL, deleted_at = ${clock.getInstant()} WHERE id = ${id}`);
}

/** A code is kept for an hour, which is longer than both its lifetime and the resend interval. */
export async function deleteExpiredAuthRows({ db, clock }) {
  const now = clock.getInstant();
  await db.queryRows(
    sql`DELETE FROM auth_codes WHERE created_at < ${now}::timestamptz - interval '1 hour'`,
  );
  await db.queryRows(sql`DELETE FROM sessions WHERE expires_at <= ${now}`);
  await db.queryRows(
    sql`DELETE FROM rate_limits WHERE expire < ${Date.parse(now)}`,
  );
}
