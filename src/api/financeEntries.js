import { apiClient } from './client';

export function createFinanceEntry(input, config) {
  return apiClient.post('/finance-entries', input, config);
}
