// Repeating any of these changes nothing.
import { isLotInUse } from '@dawnstall/domain/consignments';
import { RuleError } from '@dawnstall/domain/errors';
import { updateStatus } from './queries.js';
import { assertStatusNotIn, changeConsignment } from './transactions.js';

/** Takes the lots off sale, and counts what remains of them as shrinkage. */
export function closeConsignment(context, id) {
  return changeConsignment(context, id, (transaction, consignment) => {
    assertStatusNotIn(consignment, ['voided']);
    if (consignment.status === 'open') {
      updateStatus(transaction, id, {
        status: 'closed',
        closedAt: transaction.now,
      });
    }
  });
}

export function reopenConsignment(context, id) {
  return changeConsignment(context, id, (transaction, consignment) => {
    assertStatusNotIn(consignment, ['settled', 'voided']);
    updateStatus(transaction, id, { status: 'open' });
  });
}

export function voidConsignment(context, id) {
  return changeConsignment(context, id, (transaction, consignment) => {
    assertStatusNotIn(consignment, ['settled']);
    if (consignment.lots.some(isLotInUse) || consignment.charges.length > 0) {
      throw new RuleError(
        'consignment_in_use',
        `consignment (${id}) has sales, losses or charges`,
      );
    }
    updateStatus(transaction, id, { status: 'voided' });
  });
}
