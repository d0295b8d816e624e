import { once } from 'node:events';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import { createContext } from './app.js';
import { StartupError } from './errors.js';
import { startJobs } from './jobs/scheduler.js';
import { getEventPublisher } from './realtime/publisher.js';
import { isSocketRequest, startRealtimeServer } from './realtime/server.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 100;
// Longer than a proxy's usual 60 s, so that it never reuses a connection that the server has closed.
const KEEP_ALIVE_TIMEOUT_MS = 120_000;
const HEADERS_TIMEOUT_MS = 30_000;
const RECEIVE_CHECK_INTERVAL_MS = 1_000;

/**
 * Serves `app` and the realtime socket, and schedules `jobs`. The returned `stopServer` closes the
 * sockets, lets requests and jobs in progress finish and publish their events, then closes `pool`.
 */
export async function startServer(app, dependencies, jobs = []) {
  const { config, pool, logger } = dependencies;
  const server = serve({
    fetch: app.fetch,
    hostname: config.HOST,
    port: config.PORT,
    serverOptions: {
      shouldUpgradeCallback: isSocketRequest,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      headersTimeout: Math.min(
        HEADERS_TIMEOUT_MS,
        config.REQUEST_RECEIVE_TIMEOUT_MS,
      ),
      requestTimeout: config.REQUEST_RECEIVE_TIMEOUT_MS,
      connectionsCheckingInterval: RECEIVE_CHECK_INTERVAL_MS,
    },
  });
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new StartupError(
      `Cannot listen on ${config.HOST}:${config.PORT} (${cause.code}). Set HOST and PORT.`,
      { cause },
    );
  }
  const stopRealtimeServer = await startRealtimeServer(server, dependencies);
  const stopJobs = startJobs(createContext(dependencies), jobs);
  const { port } = server.address();
  logger.info({ host: config.HOST, port }, 'server started');

  async function stopServer() {
    const timeout = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    const idleCheck = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    await Promise.all([
      promisify(server.close).call(server),
      stopRealtimeServer(),
      stopJobs(),
    ]);
    clearTimeout(timeout);
    clearInterval(idleCheck);
    await getEventPublisher(dependencies).waitUntilDrained();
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
