// Version 2 of the Phoenix channel protocol: a frame is [joinRef, ref, topic, event, payload].
import { z } from 'zod';
import { idSchema } from '../http/schemas.js';

const MAX_BUFFERED_BYTES = 1024 * 1024;
const TOKEN_PROTOCOL = /base64url\.bearer\.phx\.([^,\s]+)/;

export const CLOSE_CODES = {
  goingAway: 1001,
  invalidPayload: 1007,
  policyViolation: 1008,
};

const refSchema = z.union([z.string(), z.number()]).nullable();
const frameSchema = z
  .tuple([refSchema, refSchema, z.string(), z.string(), z.unknown()])
  .transform(([joinRef, ref, topic, event, payload]) => ({
    joinRef,
    ref,
    topic,
    event,
    payload,
  }));

/** Returns the frame's fields, or undefined when `data` is not a frame. */
export function parseFrame(data) {
  try {
    return frameSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

export function parseBusinessId(topic) {
  return idSchema.safeParse(topic.match(/^trade:(.+)$/)?.[1]).data;
}

export function readAuthToken(request) {
  const encodedToken =
    request.headers['sec-websocket-protocol']?.match(TOKEN_PROTOCOL)?.[1];
  return encodedToken && Buffer.from(encodedToken, 'base64url').toString();
}

/** Drops a socket whose client has stopped reading, which would otherwise buffer without limit. */
export function sendFrame(
  socket,
  { joinRef = null, ref = null, topic, event, payload = {} },
) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(JSON.stringify([joinRef, ref, topic, event, payload]));
  }
}

export function sendOkReply(socket, frame) {
  sendFrame(socket, {
    ...frame,
    event: 'phx_reply',
    payload: { status: 'ok', response: {} },
  });
}

export function sendErrorReply(socket, frame, reason) {
  sendFrame(socket, {
    ...frame,
    event: 'phx_reply',
    payload: { status: 'error', response: { reason } },
  });
}

export function sendChannelClose(socket, { joinRef, topic }) {
  sendFrame(socket, { joinRef, ref: joinRef, topic, event: 'phx_close' });
}
