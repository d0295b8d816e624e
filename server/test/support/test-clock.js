// Jest and Playwright run on a clock that starts at a fixed instant and advances at the real rate.

/** 13:00 on Wednesday 16 December 2026 in Shanghai, far from the end of a day, week or month. */
const START_INSTANT = '2026-12-16T05:00:00.000Z';

/** Returns the test clock's offset from the system clock. Child processes inherit it. */
export function getClockOffsetMs() {
  process.env.TEST_CLOCK_OFFSET_MS ??= Date.parse(START_INSTANT) - Date.now();
  return Number(process.env.TEST_CLOCK_OFFSET_MS);
}

/** Adds `offsetMs` to `Date.now()` and `new Date()`. It has no free variable, so a page can run it. */
export function shiftClock(offsetMs) {
  const getSystemTimeMs = Date.now;
  Date.now = () => getSystemTimeMs() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) =>
      Reflect.construct(
        target,
        args.length > 0 ? args : [Date.now()],
        newTarget,
      ),
  });
}
