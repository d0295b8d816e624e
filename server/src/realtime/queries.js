import sql from 'sql-template-tag';

export async function notifyListeners(pool, payloads) {
  await pool.query(sql`
    SELECT pg_notify('dawnstall_events', payload) FROM unnest(${payloads}::text[]) payload`);
}

export async function listenForEvents(client) {
  await client.query('LISTEN dawnstall_events');
}
