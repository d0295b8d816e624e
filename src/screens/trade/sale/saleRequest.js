// Converts a sale's draft to and from a queue item.
import { pick } from 'es-toolkit';
import { createPendingOrder } from '../../../api/pending/orders';
import { formatAmountInput } from '../../../utils/formatNumbers';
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
        pick(line, ['productName', 'offInventory']),
      ),
    },
    dependencyIds: listDependencyIds(draft),
  };
}

export function createDraftFromQueueItem(queueItem) {
  const order = createPendingOrder(queueItem);
  const [tender = null] = queueItem.body.payments;
  const paidMode = order.dueCents === 0 ? tender?.method : 'part';
  return {
    id: order.id,
    counterparty: { id: order.counterpartyId, ...order.counterparty },
    lines: order.lines,
    discountText: formatAmountInput(order.discountCents),
    paymentMode: tender ? paidMode : 'credit',
    partTender: tender,
    occurredAt: order.occurredAt,
  };
}
