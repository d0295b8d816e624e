// Delivers events to this process's channels, and ends those whose access has ended.
import { closeChannel } from './connection.js';
import { CLOSE_CODES, sendFrame } from './protocol.js';
import { listSessionAccess } from './queries.js';

function sendEvent({ connection, topic, isJoined }, { name, ids }) {
  if (isJoined) {
    sendFrame(connection.socket, { topic, event: name, payload: ids });
  }
}

function listChannels(connections) {
  return connections.flatMap(connection => [...connection.channels]);
}

/** Closes the sockets of revoked or expired sessions, and the channels of former members. */
export async function revalidateConnections(context, connections) {
  if (connections.length === 0) {
    return;
  }
  // A channel that joins during the query may rely on a membership that is newer than its result.
  const channels = listChannels(connections).filter(
    channel => channel.isJoined,
  );
  try {
    const sessions = await listSessionAccess(context, {
      tokenHashes: connections.map(connection => connection.tokenHash),
      now: context.clock.getInstant(),
    });
    const businessIdsByTokenHash = new Map(
      sessions.map(session => [session.tokenHash, session.businessIds]),
    );
    for (const { socket, tokenHash } of connections) {
      if (!businessIdsByTokenHash.has(tokenHash)) {
        socket.close(CLOSE_CODES.policyViolation, 'unauthenticated');
      }
    }
    for (const channel of channels) {
      const businessIds = businessIdsByTokenHash.get(
        channel.connection.tokenHash,
      );
      if (!businessIds?.includes(channel.businessId)) {
        closeChannel(context, channel);
      }
    }
  } catch (error) {
    context.logger.warn({ err: error }, 'socket revalidation failed');
  }
}

export function dispatchEvent(context, event) {
  const { registry } = context;
  const { businessId, clientId, name, ids } = event;
  if (name === 'session_revoked') {
    revalidateConnections(context, registry.listUserConnections(ids.userId));
    return;
  }
  for (const channel of registry.listBusinessChannels(businessId)) {
    if (name === 'member_removed' && channel.connection.userId === ids.userId) {
      sendEvent(channel, event);
      closeChannel(context, channel);
    } else if (!clientId || channel.clientId !== clientId) {
      sendEvent(channel, event);
    }
  }
}

/** Tells every client that still has access to refetch, after events may have been lost. */
export async function requestResync(context) {
  const connections = context.registry.listConnections();
  await revalidateConnections(context, connections);
  for (const channel of listChannels(connections)) {
    sendEvent(channel, { name: 'resync_required' });
  }
}
