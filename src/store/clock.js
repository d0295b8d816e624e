// Polling also follows device sleep and clock changes, which one long timeout would miss.
const TICK_INTERVAL_MS = 5_000;

const listeners = new Set();
let intervalId;

/** Calls `listener` on every tick of one shared timer. Returns the function that unsubscribes it. */
export function subscribeToClock(listener) {
  if (listeners.size === 0) {
    intervalId = setInterval(
      () => listeners.forEach(notifyListener => notifyListener()),
      TICK_INTERVAL_MS,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(intervalId);
    }
  };
}
