import PQueue from 'p-queue';
import { ApiError } from '../errors.js';

const RETRY_AFTER_SECONDS = 1;

/**
 * Returns `runLimited(key, task)`, which runs at most `concurrency` tasks of one key at a time, in
 * arrival order. It rejects with `refusalStatus`, without running `task`, when `maxQueueSize` tasks
 * of that key are already waiting or when `task` has waited for `queueTimeoutMs`.
 */
export function createConcurrencyLimit({
  name,
  concurrency,
  maxQueueSize,
  queueTimeoutMs,
  refusalStatus = 429,
}) {
  const queuesByKey = new Map();

  function createRefusal() {
    return new ApiError(
      refusalStatus,
      'too_many_requests',
      `concurrency limit (${name}) reached; the request was not processed`,
      { retryAfterSeconds: RETRY_AFTER_SECONDS },
    );
  }

  function enqueueTask(queue, task) {
    if (queue.size >= maxQueueSize) {
      throw createRefusal();
    }
    const controller = new AbortController();
    const timeout = setTimeout(
      () => controller.abort(createRefusal()),
      queueTimeoutMs,
    );
    function startTask() {
      clearTimeout(timeout);
      return task();
    }
    return queue.add(startTask, { signal: controller.signal });
  }

  return async function runLimited(key, task) {
    const queue = queuesByKey.get(key) ?? new PQueue({ concurrency });
    queuesByKey.set(key, queue);
    try {
      return await (queue.pending < concurrency
        ? queue.add(task)
        : enqueueTask(queue, task));
    } finally {
      if (queuesByKey.get(key)?.pending === 0) {
        queuesByKey.delete(key);
      }
    }
  };
}
