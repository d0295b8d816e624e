import sql from 'sql-template-tag';

export async function notifyListeners(pool, payloads) {
  await pool.query(sql`
    SELECT pg_notify('dawnstall_events', payload) FROM unnest(${payloads}::text[]) payload`);
}

export async function listenForEvents(client) {
  await client.query('LISTEN dawnstall_events');
}

/** Returns the unexpired sessions among `tokenHashes`, each with its user's `businessIds`. */
export function listSessionAccess({ db }, { tokenHashes, now }) {
  return db.queryRows(sql`
    SELECT token_hash, ARRAY(
      SELECT business_id::text FROM members
      WHERE members.user_id = sessions.user_id AND status = 'active'
    ) AS business_ids
    FROM sessions WHERE token_hash = ANY (${tokenHashes}) AND expires_at > ${now}`);
}
