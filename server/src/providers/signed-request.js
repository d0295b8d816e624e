import { createSignedHeaders } from './signature.js';

const DEFAULT_TIMEOUT_MS = 8_000;

/** Posts `payload` to `url` as signed JSON, and resolves to the response's text. */
export async function postSignedRequest(
  { url, secret, timeoutMs = DEFAULT_TIMEOUT_MS },
  payload,
) {
  const body = JSON.stringify(payload);
  const response = await fetch(url, {
    method: 'POST',
    headers: createSignedHeaders(secret, body),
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

/** The message of a `SyntaxError` quotes the text, which may hold bank or identity numbers. */
function parseReply(url, responseText) {
  try {
    return JSON.parse(responseText);
  } catch {
    throw new Error(`gateway (${url.host}) answered with invalid JSON`);
  }
}

/** Posts `payload` to `path` under `gateway.url`, and parses the JSON reply with `replySchema`. */
export async function callGateway(gateway, { path, payload, replySchema }) {
  const url = new URL(gateway.url);
  url.pathname = url.pathname.replace(/\/$/, '') + path;
  const responseText = await postSignedRequest({ ...gateway, url }, payload);
  return replySchema.parse(parseReply(url, responseText));
}
