import { sumBy } from '@dawnstall/domain/decimal';
import { groupBy, mapValues, orderBy } from 'es-toolkit';

/** Gives a queued loss the shape of one from the server. Its `valueCents` is the form's estimate. */
export function createPendingLoss(queueItem) {
  const { body, labels, businessDate } = queueItem;
  return { ...body, ...labels, businessDate, queueItem };
}

function listQueuedLosses(items) {
  return items.filter(item => item.type === 'loss').map(createPendingLoss);
}

function isAccepted(loss) {
  return loss.queueItem.syncStatus !== 'rejected';
}

/** Lists the queued losses that count in stock and totals. A rejected one may exceed the stock. */
export function listPendingLosses(items) {
  return listQueuedLosses(items).filter(isAccepted);
}

export function listMatchingQueuedLosses(
  items,
  { reason, startDate, endDate },
) {
  return listQueuedLosses(items).filter(
    loss =>
      (!reason || loss.reason === reason) &&
      loss.businessDate >= startDate &&
      loss.businessDate <= endDate,
  );
}

function sumValueCents(records) {
  return sumBy(records, record => record.valueCents ?? 0);
}

export function applyQueueToLossPages(pages, items, filter) {
  const storedLosses = pages.flatMap(page => page.items);
  const queuedLosses = listMatchingQueuedLosses(items, filter).filter(
    ({ id }) => !storedLosses.some(loss => loss.id === id),
  );
  const pendingLosses = queuedLosses.filter(isAccepted);
  // A date that spans two pages has its total in both.
  const storedTotals = new Map(
    pages
      .flatMap(page => page.dayTotals)
      .map(totals => [totals.businessDate, totals]),
  );
  return {
    losses: orderBy(
      [...queuedLosses, ...storedLosses],
      ['businessDate', 'occurredAt'],
      ['desc'],
    ),
    valueCents: sumValueCents([...pages.slice(0, 1), ...pendingLosses]),
    valueCentsByDate: mapValues(
      groupBy(
        [...storedTotals.values(), ...pendingLosses],
        record => record.businessDate,
      ),
      sumValueCents,
    ),
  };
}
