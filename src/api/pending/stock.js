import { sumBy } from '@dawnstall/domain/decimal';
import { prorateCents } from '@dawnstall/domain/money';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { sumStockedQtyByProduct } from '@dawnstall/domain/shortages';
import { sortBy } from 'es-toolkit';
import { listPendingLosses } from './losses';
import { listPendingOrders } from './orders';

/** Lists what the queued sales and losses draw from `product`, in queue order. */
function listPendingDraws(items, product) {
  const productsById = new Map([[product.id, product]]);
  const records = [
    ...listPendingOrders(items).map(order => ({
      ...order,
      kind: 'sale',
      recordType: 'order',
    })),
    ...listPendingLosses(items).map(loss => ({
      ...loss,
      kind: 'loss',
      recordType: 'loss',
      lossReason: loss.reason,
      lines: [loss],
    })),
  ];
  return sortBy(records, [record => record.queueItem.sequenceNumber])
    .map(record => ({
      ...record,
      recordId: record.id,
      qtyMilli: sumStockedQtyByProduct(record.lines, productsById).get(
        product.id,
      ),
    }))
    .filter(draw => draw.qtyMilli > 0);
}

export function applyQueueToMovementPages(pages, items, product) {
  const storedMovements = pages.flatMap(page => page.items);
  const draws = listPendingDraws(items, product).filter(
    draw => !storedMovements.some(movement => movement.recordId === draw.id),
  );
  const pendingMovements = [];
  let balanceMilli = parseQty(storedMovements[0]?.balanceQty ?? '0');
  for (const draw of draws) {
    balanceMilli -= draw.qtyMilli;
    pendingMovements.unshift({
      ...draw,
      qty: serializeQty(-draw.qtyMilli),
      balanceQty: serializeQty(balanceMilli),
    });
  }
  return [...pendingMovements, ...storedMovements];
}

/** Takes each queued draw from the lot that it names, or else from the oldest lots. */
export function applyQueueToLots(lots, items, product) {
  const draws = listPendingDraws(items, product);
  const sumDrawsMilli = lotId =>
    sumBy(
      draws.filter(draw => draw.lotId === lotId),
      draw => draw.qtyMilli,
    );
  let unassignedMilli = sumDrawsMilli(undefined);
  const openLots = [];
  for (const lot of lots) {
    const storedMilli = parseQty(lot.remainingQty);
    const availableMilli = Math.max(storedMilli - sumDrawsMilli(lot.id), 0);
    const remainingMilli = Math.max(availableMilli - unassignedMilli, 0);
    unassignedMilli -= availableMilli - remainingMilli;
    if (remainingMilli > 0) {
      openLots.push({
        ...lot,
        remainingQty: serializeQty(remainingMilli),
        remainingValueCents:
          lot.remainingValueCents &&
          prorateCents(lot.remainingValueCents, remainingMilli, storedMilli),
      });
    }
  }
  return openLots;
}
