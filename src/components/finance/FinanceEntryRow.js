import { SyncBadge } from '../SyncBadge';

export function QueuedFinanceEntryRow({ queueItem }) {
  return <SyncBadge queueItem={queueItem} />;
}
