import { hasCapability } from '@dawnstall/domain/permissions';
import { omit } from 'es-toolkit';
import { ApiError } from './errors.js';

export function assertCapability({ permission }, capability) {
  if (!hasCapability(permission, capability)) {
    throw new ApiError(
      403,
      'not_permitted',
      `permission (${permission}) lacks ${capability}`,
    );
  }
}

/** Returns `record` without `fieldNames` when the member may not see costs and balances. */
export function redactFinanceFields({ permission }, record, fieldNames) {
  return hasCapability(permission, 'viewFinance')
    ? record
    : omit(record, fieldNames);
}
