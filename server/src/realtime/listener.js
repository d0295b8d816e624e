// Receives the events of every server process on a dedicated LISTEN connection.
import pg from 'pg';
import { listenForEvents } from './queries.js';

const TIMEOUT_MS = 5_000;
const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 15_000;

/**
 * Calls `onEvent(event)` for each event, and `onConnect()` whenever listening starts, since events
 * sent before then are lost. Resolves to `stopListener` after the first connection attempt.
 */
export async function startEventListener(
  { config, logger },
  { onEvent, onConnect },
) {
  let currentClient = null;
  let timeout;

  function dispatchEvents({ payload }) {
    try {
      JSON.parse(payload).forEach(event => onEvent(event));
    } catch (error) {
      logger.error({ err: error }, 'NOTIFY payload was not dispatched');
    }
  }

  function scheduleReconnect(client, error) {
    if (client === currentClient) {
      logger.warn({ err: error }, 'LISTEN connection failed');
      stopListener();
      timeout = setTimeout(connectClient, RECONNECT_DELAY_MS);
    }
  }

  // An idle connection that a firewall dropped reports nothing until it is used.
  function scheduleHealthCheck(client) {
    if (client === currentClient) {
      timeout = setTimeout(() => {
        listenForEvents(client).then(
          () => scheduleHealthCheck(client),
          error => scheduleReconnect(client, error),
        );
      }, HEALTH_CHECK_INTERVAL_MS);
    }
  }

  async function connectClient() {
    const client = new pg.Client({
      connectionString: config.DATABASE_URL,
      application_name: `dawnstall_listener_${process.pid}`,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    currentClient = client;
    client.on('notification', dispatchEvents);
    client.on('error', error => scheduleReconnect(client, error));
    try {
      await client.connect();
      await listenForEvents(client);
    } catch (error) {
      scheduleReconnect(client, error);
      return;
    }
    scheduleHealthCheck(client);
    onConnect();
  }

  function stopListener() {
    const client = currentClient;
    currentClient = null;
    clearTimeout(timeout);
    return client?.end();
  }

  await connectClient();
  return stopListener;
}
