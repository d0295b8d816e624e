const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Schedules `callback` with exponential backoff and jitter. At most one retry is scheduled. */
export function createRetryTimer(callback) {
  let retryDelayMs = INITIAL_DELAY_MS;
  let timeout = null;

  function runRetry() {
    timeout = null;
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_DELAY_MS);
    callback();
  }

  return {
    scheduleRetry() {
      timeout ??= setTimeout(
        runRetry,
        retryDelayMs * (0.5 + Math.random() / 2),
      );
    },
    cancelRetry() {
      clearTimeout(timeout);
      timeout = null;
      retryDelayMs = INITIAL_DELAY_MS;
    },
  };
}
