import { configureApiClient } from './api/client';
import {
  clearQueries,
  queryClient,
  removeExpiredQueries,
} from './api/queryClient';
import { configureClientId } from './api/tradeChannel';
import { closeAllOverlays } from './components/overlays/overlayStore';
import { applyLanguage } from './i18n';
import { showCheckpointWarning } from './screens/verification/checkpointDialogs';
import { configureDeviceStorage } from './store/deviceStorage';
import { restoreOfflineQueue } from './store/offlineQueue';
import { restoreSession, useSessionStore } from './store/session';
import { restoreSettings, useSettingsStore } from './store/settings';
import { startChainMonitor } from './sync/chainMonitor';
import { startConnectionMonitor } from './sync/connectionMonitor';
import { startQueueSync } from './sync/queueSync';
import { startRealtimeSync } from './sync/realtimeSync';

function updateLanguage({ locale }) {
  applyLanguage(
    useSettingsStore.getState().language ?? locale.getLanguageTag(),
  );
}

function resetSessionState(session, previousSession) {
  if (session.businessId !== previousSession.businessId) {
    closeAllOverlays();
  }
  if (session.user?.id !== previousSession.user?.id) {
    restoreOfflineQueue();
  }
  if (previousSession.user && !session.user) {
    clearQueries();
  }
}

/** Loads what the first screen needs from the device. It awaits no request. */
export async function restoreState(services) {
  configureDeviceStorage(services);
  configureApiClient(services.config);
  configureClientId();
  try {
    await Promise.all([restoreSettings(), restoreSession()]);
    await restoreOfflineQueue();
  } finally {
    updateLanguage(services);
  }
}

/** Starts the work that runs beside the screens. Returns the function that stops it. */
export function startBackgroundTasks(services) {
  const stopFunctions = [
    useSettingsStore.subscribe(() => updateLanguage(services)),
    useSessionStore.subscribe(resetSessionState),
    startConnectionMonitor(services.network),
    startQueueSync(),
    startRealtimeSync(),
    startChainMonitor(showCheckpointWarning),
    closeAllOverlays,
    () => queryClient.clear(),
  ];
  // An expired query that stays is not restored.
  Promise.allSettled([removeExpiredQueries()]);
  return () => stopFunctions.forEach(stopTask => stopTask());
}
