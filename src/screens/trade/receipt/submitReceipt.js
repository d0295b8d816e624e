import { RuleError } from '@dawnstall/domain/errors';
import { pick } from 'es-toolkit';
import { createReceipt } from '../../../api/lots';
import { issuePurchase } from '../../../api/orders';
import { findQueueItem, isUnsynced } from '../../../store/offlineQueue';
import { buildOrderInput, listDependencyIds } from '../editor/orderDraft';

/** A receipt bypasses the offline queue, so the server must already have the records it names. */
function assertDependenciesSynced(draft) {
  const queueItem = listDependencyIds(draft)
    .map(findQueueItem)
    .find(item => item && isUnsynced(item));
  if (queueItem) {
    throw new RuleError(
      'receipt_dependency_unsynced',
      `${queueItem.type} (${queueItem.id}) is still queued`,
    );
  }
}

export function submitPurchase(draft) {
  assertDependenciesSynced(draft);
  return issuePurchase({
    ...buildOrderInput(draft),
    direction: 'purchase',
    startTracking: draft.startTracking,
  });
}

export function submitOwnStock(draft) {
  assertDependenciesSynced(draft);
  return createReceipt({
    id: draft.id,
    occurredAt: draft.occurredAt,
    lots: draft.lines.map(line => ({
      ...pick(line, ['productId', 'qty', 'unit', 'origin']),
      costCents: line.lineCents,
    })),
  });
}
