import { useEffect, useState } from 'react';

/** Counts down by the clock, because timers stop while the user reads the SMS in another app. */
export function useCountdown() {
  const [{ endTimeMs, nowMs }, setTimes] = useState({ endTimeMs: 0, nowMs: 0 });

  useEffect(() => {
    const timeout =
      nowMs < endTimeMs &&
      setTimeout(() => setTimes({ endTimeMs, nowMs: Date.now() }), 1000);
    return () => clearTimeout(timeout);
  }, [endTimeMs, nowMs]);

  function startCountdown(durationSeconds) {
    const startTimeMs = Date.now();
    setTimes({
      endTimeMs: startTimeMs + durationSeconds * 1000,
      nowMs: startTimeMs,
    });
  }

  return {
    remainingSeconds: Math.max(0, Math.ceil((endTimeMs - nowMs) / 1000)),
    startCountdown,
  };
}
