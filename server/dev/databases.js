import pg from 'pg';
import { runWithClient } from '../src/db/migrate.js';

const UNKNOWN_DATABASE = '3D000';

/** Returns the URL of `databaseName` on the same PostgreSQL server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function runMaintenanceStatement(databaseUrl, buildStatement) {
  const databaseName = decodeURIComponent(
    new URL(databaseUrl).pathname.slice(1),
  );
  return runWithClient(replaceDatabaseName(databaseUrl, 'postgres'), client =>
    client.query(buildStatement(pg.escapeIdentifier(databaseName))),
  );
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runWithClient(databaseUrl, client => client.query('SELECT 1'));
  } catch (error) {
    if (error.cause?.code !== UNKNOWN_DATABASE) {
      throw error;
    }
    await runMaintenanceStatement(
      databaseUrl,
      name => `CREATE DATABASE ${name} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}

export function dropDatabase(databaseUrl) {
  return runMaintenanceStatement(
    databaseUrl,
    name => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}
