// Derives a consignment's figures from the row that `findConsignment` returns.
import {
  calculateConsignmentTotals,
  calculateLotFigures,
} from '@dawnstall/domain/consignments';
import { isEqual, omit, pick } from 'es-toolkit';

const SETTLED_LOT_FIELDS = [
  'id',
  'soldQty',
  'wasteQty',
  'lostQty',
  'netSalesCents',
];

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
