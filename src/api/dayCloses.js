import { MAX_PAGE_SIZE } from '@dawnstall/domain/limits';
import { useCallback, useMemo } from 'react';
import { useBusiness, useSessionStore, useToday } from '../store/session';
import { apiClient } from './client';
import {
  applyQueueToDayClose,
  applyQueueToPreview,
  applyQueueToTakings,
} from './pending/dayCloses';
import { refreshAfterWrite } from './queryClient';
import {
  useCollectionQuery,
  usePagedQuery,
  useQueryWithQueue,
  useResourceQuery,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

function useOwnMember() {
  const user = useSessionStore(state => state.user);
  const { memberName: name, permission } = useBusiness();
  return useMemo(
    () => ({ userId: user?.id, phone: user?.phone, name, permission }),
    [user, name, permission],
  );
}

/**
 * Today is read without its date, so that a stored result still loads offline on the next day.
 * @returns {{ data?: Schemas['TakingsRow'][] }}
 */
export function useTakingsQuery(businessDate) {
  const member = useOwnMember();
  const params = businessDate === useToday() ? {} : { date: businessDate };
  return useQueryWithQueue(
    useResourceQuery('/takings', { params }),
    useCallback(
      (takings, items) =>
        applyQueueToTakings(
          takings.businessDate < businessDate ? [] : takings.items,
          items,
          {
            businessDate,
            member,
          },
        ),
      [businessDate, member],
    ),
  );
}

/** @returns {{ data?: Schemas['DayClosePreview'] & { syncedCents: number, pendingCount: number } }} */
export function useDayClosePreviewQuery() {
  const today = useToday();
  return useQueryWithQueue(
    useResourceQuery('/day-closes/preview'),
    useCallback(
      (preview, items) => applyQueueToPreview(preview, items, today),
      [today],
    ),
  );
}

export function useDayClosesQuery() {
  return useQueryWithQueue(
    usePagedQuery('/day-closes'),
    useCallback(
      ({ pages }, items) =>
        pages
          .flatMap(page => page.items)
          .map(dayClose => applyQueueToDayClose(dayClose, items)),
      [],
    ),
  );
}

/** @returns {{ data?: Schemas['DayCloseDetail'] & { pendingEntries: object[] } }} */
export function useDayCloseQuery(id) {
  const member = useOwnMember();
  return useQueryWithQueue(
    useResourceQuery(`/day-closes/${id}`),
    useCallback(
      (dayClose, items) => ({
        ...applyQueueToDayClose(dayClose, items),
        takings: applyQueueToTakings(dayClose.takings, items, {
          businessDate: dayClose.businessDate,
          member,
        }),
      }),
      [member],
    ),
  );
}

/** @returns {{ data?: Schemas['AccountEntry'][] }} */
export function useLateEntriesQuery(dayCloseId) {
  return useCollectionQuery('/ledger', {
    params: { dayCloseId, limit: MAX_PAGE_SIZE },
  });
}

/** @param {Schemas['DayCloseInput']} input */
export function createDayClose(input) {
  return refreshAfterWrite(apiClient.post('/day-closes', input));
}
