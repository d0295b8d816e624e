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

/** Returns what a queued sale earns from the business's own stock of `productId`. */
function sumOwnSalesCents({ lines }, productId) {
  return sumBy(lines, line =>
    line.productId === productId && !line.consignedLotId
      ? line.lineCents - line.discountCents
      : 0,
  );
}

/**
 * Takes each queued record from the lot that it names, or else from the oldest of `lots`. Returns
 * each lot's `remainingMilli`, `valueCents` and `draws`.
 */
function allocateDraws(lots, items, product) {
  const balances = lots.map(lot => ({
    lot,
    remainingMilli: parseQty(lot.remainingQty),
    valueCents: lot.remainingValueCents ?? 0,
    draws: [],
  }));
  for (const record of listPendingDraws(items, product)) {
    const { kind, lotId } = record;
    const order = kind === 'sale' ? record : undefined;
    let openMilli = record.qtyMilli;
    let openCents = order ? sumOwnSalesCents(order, product.id) : 0;
    for (const balance of balances) {
      const { lot, remainingMilli, valueCents } = balance;
      const qtyMilli = Math.min(openMilli, remainingMilli);
      if (qtyMilli > 0 && (!lotId || lotId === lot.id)) {
        const costCents = prorateCents(valueCents, qtyMilli, remainingMilli);
        const revenueCents = prorateCents(openCents, qtyMilli, openMilli);
        balance.draws.push({ kind, order, qtyMilli, revenueCents, costCents });
        balance.remainingMilli -= qtyMilli;
        balance.valueCents -= costCents;
        openMilli -= qtyMilli;
        openCents -= revenueCents;
      }
    }
  }
  return balances;
}

/** `openLots` are those of the lot's product, as the server last sent them. */
export function listOwnedLotDraws(items, { id, productId, unit }, openLots) {
  return allocateDraws(openLots, items, { id: productId, unit })
    .filter(({ lot }) => lot.id === id)
    .flatMap(balance => balance.draws);
}

/** A clerk's lot has no `remainingValueCents`. */
export function applyDrawsToLot(lot, draws) {
  return {
    ...lot,
    remainingQty: serializeQty(
      parseQty(lot.remainingQty) - sumBy(draws, draw => draw.qtyMilli),
    ),
    remainingValueCents:
      lot.remainingValueCents &&
      lot.remainingValueCents - sumBy(draws, draw => draw.costCents),
  };
}

export function applyQueueToLots(lots, items, product) {
  return allocateDraws(lots, items, product)
    .filter(balance => balance.remainingMilli > 0)
    .map(({ lot, draws }) => applyDrawsToLot(lot, draws));
}
