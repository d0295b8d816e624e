import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';

/** @param {import('./schema').components['schemas']['LotInput']} input */
export function createLot(input) {
  return refreshAfterWrite(apiClient.post('/lots', input));
}
