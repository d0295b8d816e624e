import sql from 'sql-template-tag';

/** The lock belongs to the connection, so PostgreSQL releases it when the process dies. */
export async function tryLockJob(client, name) {
  const { rows } = await client.query(
    sql`SELECT pg_try_advisory_lock(hashtext('job'), hashtext(${name})) AS is_locked`,
  );
  return rows[0].is_locked;
}

export async function unlockJob(client, name) {
  await client.query(
    sql`SELECT pg_advisory_unlock(hashtext('job'), hashtext(${name}))`,
  );
}
