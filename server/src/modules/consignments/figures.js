// Derives a consignment's figures from the row that `findConsignment` returns.
import {
  calculateConsignmentTotals,
  calculateLotFigures,
} from '@dawnstall/domain/consignments';
import { parseQty } from '@dawnstall/domain/quantity';
import { isEqual, omit, pick } from 'es-toolkit';

const SETTLED_LOT_FIELDS = [
  'id',
  'soldQty',
  'wasteQty',
  'lostQty',
  'netSalesCents',
];

/** False for a lot that an edit removed. Those follow the others, which so keep their indexes. */
export function isReceivedLot(lot) {
  return parseQty(lot.qty) > 0;
}

/** The chain can erase nothing, so it gets no note. */
export function selectSignedCharge(charge) {
  return pick(charge, ['id', 'kind', 'amountCents', 'method', 'occurredAt']);
}

export function calculateFigures(
  consignment,
  isClosed = Boolean(consignment.closedAt),
) {
  const lots = consignment.lots.map(lot => ({
    ...omit(lot, ['uncountedSoldQty', 'uncountedLostQty']),
    ...calculateLotFigures(lot, isClosed),
  }));
  return { lots, totals: calculateConsignmentTotals({ ...consignment, lots }) };
}

function selectSettledValues({ lots, totals }) {
  return [totals, lots.map(lot => pick(lot, SETTLED_LOT_FIELDS))];
}

/** True when a settlement would be the first, or would differ from the last one. */
export function hasUnsettledFigures({ settledFigures }, figures) {
  return (
    !settledFigures ||
    !isEqual(selectSettledValues(figures), selectSettledValues(settledFigures))
  );
}
