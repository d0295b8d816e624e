import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { StartupError } from '../errors.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(
  new URL('../../migrations', import.meta.url),
);
const CONNECTION_TIMEOUT_MS = 5_000;

/** Runs `callback` on a connection of its own. Throws `StartupError` when it cannot connect. */
export async function runWithClient(databaseUrl, callback) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An `error` event without a listener ends the process, and can precede `callback`. Queries reject.
  client.on('error', noop);
  try {
    await client.connect();
  } catch (cause) {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}). ` +
        'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
      { cause },
    );
  }
  try {
    return await callback(client);
  } finally {
    await client.end();
  }
}

/** Applies pending migrations. Processes that start together wait for each other. */
export function migrateDatabase(databaseUrl, logger) {
  return runWithClient(databaseUrl, dbClient =>
    runner({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: message => logger.debug(message),
    }),
  );
}
