import { once } from 'node:events';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import { StartupError } from './errors.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Serves `app`. The returned `stopServer` lets requests in progress finish, then closes `pool`. */
export async function startServer(app, { config, pool, logger }) {
  const server = serve({
    fetch: app.fetch,
    hostname: config.HOST,
    port: config.PORT,
  });
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new StartupError(
      `Cannot listen on ${config.HOST}:${config.PORT} (${cause.code}). Set HOST and PORT.`,
      { cause },
    );
  }
  const { port } = server.address();
  logger.info({ host: config.HOST, port }, 'server started');

  async function stopServer() {
    const timeout = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    await promisify(server.close).call(server);
    clearTimeout(timeout);
    await pool.end();
    logger.info('server stopped');
  }

  return { port, stopServer };
}

/** Runs `start` until SIGINT or SIGTERM. A `StartupError` is printed as one line. */
export async function runUntilSignal(start) {
  try {
    const { stopServer } = await start();
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    await stopServer();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
