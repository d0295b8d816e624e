import { useQuery } from '@tanstack/react-query';
import { getChainStorage } from '../store/chainState';
import { useBusiness } from '../store/session';
import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';
import { createBusinessConfig, usePagedQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

const VERIFICATION_BATCH_SIZE = 250;

/** @returns {Promise<Schemas['CheckpointResult']>} */
async function advanceCheckpoint({ queryKey: [businessId, path] }) {
  const storage = getChainStorage('checkpoint', businessId);
  const result = await apiClient.get(
    path,
    createBusinessConfig(businessId, await storage.read()),
  );
  if (!result.failure) {
    await storage.write(result.checkpoint);
  }
  return result;
}

/** Like every read of the business, it is repeated after each write and realtime event. */
export function createCheckpointQueryOptions(businessId) {
  return {
    queryKey: [businessId, '/chain/checkpoint'],
    queryFn: advanceCheckpoint,
    staleTime: 0,
    meta: { isTransient: true },
  };
}

export function useCheckpointQuery() {
  return useQuery(createCheckpointQueryOptions(useBusiness().id));
}

export function acknowledgeChain() {
  return refreshAfterWrite(apiClient.post('/chain/acknowledge'));
}

/** @returns {Promise<Schemas['VerificationBatch']>} */
export function verifyNextBatch(businessId, cursor) {
  return apiClient.get(
    '/chain/verification',
    createBusinessConfig(businessId, {
      cursor,
      limit: VERIFICATION_BATCH_SIZE,
    }),
  );
}

/** @returns {{ data?: { pages: { items: Schemas['OrderRevision'][] }[] } }} */
export function useOrderHistoryQuery(orderId) {
  return usePagedQuery(`/orders/${orderId}/history`);
}
