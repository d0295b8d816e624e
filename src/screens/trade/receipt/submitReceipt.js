import { pick } from 'es-toolkit';
import { createReceipt } from '../../../api/lots';
import { issuePurchase, replaceOrder } from '../../../api/orders';
import { assertDependenciesSynced } from '../../../sync/assertDependenciesSynced';
import { buildOrderInput, listDependencyIds } from '../editor/orderDraft';

const SHIPMENT_FIELDS = ['appointmentId', 'certUrl', 'originUrl'];

export function submitPurchase(draft, replacedOrder) {
  assertDependenciesSynced(listDependencyIds(draft));
  const input = {
    ...buildOrderInput(draft),
    ...pick(draft, SHIPMENT_FIELDS),
    direction: 'purchase',
    startTracking: draft.startTracking,
  };
  return replacedOrder
    ? replaceOrder(replacedOrder.id, input)
    : issuePurchase(input);
}

export function submitOwnStock(draft) {
  assertDependenciesSynced(listDependencyIds(draft));
  return createReceipt({
    id: draft.id,
    ...pick(draft, SHIPMENT_FIELDS),
    occurredAt: draft.occurredAt,
    lots: draft.lines.map(line => ({
      ...pick(line, ['productId', 'qty', 'unit', 'origin']),
      costCents: line.lineCents,
    })),
  });
}
