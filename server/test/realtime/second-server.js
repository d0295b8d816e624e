// Serves the parent's database in a second process, until the parent disconnects.
import { createDevConfig } from '../../dev/config.js';
import { startDevServer } from '../../dev/server.js';

const [, , databaseUrl] = process.argv;
const { port, stopServer } = await startDevServer(
  createDevConfig({ DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' }),
  { shouldSeed: false, shouldRunJobs: false },
);
process.once('disconnect', stopServer);
process.send({ port });
