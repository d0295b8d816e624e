import { addMilliseconds } from '@dawnstall/domain/dates';

/**
 * Creates a job that calls `processItem(context, item)` for each due item.
 * `claimDueItem(context, { now, retryAt })` returns one item that is due at `now` and postpones it
 * to `retryAt`, so an item is retried after `retryDelayMs` unless `processItem` completes it.
 */
export function createRetryJob({
  retryDelayMs,
  claimDueItem,
  processItem,
  ...job
}) {
  return {
    ...job,
    async run(context, signal) {
      const now = context.clock.getInstant();
      while (!signal.aborted) {
        const retryAt = addMilliseconds(
          context.clock.getInstant(),
          retryDelayMs,
        );
        const item = await claimDueItem(context, { now, retryAt });
        if (!item) {
          return;
        }
        await processItem(context, item);
      }
    },
  };
}
