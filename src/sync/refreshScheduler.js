const COALESCE_DELAY_MS = 150;
const MIN_INTERVAL_MS = 1_000;

/**
 * Coalesces calls of `scheduleRefresh` into calls of `refresh`, at most one in `MIN_INTERVAL_MS`.
 * A scheduled refresh waits while `shouldDefer()` is true.
 */
export function createRefreshScheduler({ refresh, shouldDefer }) {
  let isScheduled = false;
  let timeout = null;

  function runScheduledRefresh() {
    if (!isScheduled) {
      timeout = null;
    } else if (shouldDefer()) {
      timeout = setTimeout(runScheduledRefresh, COALESCE_DELAY_MS);
    } else {
      isScheduled = false;
      timeout = setTimeout(runScheduledRefresh, MIN_INTERVAL_MS);
      refresh();
    }
  }

  return {
    scheduleRefresh() {
      isScheduled = true;
      timeout ??= setTimeout(runScheduledRefresh, COALESCE_DELAY_MS);
    },
    cancelRefresh() {
      isScheduled = false;
      clearTimeout(timeout);
      timeout = null;
    },
  };
}
