export const EXPORT_RETENTION_HOURS = 24;
export const MAX_EXPORTS_PER_DAY = 10;

export function isExportActive({ status }) {
  return status === 'queued' || status === 'running';
}
