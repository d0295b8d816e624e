import {
  calculateConsignmentTotals,
  calculateLotFigures,
} from '@dawnstall/domain/consignments';
import { sumBy } from '@dawnstall/domain/decimal';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { convertQty, listCompatibleUnits } from '@dawnstall/domain/units';
import { groupBy, keyBy, orderBy, partition, pick, uniqBy } from 'es-toolkit';
import { isUnsynced } from '../../store/offlineQueue';
import { listPendingLosses } from './losses';
import { listPendingOrders } from './orders';

function listSaleDraws(order) {
  return order.lines
    .filter(line => line.consignedLotId)
    .map(line => ({
      ...pick(order, ['occurredAt', 'businessDate', 'queueItem']),
      ...line,
      id: `${order.id}/${line.id}`,
      kind: 'sale',
      amountCents: line.lineCents - line.discountCents,
      priceUnit: line.unit,
      order,
    }));
}

/** Gives what the queued sales and losses draw from `lots` the shape of movements from the server. */
export function listPendingConsignedMovements(items, lots) {
  const lotsById = keyBy(lots, lot => lot.id);
  return [
    ...listPendingOrders(items).flatMap(listSaleDraws),
    ...listPendingLosses(items).map(loss => ({
      ...loss,
      kind: 'loss',
      amountCents: 0,
      lossReason: loss.reason,
    })),
  ]
    .filter(draw => draw.consignedLotId in lotsById)
    .flatMap(draw => {
      const { id: lotId, unit } = lotsById[draw.consignedLotId];
      // Another member may have changed the lot's product since the record was queued.
      return listCompatibleUnits(unit).includes(draw.unit)
        ? {
            ...draw,
            lotId,
            unit,
            qty: serializeQty(convertQty(parseQty(draw.qty), draw.unit, unit)),
            sourceId: draw.queueItem.id,
          }
        : [];
    });
}

function sumQty(movements, initialQty = '0') {
  return serializeQty(
    parseQty(initialQty) + sumBy(movements, movement => parseQty(movement.qty)),
  );
}

function addMovements(lot, movements, isClosed) {
  const [sales, losses] = partition(movements, ({ kind }) => kind === 'sale');
  const getPackageCount = movement => movement.packageCount ?? 0;
  const isUncounted = movement => !movement.packageCount;
  const sums = {
    ...lot,
    soldQty: sumQty(sales, lot.soldQty),
    lostQty: sumQty(losses, lot.lostQty),
    soldPackageCount: lot.soldPackageCount + sumBy(sales, getPackageCount),
    lostPackageCount: lot.lostPackageCount + sumBy(losses, getPackageCount),
    uncountedSoldQty: sumQty(sales.filter(isUncounted)),
    uncountedLostQty: sumQty(losses.filter(isUncounted)),
    salesCents: lot.salesCents + sumBy(sales, sale => sale.amountCents),
  };
  return { ...sums, ...calculateLotFigures(sums, isClosed) };
}

export function applyQueueToConsignedLots(lots, items, isClosed = false) {
  const movementsByLotId = groupBy(
    listPendingConsignedMovements(items, lots),
    movement => movement.lotId,
  );
  return lots.map(lot =>
    movementsByLotId[lot.id]
      ? addMovements(lot, movementsByLotId[lot.id], isClosed)
      : lot,
  );
}

/** Adds `unsyncedCount`, the number of its records that the server lacks. A clerk has no `totals`. */
export function applyQueueToConsignment(consignment, items) {
  const { commission, totals, status } = consignment;
  const lots = applyQueueToConsignedLots(
    consignment.lots,
    items,
    status !== 'open',
  );
  const unsyncedMovements = listPendingConsignedMovements(
    items.filter(isUnsynced),
    lots,
  );
  const currentTotals =
    totals &&
    calculateConsignmentTotals({
      commission,
      lots,
      charges: [
        { kind: 'other_fee', amountCents: totals.feeCents },
        { kind: 'advance', amountCents: totals.advanceCents },
      ],
    });
  return {
    ...consignment,
    lots,
    unsyncedCount: uniqBy(unsyncedMovements, movement => movement.sourceId)
      .length,
    ...(totals && {
      totals: currentTotals,
      unsettledCents:
        consignment.unsettledCents +
        currentTotals.amountCents -
        totals.amountCents,
    }),
  };
}

export function applyQueueToConsignedMovementPages(pages, items, lots) {
  const storedMovements = pages.flatMap(page => page.items);
  const storedIds = new Set(storedMovements.map(({ sourceId }) => sourceId));
  const pendingMovements = listPendingConsignedMovements(items, lots).filter(
    ({ sourceId }) => !storedIds.has(sourceId),
  );
  return [
    ...orderBy(pendingMovements, ['occurredAt'], ['desc']),
    ...storedMovements,
  ];
}
