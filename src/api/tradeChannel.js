import { Socket } from 'phoenix';
import { v4 as createUuid } from 'uuid';
import { apiClient } from './client';

const CLIENT_ID_HEADER = 'X-Client-Id';
const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/** Identifies this run of the app, so that the server does not echo its writes back as events. */
export function configureClientId() {
  apiClient.defaults.headers.common[CLIENT_ID_HEADER] = createUuid();
}

// The jitter spreads the reconnections that follow a server restart.
function calculateRetryDelayMs(attemptCount) {
  const delayMs = Math.min(
    INITIAL_RETRY_DELAY_MS * 2 ** (attemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Joins the business's channel and keeps it joined until the returned function is called.
 *
 * - `onJoin()` follows every join. Events sent before it are lost.
 * - `onEvent(eventName)` receives each event.
 * - `onAccessError()` follows a refused or ended channel, and a failed connection, because a
 *   WebSocket does not reveal whether the server answered 401.
 */
export function openTradeChannel(
  { token, businessId },
  { onJoin, onEvent, onAccessError },
) {
  const { baseURL, headers } = apiClient.defaults;
  const socket = new Socket(
    `${baseURL.replace(/^http/, 'ws').replace(/\/$/, '')}/socket`,
    {
      authToken: token,
      reconnectAfterMs: calculateRetryDelayMs,
      rejoinAfterMs: calculateRetryDelayMs,
    },
  );
  const listenerRefs = [
    socket.onError(() => onAccessError()),
    // A broadcast is the only frame without a ref.
    socket.onMessage(({ event, ref }) => ref === null && onEvent(event)),
  ];
  let channel;
  let isClosed = false;

  function joinChannel() {
    channel = socket.channel(`trade:${businessId}`, {
      clientId: headers.common[CLIENT_ID_HEADER],
    });
    channel.onClose(() => {
      if (!isClosed) {
        onAccessError();
        joinChannel();
      }
    });
    channel.join().receive('ok', onJoin).receive('error', onAccessError);
  }

  socket.connect();
  joinChannel();

  return function closeTradeChannel() {
    isClosed = true;
    socket.off(listenerRefs);
    socket.disconnect();
    // Only leaving cancels the timeout of a join that has had no reply.
    channel.leave();
  };
}
