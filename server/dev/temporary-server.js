import { rm } from 'node:fs/promises';
import { createDevConfig } from './config.js';
import { dropDatabase, replaceDatabaseName } from './databases.js';
import { startDevServer } from './server.js';

/** Starts the development server on a free port and a new database, which `stopServer` drops. */
export async function startTemporaryServer(options) {
  const databaseUrl = replaceDatabaseName(
    createDevConfig().DATABASE_URL,
    `dawnstall_test_${process.pid}`,
  );
  await dropDatabase(databaseUrl);
  const config = createDevConfig({
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
  });
  const server = await startDevServer(config, {
    shouldSeed: false,
    ...options,
  });
  return {
    serverUrl: `http://127.0.0.1:${server.port}`,
    databaseUrl,
    async stopServer() {
      await server.stopServer();
      await dropDatabase(databaseUrl);
      await rm(config.UPLOAD_DIRECTORY, { recursive: true, force: true });
    },
  };
}
