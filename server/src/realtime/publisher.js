// Sends committed events to every server process, with at most one NOTIFY statement per interval.
import { delay, memoize } from 'es-toolkit';
import { notifyListeners } from './queries.js';

const BATCH_INTERVAL_MS = 25;
const RETRY_DELAY_MS = 500;
const MAX_ATTEMPT_COUNT = 3;
/** PostgreSQL refuses a NOTIFY payload of 8000 bytes. */
const MAX_PAYLOAD_BYTES = 7_900;

/** An event that exceeds a payload on its own loses its `ids`, and still makes clients refetch. */
function serializeEvent(event) {
  const json = JSON.stringify(event);
  return Buffer.byteLength(json) < MAX_PAYLOAD_BYTES
    ? json
    : JSON.stringify({ ...event, ids: {} });
}

/** Packs `serializedEvents` into JSON arrays that each fit one payload. */
function createPayloads(serializedEvents) {
  const batches = [];
  let remainingBytes = 0;
  for (const json of serializedEvents) {
    const byteCount = Buffer.byteLength(json) + 1;
    if (byteCount > remainingBytes) {
      batches.push([]);
      remainingBytes = MAX_PAYLOAD_BYTES;
    }
    batches.at(-1).push(json);
    remainingBytes -= byteCount;
  }
  return batches.map(batch => `[${batch.join(',')}]`);
}

function createEventPublisher({ pool, logger }) {
  const queuedEvents = new Set();
  let drainPromise = null;

  async function sendPayloads(payloads, attemptCount = 1) {
    try {
      await notifyListeners(pool, payloads);
    } catch (error) {
      logger.warn({ err: error, attemptCount }, 'NOTIFY failed');
      if (attemptCount < MAX_ATTEMPT_COUNT) {
        await delay(RETRY_DELAY_MS);
        await sendPayloads(payloads, attemptCount + 1);
      }
    }
  }

  async function drainQueue() {
    while (queuedEvents.size > 0) {
      const payloads = createPayloads(queuedEvents);
      queuedEvents.clear();
      await sendPayloads(payloads);
      await delay(BATCH_INTERVAL_MS);
    }
    drainPromise = null;
  }

  return {
    /** Queues `events` and returns at once. Identical queued events are sent once. */
    sendEvents(events) {
      events.forEach(event => queuedEvents.add(serializeEvent(event)));
      if (queuedEvents.size > 0) {
        drainPromise ??= drainQueue();
      }
    },
    waitUntilDrained: () => drainPromise,
  };
}

/** Returns the one publisher of `pool`, so that shutdown can drain it before the pool closes. */
export const getEventPublisher = memoize(createEventPublisher, {
  cache: new WeakMap(),
  getCacheKey: ({ pool }) => pool,
});
