import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';
import { usePagedQuery, useResourceQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['Market'] }} */
export function useMarketQuery() {
  return useResourceQuery('/market');
}

function useAppointmentPagesQuery(options) {
  return usePagedQuery('/appointments', {}, options);
}

function flattenPages(query) {
  return { ...query, data: query.data?.pages.flatMap(page => page.items) };
}

/** @returns {{ data?: Schemas['Appointment'][] }} The loaded pages, latest slot first. */
export function useAppointmentListQuery() {
  return flattenPages(useAppointmentPagesQuery());
}

/** Shares the data of `useAppointmentListQuery` with a caller that draws no list. */
export function useAppointmentsQuery() {
  return flattenPages(useAppointmentPagesQuery({ isBackground: true }));
}

/**
 * Reads from the list where possible, so that every listed pass opens offline.
 * @returns {{ data?: Schemas['Appointment'] }}
 */
export function useAppointmentQuery(id) {
  const listQuery = useAppointmentPagesQuery({ isBackground: true });
  const hasId = item => item.id === id;
  const page = listQuery.data?.pages.find(({ items }) => items.some(hasId));
  const listedAppointment = page?.items.find(hasId);
  const isPageCurrent = page && !page.isStale;
  const query = useResourceQuery(`/appointments/${id}`, {
    enabled: !isPageCurrent && !listQuery.isPending,
  });
  return {
    ...query,
    data: isPageCurrent ? listedAppointment : (query.data ?? listedAppointment),
  };
}

/** @param {Schemas['AppointmentInput']} input */
export function createAppointment(input) {
  return refreshAfterWrite(apiClient.post('/appointments', input));
}

export function cancelAppointment(id) {
  return refreshAfterWrite(apiClient.post(`/appointments/${id}/cancel`));
}
