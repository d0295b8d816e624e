// The app waits briefly for the server, then continues with the queued record. Tests extend those
// timeouts, so that a slow machine takes the same path as a fast one.

/** As in src/sync/submitRecord.js. */
export const FORM_TIMEOUT_MS = 2_500;
/** As in src/api/receiptData.js. */
const ORDER_TIMEOUT_MS = 2_000;

export const FALLBACK_TIMEOUTS_MS = [FORM_TIMEOUT_MS, ORDER_TIMEOUT_MS];

/** Makes `setTimeout` wait 30 s for each of `delaysMs`. It has no free variable, so a page can run it. */
export function extendTimeouts(delaysMs) {
  globalThis.setTimeout = new Proxy(setTimeout, {
    apply: (startTimer, _receiver, [callback, delayMs, ...args]) =>
      startTimer(
        callback,
        delaysMs.includes(delayMs) ? 30_000 : delayMs,
        ...args,
      ),
  });
}
