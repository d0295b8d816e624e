import { waitFor } from '@testing-library/react-native';
import { restoreState } from '../src/startup';
import { findQueueItem } from '../src/store/offlineQueue';
import { startConnectionMonitor } from '../src/sync/connectionMonitor';
import { startQueueSync } from '../src/sync/queueSync';

/** Starts the stores and the sender without any screen. Resolves to the function that stops them. */
export async function startHeadlessApp(services) {
  await restoreState(services);
  const stopConnectionMonitor = startConnectionMonitor(services.network);
  const stopQueueSync = startQueueSync();
  return function stopApp() {
    stopConnectionMonitor();
    return stopQueueSync();
  };
}

export function waitForSyncStatus({ body }, syncStatus) {
  return waitFor(() =>
    expect(findQueueItem(body.id)?.syncStatus).toBe(syncStatus),
  );
}
