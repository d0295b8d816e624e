import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { orderBy } from 'es-toolkit';
import { listMatchingPendingOrders } from './orders';

/** Returns the entries that the server will post for a queued order, oldest first. */
function listOrderEntries(order) {
  const { id, direction, reference, occurredAt, businessDate, queueItem } =
    order;
  const entry = {
    side: LEDGER_SIDES[direction],
    orderId: id,
    reference,
    occurredAt,
    businessDate,
    queueItem,
  };
  return [
    { ...entry, id, kind: 'order', amountCents: order.totalCents },
    ...order.payments.map(({ amountCents, method }, index) => ({
      ...entry,
      id: `${id}/${index}`,
      kind: 'payment',
      amountCents: -amountCents,
      method,
    })),
  ];
}

export function applyQueueToEntryPages(pages, items, counterpartyId) {
  const storedEntries = pages.flatMap(page => page.items);
  const storedIds = new Set(storedEntries.map(entry => entry.sourceId));
  const pendingEntries = listMatchingPendingOrders(items, { counterpartyId })
    .filter(order => !storedIds.has(order.id))
    .flatMap(listOrderEntries)
    .reverse();
  return orderBy(
    [...pendingEntries, ...storedEntries],
    ['businessDate'],
    ['desc'],
  );
}
