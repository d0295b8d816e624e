import { useCallback, useSyncExternalStore } from 'react';

// Shorter than a second, so that timer drift never skips a displayed value.
const TICK_INTERVAL_MS = 250;

function subscribeUntil(endTimeMs, listener) {
  const intervalId = setInterval(() => {
    if (Date.now() >= endTimeMs) {
      clearInterval(intervalId);
    }
    listener();
  }, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Counts down to `endTimeMs` by the clock, because timers stop while the app is in the background. */
export function useRemainingSeconds(endTimeMs) {
  return useSyncExternalStore(
    useCallback(listener => subscribeUntil(endTimeMs, listener), [endTimeMs]),
    () => Math.max(0, Math.ceil((endTimeMs - Date.now()) / 1000)),
  );
}
