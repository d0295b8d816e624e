import { RuleError } from '@dawnstall/domain/errors';
import {
  runBusinessTransaction,
  runLinkedTransaction,
} from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { markConsignorChanged } from '../consigned-stock/service.js';
import { findConsignment } from './queries.js';
import { getConsignment } from './read-consignments.js';

export async function getStoredConsignment(context, id, role) {
  return requireRecord(
    await findConsignment(context, id, role),
    'consignment',
    id,
  );
}

/** Reads the business's own consignment for a write, of which its consignor's devices then learn. */
export async function getConsignmentForUpdate(transaction, id) {
  const consignment = await getStoredConsignment(transaction, id);
  markConsignorChanged(transaction, consignment);
  return consignment;
}

/** Throws `consignment_settled` or `consignment_voided`. */
export function assertStatusNotIn({ id, status }, statuses) {
  if (statuses.includes(status)) {
    throw new RuleError(
      status === 'settled' ? 'consignment_settled' : 'consignment_voided',
      `consignment (${id}) is ${status}`,
    );
  }
}

/** Runs `applyChange(transaction, consignment)` under the business lock. Returns the result's detail. */
export function changeConsignment(context, id, applyChange) {
  return runBusinessTransaction(context, async transaction => {
    await applyChange(
      transaction,
      await getConsignmentForUpdate(transaction, id),
    );
    return getConsignment(transaction, id);
  });
}

/** Runs a consignor's `callback(transaction, consigneeTransaction, consignment)` under both locks. */
export async function runConsignorTransaction(context, id, callback) {
  const { businessId } = await getStoredConsignment(context, id, 'consignor');
  return runLinkedTransaction(
    context,
    businessId,
    async (transaction, consigneeTransaction) =>
      callback(
        transaction,
        consigneeTransaction,
        await getStoredConsignment(transaction, id, 'consignor'),
      ),
  );
}
