import { STATUS_CODES } from 'node:http';
import { WebSocketServer } from 'ws';
import { createDatabase } from '../db/database.js';
import { resolveClientAddress } from '../http/client-address.js';
import { createRequestLimits } from '../http/request-limits.js';
import { findSession } from '../modules/auth/sessions.js';
import { acceptConnection, pingConnection } from './connection.js';
import {
  dispatchEvent,
  requestResync,
  revalidateConnections,
} from './dispatch.js';
import { startEventListener } from './listener.js';
import { CLOSE_CODES, readAuthToken } from './protocol.js';
import { createRegistry } from './registry.js';

const SOCKET_PATH = '/socket/websocket';
const MAX_FRAME_BYTES = 4_096;
const MAX_SOCKETS_PER_USER = 10;
const CLOSE_TIMEOUT_MS = 1_000;
const PING_INTERVAL_MS = 30_000;

/** Other requests with an `Upgrade` header, such as `h2c`, are served as plain HTTP. */
export function isSocketRequest(request) {
  return request.url.split('?')[0] === SOCKET_PATH;
}

function refuseUpgrade(tcpSocket, status) {
  tcpSocket.end(
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Length: 0\r\n\r\n`,
    () => tcpSocket.destroy(),
  );
}

/** Serves the Phoenix socket on `httpServer`. Resolves to `stopRealtimeServer`. */
export async function startRealtimeServer(
  httpServer,
  { pool, config, clock, logger },
) {
  const registry = createRegistry();
  const context = { db: createDatabase(pool), config, clock, logger, registry };
  const socketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
    handleProtocols: () => 'phoenix',
  });

  const { runSessionLookup } = createRequestLimits(config);

  async function upgradeRequest(request, tcpSocket, head) {
    const token = readAuthToken(request);
    const clientAddress = resolveClientAddress(
      {
        peerAddress: tcpSocket.remoteAddress,
        forwardedFor: request.headers['x-forwarded-for'],
      },
      config.TRUSTED_PROXY_COUNT,
    );
    const session =
      token &&
      (await runSessionLookup(clientAddress, () =>
        findSession(context, token),
      ));
    if (!session) {
      refuseUpgrade(tcpSocket, 401);
    } else if (
      registry.listUserConnections(session.userId).length >=
      MAX_SOCKETS_PER_USER
    ) {
      refuseUpgrade(tcpSocket, 429);
    } else {
      socketServer.handleUpgrade(request, tcpSocket, head, socket =>
        acceptConnection(context, socket, { ...session, token }),
      );
    }
  }

  httpServer.on('upgrade', (request, tcpSocket, head) => {
    // Node removes its own listener on upgrade, and an `error` event without one ends the process.
    tcpSocket.on('error', () => tcpSocket.destroy());
    upgradeRequest(request, tcpSocket, head).catch(error => {
      logger.warn({ err: error }, 'socket upgrade failed');
      refuseUpgrade(tcpSocket, error.status ?? 503);
    });
  });
  const pingInterval = setInterval(() => {
    const connections = registry.listConnections();
    connections.forEach(pingConnection);
    revalidateConnections(context, connections);
  }, PING_INTERVAL_MS);
  const stopListener = await startEventListener(context, {
    onEvent: event => dispatchEvent(context, event),
    onConnect: () => requestResync(context),
  });

  return function stopRealtimeServer() {
    clearInterval(pingInterval);
    socketServer.close();
    socketServer.clients.forEach(socket => socket.close(CLOSE_CODES.goingAway));
    return stopListener();
  };
}
