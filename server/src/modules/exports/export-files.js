import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { addMilliseconds } from '@dawnstall/domain/dates';
import { EXPORT_RETENTION_HOURS } from '@dawnstall/domain/exports';

export function calculateExpiry(instant) {
  return addMilliseconds(instant, EXPORT_RETENTION_HOURS * 60 * 60 * 1000);
}

export function getExportPath({ config }, { businessId, id }) {
  return join(config.UPLOAD_DIRECTORY, 'exports', `${businessId}-${id}.xlsx`);
}

export function removeExportFile(context, exportKey) {
  return rm(getExportPath(context, exportKey), { force: true });
}
