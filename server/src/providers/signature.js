// Requests to a gateway and its webhooks carry an HMAC-SHA256 of `<timestamp>.<body>`.
import { createHmac, timingSafeEqual } from 'node:crypto';

export const TIMESTAMP_HEADER = 'X-Dawnstall-Timestamp';
export const SIGNATURE_HEADER = 'X-Dawnstall-Signature';
export const TIMESTAMP_TOLERANCE_SECONDS = 300;

function calculateSignature(secret, timestamp, body) {
  return createHmac('sha256', secret)
    .update(`${timestamp}.`)
    .update(body)
    .digest();
}

export function createSignedHeaders(secret, body, epochMs = Date.now()) {
  const timestamp = String(Math.floor(epochMs / 1000));
  return {
    'Content-Type': 'application/json',
    [TIMESTAMP_HEADER]: timestamp,
    [SIGNATURE_HEADER]: calculateSignature(secret, timestamp, body).toString(
      'hex',
    ),
  };
}

export function isSignatureValid(secret, { timestamp, signature, body }) {
  return (
    /^\d+$/.test(timestamp) &&
    Math.abs(Date.now() / 1000 - Number(timestamp)) <=
      TIMESTAMP_TOLERANCE_SECONDS &&
    /^[0-9a-f]{64}$/i.test(signature) &&
    timingSafeEqual(
      Buffer.from(signature, 'hex'),
      calculateSignature(secret, timestamp, body),
    )
  );
}
