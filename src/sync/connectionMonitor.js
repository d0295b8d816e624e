import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { checkHealth } from '../api/health';
import { selectIsOnline, useConnectionStore } from '../store/connection';
import { createRetryTimer } from './retryTimer';

function needsProbe({ isNetworkConnected, isServerReachable }) {
  return isNetworkConnected && !isServerReachable;
}

// The API client records the outcome in the store, whose listener schedules the next probe.
function probeServer() {
  if (needsProbe(useConnectionStore.getState())) {
    Promise.allSettled([checkHealth()]);
  }
}

/** Tracks the connection and the foreground state, on whose return reads are refetched. */
export function startConnectionMonitor(network) {
  const retryTimer = createRetryTimer(probeServer);
  useConnectionStore.setState(useConnectionStore.getInitialState());
  const unsubscribeFromStore = useConnectionStore.subscribe(state => {
    onlineManager.setOnline(selectIsOnline(state));
    if (needsProbe(state)) {
      retryTimer.scheduleRetry();
    } else {
      retryTimer.cancelRetry();
    }
  });
  const unsubscribeFromNetwork = network.subscribe(isNetworkConnected => {
    useConnectionStore.setState({ isNetworkConnected });
    probeServer();
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    focusManager.setFocused(appState === 'active');
    probeServer();
  });

  return function stopConnectionMonitor() {
    unsubscribeFromStore();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    retryTimer.cancelRetry();
  };
}
