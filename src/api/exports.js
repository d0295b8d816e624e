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
