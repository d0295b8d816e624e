// Converts a sale's draft to and from a queue item.
import { pick } from 'es-toolkit';
import { createPendingOrder } from '../../../api/pending/orders';
import { createDraftFromOrder } from '../editor/draftSources';
import { buildOrderInput, listDependencyIds } from '../editor/orderDraft';

/** Builds the argument of `submitRecord`. Throws `RuleError` when the draft breaks a rule. */
export function buildSaleRequest(draft) {
  return {
    type: 'sale',
    body: {
      ...buildOrderInput(draft),
      direction: 'sale',
      occurredAt: draft.occurredAt ?? new Date().toISOString(),
    },
    labels: {
      counterparty: pick(draft.counterparty, ['name', 'isWalkIn']),
      lines: draft.lines.map(line =>
        pick(line, ['productName', 'offInventory', 'consignorName']),
      ),
      deposits: draft.deposits?.map(deposit =>
        pick(deposit, ['crateTypeName']),
      ),
    },
    dependencyIds: listDependencyIds(draft),
  };
}

export function createDraftFromQueueItem(queueItem) {
  const order = createPendingOrder(queueItem);
  const { payments, prepaymentCents } = queueItem.body;
  const draft = {
    ...createDraftFromOrder(order),
    id: order.id,
    skipsPrepayment: !prepaymentCents,
  };
  if (payments.length === 1 && order.dueCents === 0) {
    return { ...draft, paymentMode: payments[0].method };
  }
  return payments.length > 0
    ? { ...draft, paymentMode: 'part', tenders: payments }
    : draft;
}
