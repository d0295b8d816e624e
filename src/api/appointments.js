import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';
import { usePagedQuery, useResourceQuery } from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{ data?: Schemas['Market'] }} */
export function useMarketQuery() {
  return useResourceQuery('/market');
}

/** @returns {{ data?: Schemas['Appointment'][] }} The loaded pages, latest slot first. */
export function useAppointmentsQuery() {
  const query = usePagedQuery('/appointments');
  return { ...query, data: query.data?.pages.flatMap(page => page.items) };
}

/**
 * Reads from the list where possible, so that every listed pass opens offline.
 * @returns {{ data?: Schemas['Appointment'] }}
 */
export function useAppointmentQuery(id) {
  const listQuery = useAppointmentsQuery();
  const listedAppointment = listQuery.data?.find(item => item.id === id);
  const query = useResourceQuery(`/appointments/${id}`, {
    enabled: !listedAppointment && !listQuery.isPending,
  });
  return { ...query, data: listedAppointment ?? query.data };
}

/** @param {Schemas['AppointmentInput']} input */
export function createAppointment(input) {
  return refreshAfterWrite(apiClient.post('/appointments', input));
}

export function cancelAppointment(id) {
  return refreshAfterWrite(apiClient.post(`/appointments/${id}/cancel`));
}
