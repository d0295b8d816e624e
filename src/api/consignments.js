import { useCallback } from 'react';
import { useCapability } from '../store/session';
import { apiClient } from './client';
import {
  applyQueueToConsignedLots,
  applyQueueToConsignedMovementPages,
  applyQueueToConsignment,
  listPendingConsignedMovements,
} from './pending/consignments';
import { refreshAfterWrite } from './queryClient';
import {
  usePagedQuery,
  useQueryWithQueue,
  useQueueFallback,
  useResourceQuery,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']} Schemas */

const applyQueueToLotList = ({ items: lots }, items) =>
  applyQueueToConsignedLots(lots, items);

const applyQueueToConsignmentPages = ({ pages }, items) =>
  pages
    .flatMap(page => page.items)
    .map(consignment => applyQueueToConsignment(consignment, items));

/** A consignor loses access when the stall stops sharing, so the stored copy must not be shown. */
function omitMissingRecord(query) {
  return query.error?.status === 404 ? { ...query, data: undefined } : query;
}

/**
 * The quantities leave out the queued record `excludedRecordId`, for the form that writes it.
 * @returns {{ data?: Schemas['OpenConsignedLot'][] }} The lots of every open consignment.
 */
export function useConsignedLotsQuery({ excludedRecordId } = {}) {
  return useQueryWithQueue(
    useResourceQuery('/consigned-lots'),
    applyQueueToLotList,
    { excludedRecordId },
  );
}

/** @returns {{ data?: Schemas['ConsignmentSummary'][] }} The loaded pages, newest first. */
export function useConsignmentsQuery(filter) {
  return useQueryWithQueue(
    usePagedQuery('/consignments', filter),
    applyQueueToConsignmentPages,
  );
}

/** @returns {{ data?: Schemas['Consignment'] }} */
export function useConsignmentQuery(id) {
  return useQueryWithQueue(
    omitMissingRecord(
      useResourceQuery(`/consignments/${id}`, { enabled: Boolean(id) }),
    ),
    applyQueueToConsignment,
  );
}

/** @returns {{ data?: Schemas['ConsignedMovement'][] }} Newest first, queued records included. */
export function useConsignedMovementsQuery({ id, lots }) {
  return useQueryWithQueue(
    useQueueFallback(usePagedQuery(`/consignments/${id}/movements`), items =>
      listPendingConsignedMovements(items, lots),
    ),
    useCallback(
      ({ pages }, items) =>
        applyQueueToConsignedMovementPages(pages, items, lots),
      [lots],
    ),
  );
}

/** @returns {{ data?: { items: Schemas['ConsignmentActionItem'][] } }} A clerk gets no data. */
export function useConsignmentActionItemsQuery() {
  return useResourceQuery('/consignment-action-items', {
    enabled: useCapability('manageRecords'),
  });
}

/** @param {Schemas['ConsignmentInput']} input */
export function createConsignment(input) {
  return refreshAfterWrite(apiClient.post('/consignments', input));
}

/** @param {Schemas['ConsignmentUpdate']} input */
export function updateConsignment(id, input) {
  return refreshAfterWrite(apiClient.patch(`/consignments/${id}`, input));
}

/** @param {'close' | 'reopen' | 'void' | 'share' | 'unshare' | 'block'} command */
export function sendConsignmentCommand(id, command) {
  return refreshAfterWrite(apiClient.post(`/consignments/${id}/${command}`));
}

/** @param {Schemas['ConsignmentChargeInput']} input */
export function createCharge(consignmentId, input) {
  return refreshAfterWrite(
    apiClient.post(`/consignments/${consignmentId}/charges`, input),
  );
}

export function voidCharge(id) {
  return refreshAfterWrite(apiClient.post(`/consignment-charges/${id}/void`));
}

/** @returns {{ data?: Schemas['SettlementPreview'] }} Never cached, because only current figures can be posted. */
export function useSettlementPreviewQuery(consignmentId) {
  return useResourceQuery(`/consignments/${consignmentId}/settlement-preview`, {
    staleTime: 0,
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** @param {Schemas['SettlementInput']} input */
export function createSettlement(consignmentId, input) {
  return refreshAfterWrite(
    apiClient.post(`/consignments/${consignmentId}/settlements`, input),
  );
}

/** @returns {{ data?: Schemas['Settlement'] }} Each opening verifies it against the chain again. */
export function useSettlementQuery(id) {
  return omitMissingRecord(
    useResourceQuery(`/settlements/${id}`, { staleTime: 0 }),
  );
}

export function confirmSettlement(id) {
  return refreshAfterWrite(apiClient.post(`/settlements/${id}/confirm`));
}

export function disputeSettlement(id, reason) {
  return refreshAfterWrite(
    apiClient.post(`/settlements/${id}/dispute`, { reason }),
  );
}

export function getSettlementUrl({ token }) {
  return apiClient.getUri({ url: `/s/${token}` });
}
