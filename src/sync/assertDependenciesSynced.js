import { RuleError } from '@dawnstall/domain/errors';
import { findQueueItem, isUnsynced } from '../store/offlineQueue';

/** For a request that bypasses the offline queue: the server must have the records that it names. */
export function assertDependenciesSynced(recordIds) {
  const queueItem = recordIds
    .map(findQueueItem)
    .find(item => item && isUnsynced(item));
  if (queueItem) {
    throw new RuleError(
      'receipt_dependency_unsynced',
      `${queueItem.type} (${queueItem.id}) is still queued`,
    );
  }
}
