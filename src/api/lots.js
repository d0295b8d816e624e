import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['ReceiptInput']} input */
export function createReceipt(input) {
  return refreshAfterWrite(apiClient.post('/stock-receipts', input));
}

/** @returns {Promise<Schemas['Lot']>} */
export function voidLot(id) {
  return refreshAfterWrite(apiClient.post(`/lots/${id}/void`));
}
