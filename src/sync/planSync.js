// Delivers the store's receipts to the server, and resends the records that the free plan refused.
import { PLAN_ERROR_CODES } from '@dawnstall/domain/plans';
import { AppState } from 'react-native';
import { isRefusal } from '../api/client';
import { verifySubscription } from '../api/plan';
import { selectIsOnline, useConnectionStore } from '../store/connection';
import { useOfflineQueueStore } from '../store/offlineQueue';
import { useSessionStore } from '../store/session';
import { createRetryTimer } from './retryTimer';
import { resendQueueItem } from './submitRecord';

/** Resolves to the plan. The store keeps offering the receipt until the server has accepted it. */
export async function deliverReceipt(billing, receipt, businessId) {
  const plan = await verifySubscription(
    { store: billing.store, proof: receipt.proof },
    businessId,
  );
  await billing.finishTransaction(receipt);
  return plan;
}

/**
 * Delivers the unfinished transactions to the business that the user owns: now, when the store
 * reports one, on reconnection and on return to the foreground. Returns the function that stops it.
 */
export function startReceiptDelivery(billing, businessId) {
  const retryTimer = createRetryTimer(deliverUnfinishedReceipts);
  let isStopped = false;

  async function deliverUnfinishedReceipts() {
    // A phone without a store has no receipts.
    const receipts = await billing.listUnfinishedReceipts().catch(() => []);
    for (const receipt of receipts) {
      try {
        await deliverReceipt(billing, receipt, businessId);
      } catch (error) {
        if (!isRefusal(error) && !isStopped) {
          retryTimer.scheduleRetry();
        }
      }
    }
  }

  const appStateSubscription = AppState.addEventListener(
    'change',
    state => state === 'active' && deliverUnfinishedReceipts(),
  );
  const stopFunctions = [
    retryTimer.cancelRetry,
    () => appStateSubscription.remove(),
    billing.subscribe(deliverUnfinishedReceipts),
    useConnectionStore.subscribe((connection, previousConnection) => {
      if (selectIsOnline(connection) && !selectIsOnline(previousConnection)) {
        deliverUnfinishedReceipts();
      }
    }),
  ];
  deliverUnfinishedReceipts();
  return () => {
    isStopped = true;
    stopFunctions.forEach(stopListener => stopListener());
  };
}

function hasProPlan({ businesses }, businessId) {
  return businesses.some(
    ({ id, planTier }) => id === businessId && planTier === 'pro',
  );
}

/** Resends those records whenever a new profile shows the paid plan. Returns its stop function. */
export function startPlanResend() {
  return useSessionStore.subscribe((session, previousSession) => {
    if (session.businesses !== previousSession.businesses) {
      useOfflineQueueStore
        .getState()
        .items.filter(
          item =>
            PLAN_ERROR_CODES.includes(item.error?.code) &&
            hasProPlan(session, item.businessId),
        )
        .forEach(resendQueueItem);
    }
  });
}
