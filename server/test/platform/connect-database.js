import { inject, onTestFinished } from 'vitest';
import { createDatabase, createPool } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';

/** One connection, so that each statement runs on the one that the previous statement used. */
export function connectDatabase() {
  const pool = createPool(
    { DATABASE_URL: inject('databaseUrl'), DATABASE_POOL_SIZE: 1 },
    createLogger('silent'),
  );
  onTestFinished(() => pool.end());
  return createDatabase(pool);
}
