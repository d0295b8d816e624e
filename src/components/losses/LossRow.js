import { SyncBadge } from '../SyncBadge';

export function QueuedLossRow({ queueItem }) {
  return <SyncBadge queueItem={queueItem} />;
}
