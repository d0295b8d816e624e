import { apiClient } from './client';

export function checkHealth() {
  return apiClient.get('/health');
}
