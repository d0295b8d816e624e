import { focusManager } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { apiClient } from '../api/client';
import { openTradeChannel } from '../api/tradeChannel';
import { selectIsOnline, useConnectionStore } from '../store/connection';
import { useSessionStore } from '../store/session';
import { startEventRefresh } from './eventRefresh';

/** Returns null while the app should have no socket. */
function getChannelCredentials() {
  const { token, businessId } = useSessionStore.getState();
  const isActive =
    focusManager.isFocused() && selectIsOnline(useConnectionStore.getState());
  return isActive && token && businessId ? { token, businessId } : null;
}

/** Follows the current business's channel while the app is online and in the foreground. */
export function startRealtimeSync() {
  const { channelListeners, stopEventRefresh } = startEventRefresh();
  let currentCredentials = null;
  let closeChannel = null;

  function updateChannel() {
    const credentials = getChannelCredentials();
    if (!isEqual(credentials, currentCredentials)) {
      currentCredentials = credentials;
      closeChannel?.();
      closeChannel =
        credentials && openTradeChannel(credentials, channelListeners);
    }
  }

  const interceptorId = apiClient.interceptors.response.use(null, error => {
    if (error.code === 'not_a_member') {
      channelListeners.onAccessError();
    }
    throw error;
  });
  const unsubscribeFunctions = [
    useSessionStore,
    useConnectionStore,
    focusManager,
  ].map(source => source.subscribe(updateChannel));
  updateChannel();

  return function stopRealtimeSync() {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    apiClient.interceptors.response.eject(interceptorId);
    closeChannel?.();
    stopEventRefresh();
  };
}
