import { create } from 'zustand';

/** `isServerReachable` is false from a request without a response until the next response. */
export const useConnectionStore = create(() => ({
  isNetworkConnected: true,
  isServerReachable: true,
}));

export function selectIsOnline(state) {
  return state.isNetworkConnected && state.isServerReachable;
}

export function useIsOnline() {
  return useConnectionStore(selectIsOnline);
}
