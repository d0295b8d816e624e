import { Semaphore } from 'es-toolkit';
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

  function waitForSlot(semaphore) {
    return new Promise((resolve, reject) => {
      const acquisition = semaphore.acquire();
      const timeout = setTimeout(() => {
        reject(createRefusal());
        acquisition.then(() => semaphore.release());
      }, queueTimeoutMs);
      acquisition.then(() => {
        clearTimeout(timeout);
        resolve();
      });
    });
  }

  async function runInSlot(semaphore, task) {
    await (semaphore.available > 0
      ? semaphore.acquire()
      : waitForSlot(semaphore));
    try {
      return await task();
    } finally {
      semaphore.release();
    }
  }

  return async function runLimited(key, task) {
    const queue = queuesByKey.get(key) ?? {
      semaphore: new Semaphore(concurrency),
      taskCount: 0,
    };
    if (queue.taskCount >= concurrency + maxQueueSize) {
      throw createRefusal();
    }
    queuesByKey.set(key, queue);
    queue.taskCount += 1;
    try {
      return await runInSlot(queue.semaphore, task);
    } finally {
      queue.taskCount -= 1;
      if (queue.taskCount === 0) {
        queuesByKey.delete(key);
      }
    }
  };
}
