import sql from 'sql-template-tag';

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
