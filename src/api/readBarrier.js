// The screens add queued records to what they read. That sum is right only if each read is known to
// precede or follow each record's arrival at the server, so reads never overlap queued writes.
import { flushQueueDisplay, useOfflineQueueStore } from '../store/offlineQueue';

let writeCount = 0;
let isBlocked = false;
const waitingReaders = [];

export class ReadBarrierError extends Error {}

/** Call before sending a queued record. New reads wait, and those in flight are repeated. */
export function blockReads() {
  writeCount += 1;
  isBlocked = true;
}

export function unblockReads() {
  // The screens must know that a record has synced before a read can include it.
  flushQueueDisplay();
  isBlocked = false;
  waitingReaders.splice(0).forEach(resumeReader => resumeReader());
}

export function getWriteCount() {
  return writeCount;
}

/** Resolves to the `writeCount` at which a read may start. Rejects while a response is lost. */
export async function waitForQueuedWrites(businessId) {
  while (isBlocked) {
    await new Promise(resolve => waitingReaders.push(resolve));
  }
  const unacknowledgedItem = useOfflineQueueStore
    .getState()
    .items.find(
      item => item.businessId === businessId && item.isUnacknowledged,
    );
  if (unacknowledgedItem) {
    throw new ReadBarrierError(
      `queue item (${unacknowledgedItem.id}) was sent without a response`,
    );
  }
  return writeCount;
}
