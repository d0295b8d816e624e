import { QueryObserver } from '@tanstack/react-query';
import { createCheckpointQueryOptions } from '../api/chain';
import { queryClient } from '../api/queryClient';
import { useSessionStore } from '../store/session';

function observeCheckpoint(businessId, onFailure) {
  let hasFailed = false;
  const observer = new QueryObserver(
    queryClient,
    createCheckpointQueryOptions(businessId),
  );
  return observer.subscribe(({ data }) => {
    if (data?.failure && !hasFailed) {
      onFailure(data);
    }
    hasFailed = Boolean(data?.failure);
  });
}

/**
 * Keeps the current business's checkpoint up to date, and calls `onFailure({ failure, checkpoint })`
 * when the chain stops containing it. Returns the function that stops the monitor.
 */
export function startChainMonitor(onFailure) {
  let stopObserver;

  function followBusiness({ businessId }, previousSession) {
    if (businessId !== previousSession?.businessId) {
      stopObserver?.();
      stopObserver = businessId && observeCheckpoint(businessId, onFailure);
    }
  }

  const unsubscribe = useSessionStore.subscribe(followBusiness);
  followBusiness(useSessionStore.getState());
  return function stopChainMonitor() {
    unsubscribe();
    stopObserver?.();
  };
}
