// Answers the frames of one authenticated socket.
import { idSchema } from '../http/schemas.js';
import { findSession } from '../modules/auth/sessions.js';
import {
  CLOSE_CODES,
  parseBusinessId,
  parseFrame,
  sendChannelClose,
  sendErrorReply,
  sendOkReply,
} from './protocol.js';

const MAX_CHANNELS_PER_SOCKET = 5;
const MAX_FRAMES_PER_PING_INTERVAL = 120;

function findChannel(connection, topic) {
  return [...connection.channels].find(channel => channel.topic === topic);
}

/** Ends `channel`, which the phoenix client does not rejoin. A join in progress is refused. */
export function closeChannel({ registry }, channel) {
  if (channel && registry.removeChannel(channel) && channel.isJoined) {
    sendChannelClose(channel.connection.socket, channel);
  }
}

async function findRefusalReason(context, { connection, businessId }) {
  if (connection.channels.size > MAX_CHANNELS_PER_SOCKET) {
    return 'too_many_channels';
  }
  try {
    const session = await findSession(context, connection.token, businessId);
    if (!session) {
      return 'unauthenticated';
    }
    return session.permission ? undefined : 'not_a_member';
  } catch (error) {
    context.logger.warn({ err: error, businessId }, 'channel join failed');
    return 'unavailable';
  }
}

async function joinChannel(context, connection, frame) {
  const businessId = parseBusinessId(frame.topic);
  if (!businessId) {
    sendErrorReply(connection.socket, frame, 'unknown_topic');
    return;
  }
  closeChannel(context, findChannel(connection, frame.topic));
  const channel = {
    connection,
    businessId,
    topic: frame.topic,
    joinRef: frame.joinRef,
    clientId: idSchema.safeParse(frame.payload?.clientId).data,
    isJoined: false,
  };
  // Registered before the membership query, so that a removal during the query still finds it.
  context.registry.addChannel(channel);
  const reason = await findRefusalReason(context, channel);
  if (reason || !connection.channels.has(channel)) {
    context.registry.removeChannel(channel);
    sendErrorReply(connection.socket, frame, reason ?? 'channel_closed');
  } else {
    channel.isJoined = true;
    sendOkReply(connection.socket, frame);
  }
}

function answerFrame(context, connection, frame) {
  const { socket } = connection;
  if (frame.event === 'heartbeat') {
    sendOkReply(socket, frame);
  } else if (frame.event === 'phx_join') {
    joinChannel(context, connection, frame);
  } else if (frame.event === 'phx_leave') {
    sendOkReply(socket, frame);
    const channel = findChannel(connection, frame.topic);
    if (channel?.joinRef === frame.joinRef) {
      closeChannel(context, channel);
    }
  } else {
    sendErrorReply(socket, frame, 'unknown_event');
  }
}

function receiveMessage(context, connection, data) {
  const { socket } = connection;
  if (socket.readyState !== socket.OPEN) {
    return;
  }
  connection.frameCount += 1;
  const frame = parseFrame(data);
  if (!frame) {
    socket.close(CLOSE_CODES.invalidPayload, 'invalid_frame');
  } else if (connection.frameCount > MAX_FRAMES_PER_PING_INTERVAL) {
    socket.close(CLOSE_CODES.policyViolation, 'too_many_frames');
  } else {
    answerFrame(context, connection, frame);
  }
}

export function acceptConnection(
  context,
  socket,
  { token, tokenHash, userId },
) {
  const connection = {
    socket,
    token,
    tokenHash,
    userId,
    channels: new Set(),
    frameCount: 0,
    isAwaitingPong: false,
  };
  context.registry.addConnection(connection);
  socket.on('message', data => receiveMessage(context, connection, data));
  socket.on('pong', () => {
    connection.isAwaitingPong = false;
  });
  socket.on('error', error =>
    context.logger.info({ err: error, userId }, 'socket failed'),
  );
  socket.on('close', () => context.registry.removeConnection(connection));
}

/** Pings the client, or drops its socket when the previous ping is unanswered. */
export function pingConnection(connection) {
  if (connection.isAwaitingPong) {
    connection.socket.terminate();
    return;
  }
  connection.isAwaitingPong = true;
  connection.frameCount = 0;
  connection.socket.ping();
}
