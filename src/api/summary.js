import { useCallback } from 'react';
import { useToday } from '../store/session';
import { applyQueueToSummary } from './pending/summary';
import { useQueryWithQueue, useResourceQuery } from './queryHooks';

/** @returns {{ data?: import('./schema').components['schemas']['Summary'] }} */
export function useSummaryQuery() {
  const today = useToday();
  return useQueryWithQueue(
    useResourceQuery('/reports/summary'),
    useCallback(
      (summary, items) => applyQueueToSummary(summary, items, today),
      [today],
    ),
  );
}
