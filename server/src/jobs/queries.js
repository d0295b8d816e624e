import sql from 'sql-template-tag';

/** PostgreSQL releases the lock when `client` disconnects or its process dies. */
export async function tryLockJob(client, name) {
  const { rows } = await client.query(
    sql`SELECT pg_try_advisory_lock(hashtext('job'), hashtext(${name})) AS is_locked`,
  );
  return rows[0].is_locked;
}
