import { systemClock } from '../src/clock.js';
import { createPool } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { startServer } from '../src/lifecycle.js';
import { createLogger } from '../src/logger.js';
import { jobs } from '../src/scheduled-jobs.js';
import { createDevApp } from './app.js';
import { createDatabaseIfMissing } from './databases.js';
import { seedDatabase } from './seed/index.js';

/** Creates, migrates and seeds the database, then serves the app with fake providers. */
export async function startDevServer(
  config,
  { shouldSeed = true, shouldRunJobs = true, onSmsCode } = {},
) {
  const logger = createLogger(config.LOG_LEVEL);
  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(config.DATABASE_URL, logger);
  const { app, dependencies } = createDevApp(
    { pool: createPool(config, logger), config, clock: systemClock, logger },
    { onSmsCode },
  );
  if (shouldSeed) {
    await seedDatabase(dependencies);
  }
  return startServer(app, dependencies, shouldRunJobs ? jobs : []);
}
