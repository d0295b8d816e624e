import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { addMilliseconds, HOUR_MS } from '@dawnstall/domain/dates';
import { EXPORT_RETENTION_HOURS } from '@dawnstall/domain/exports';

export function calculateExpiry(instant) {
  return addMilliseconds(instant, EXPORT_RETENTION_HOURS * HOUR_MS);
}

export function getExportPath({ config }, { businessId, id }) {
  return join(config.UPLOAD_DIRECTORY, 'exports', `${businessId}-${id}.xlsx`);
}

export function removeExportFile(context, exportKey) {
  return rm(getExportPath(context, exportKey), { force: true });
}
