import { isExportActive } from '@dawnstall/domain/exports';
import i18next from 'i18next';
import { apiClient } from './client';
import { refreshAfterWrite } from './queryClient';
import { useCollectionQuery } from './queryHooks';

const POLL_INTERVAL_MS = 1000;

/**
 * Polls while an export is queued or running.
 * @returns {{ data?: import('./schema').components['schemas']['Export'][] }}
 */
export function useExportsQuery() {
  return useCollectionQuery('/exports', {
    staleTime: 0,
    meta: { isTransient: true },
    refetchInterval: ({ state }) =>
      state.data?.some(isExportActive) && POLL_INTERVAL_MS,
  });
}

/** @param {import('./schema').components['schemas']['ExportInput']} input */
export function createExport(input) {
  return refreshAfterWrite(
    apiClient.post('/exports', { ...input, language: i18next.language }),
  );
}

export function deleteExport(id) {
  return refreshAfterWrite(apiClient.delete(`/exports/${id}`));
}

export function createExportFileRequest(id) {
  return { path: `/exports/${id}/file` };
}

/** Returns the download of the report `name`, with the `params` of its screen. */
export function createReportExportRequest(name, params) {
  return { path: `/reports/${name}/export`, params };
}

/** @param {import('./statements').StatementRequest} request */
export function createStatementExportRequest({
  counterpartyId,
  ledger,
  period,
}) {
  const path = `/counterparties/${counterpartyId}`;
  return ledger === 'seller'
    ? { path: `${path}/link/statement/export`, params: period }
    : { path: `${path}/statement/export`, params: { ...period, side: ledger } };
}

export function createSettlementExportRequest(id) {
  return { path: `/settlements/${id}/export` };
}
