import { apiClient } from './client';
import { refreshProfile } from './profile';
import { refreshAfterWrite } from './queryClient';
import { createBusinessConfig, useResourceQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['Plan'] }} */
export function usePlanQuery(options) {
  return useResourceQuery('/plan', options);
}

/**
 * @param {Schemas['StoreReceipt']} receipt
 * @returns {Promise<Schemas['Plan']>}
 */
export async function verifySubscription({ store, proof }, businessId) {
  const plan = await refreshAfterWrite(
    apiClient.post(
      '/subscriptions/verify',
      { store, proof },
      createBusinessConfig(businessId),
    ),
  );
  await refreshProfile();
  return plan;
}
