import sql from 'sql-template-tag';

/** The lock orders processes that start together, and does not wait for a running backup. */
export async function lockSigningKeys({ db }) {
  await db.queryRows(sql`LOCK TABLE chain_signing_keys IN EXCLUSIVE MODE`);
  return db.queryRows(
    sql`SELECT key_id, created_at FROM chain_signing_keys ORDER BY created_at`,
  );
}

export async function insertSigningKey({ db, clock }, { keyId, publicKey }) {
  await db.queryRows(sql`
    INSERT INTO chain_signing_keys (key_id, public_key, created_at)
    VALUES (${keyId}, ${publicKey}, ${clock.getInstant()}) ON CONFLICT DO NOTHING`);
}
