import { createApp, createContext } from './app.js';
import { systemClock } from './clock.js';
import { parseProductionConfig } from './config.js';
import { createPool } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { runUntilSignal, startServer } from './lifecycle.js';
import { createBufferedOutput, createLogger } from './logger.js';
import { registerSigningKey } from './modules/hash-chain/signing-keys.js';
import { createProviders } from './providers/index.js';
import { jobs } from './scheduled-jobs.js';

await runUntilSignal(async () => {
  const config = parseProductionConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL, createBufferedOutput());
  await migrateDatabase(config.DATABASE_URL, logger);
  const providers = createProviders(config);
  const pool = createPool(config, logger);
  const dependencies = { pool, config, providers, clock: systemClock, logger };
  await registerSigningKey(createContext(dependencies));
  return startServer(createApp(dependencies), dependencies, jobs);
});
