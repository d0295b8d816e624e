import { createHmac } from 'node:crypto';

const DEFAULT_TIMEOUT_MS = 8_000;

/** Posts `payload` as JSON, signed with HMAC-SHA256 over `<timestamp>.<body>`. */
export async function postSignedRequest(
  { url, secret, timeoutMs = DEFAULT_TIMEOUT_MS },
  payload,
) {
  const body = JSON.stringify(payload);
  const timestamp = String(Math.floor(Date.now() / 1000));
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      'X-Dawnstall-Timestamp': timestamp,
      'X-Dawnstall-Signature': createHmac('sha256', secret)
        .update(`${timestamp}.${body}`)
        .digest('hex'),
    },
    body,
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(
      `gateway (${new URL(url).host}) answered with status ${response.status}`,
    );
  }
  return responseText;
}
