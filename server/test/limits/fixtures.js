import { randomUUID } from 'node:crypto';
import { inject, onTestFinished } from 'vitest';
import { pool } from '../support/app.js';
import { createHttpClient } from '../support/http-businesses.js';
import { startSocketServer, waitUntil } from '../support/realtime.js';

/** Starts a server on which no wait times out unless `environment` or `databaseSettings` says so. */
export async function startLimitedServer(
  business,
  { environment, databaseSettings } = {},
) {
  const databaseUrl = new URL(inject('databaseUrl'));
  Object.entries({
    lock_timeout: 60_000,
    statement_timeout: 60_000,
    ...databaseSettings,
  }).forEach(([name, value]) => databaseUrl.searchParams.set(name, value));
  const { port } = await startSocketServer(business, 0, {
    DATABASE_URL: databaseUrl.href,
    REQUEST_QUEUE_TIMEOUT_MS: '600000',
    LOG_LEVEL: 'silent',
    ...environment,
  });
  const url = `http://127.0.0.1:${port}`;
  return { url, createClient: ({ headers }) => createHttpClient(headers, url) };
}

/** Runs `lockStatement` in a transaction that stays open until `releaseLock` or the test's end. */
export async function holdLock(lockStatement, values) {
  const client = await pool.connect();
  await client.query('BEGIN');
  await client.query(lockStatement, values);
  onTestFinished(() => client.release(true));
  return {
    releaseLock: () => client.query('ROLLBACK'),
    /** Only the first waiter is blocked by the holder. The others are blocked by that waiter. */
    async listWaitingPids() {
      const { rows } = await pool.query(
        `WITH RECURSIVE blocked AS (
           SELECT $1::integer AS pid
           UNION
           SELECT activity.pid FROM pg_stat_activity activity, blocked
           WHERE activity.wait_event_type = 'Lock' AND blocked.pid = ANY (pg_blocking_pids(activity.pid))
         )
         SELECT pid FROM blocked WHERE pid <> $1`,
        [client.processID],
      );
      return rows.map(row => row.pid);
    },
  };
}

export function holdBusinessLock(business) {
  return holdLock('SELECT FROM businesses WHERE id = $1 FOR NO KEY UPDATE', [
    business.id,
  ]);
}

export function waitForLockWaiters(lock, waiterCount) {
  return waitUntil(
    async () => (await lock.listWaitingPids()).length >= waiterCount,
  );
}

export function postCounterparty(client, id = randomUUID()) {
  return client.post('/counterparties', { id, name: id });
}
