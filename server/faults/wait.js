import { delay } from 'es-toolkit';

export const RECOVERY_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

/** Calls `getResult` until it resolves to a truthy value, and returns that value. */
export async function waitUntil(description, getResult) {
  const deadline = performance.now() + RECOVERY_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `timeout (${RECOVERY_TIMEOUT_MS} ms) expired before ${description}`,
  );
}
