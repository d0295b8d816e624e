import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['CreditNoteInput']} input
 * @returns {Promise<Schemas['CreditNote']>}
 */
export function createCreditNote(orderId, input) {
  return refreshAfterWrite(
    apiClient.post(`/orders/${orderId}/credit-notes`, input),
  );
}
