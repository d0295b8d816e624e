import { setTimeout as delay } from 'node:timers/promises';

/** Tracks `fetch`. Returns a function that waits for the requests in progress and those they start. */
export function trackRequests() {
  const sendRequest = fetch;
  const responsePromises = new Set();

  globalThis.fetch = (...args) => {
    const responsePromise = sendRequest(...args);
    responsePromises.add(responsePromise);
    return responsePromise.finally(() =>
      responsePromises.delete(responsePromise),
    );
  };

  return async function waitForRequests() {
    do {
      await Promise.allSettled(responsePromises);
      await delay();
    } while (responsePromises.size > 0);
  };
}
