import { apiClient } from './client';

export function createLoss(input, config) {
  return apiClient.post('/losses', input, config);
}
