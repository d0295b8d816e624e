import { randomInt } from 'node:crypto';

/** Resolves to the body of a successful response, and throws for a refusal. */
export async function readSuccessBody(responsePromise) {
  const { status, body } = await responsePromise;
  if (status >= 400) {
    throw new Error(`request failed with status ${status}: ${body.message}`);
  }
  return body;
}

export function generatePhone() {
  return `+8618${String(randomInt(1e9)).padStart(9, '0')}`;
}

/** Resolves to the statuses of concurrent requests, in ascending order. */
export async function listStatuses(responsePromises) {
  const responses = await Promise.all(responsePromises);
  return responses.map(response => response.status).sort();
}

/** Returns a refusal's status and error code, such as `409 stock_shortage`. */
export function describeRefusal({ status, body }) {
  return `${status} ${body.code}`;
}

/** Follows `nextCursor` to the end of the list at `path`. */
export async function listAllItems(client, path, query = {}) {
  const { items, nextCursor } = await readSuccessBody(
    client.get(`${path}?${new URLSearchParams(query)}`),
  );
  return nextCursor
    ? [
        ...items,
        ...(await listAllItems(client, path, { ...query, cursor: nextCursor })),
      ]
    : items;
}
