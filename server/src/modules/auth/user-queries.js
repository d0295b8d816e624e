import sql from 'sql-template-tag';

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
