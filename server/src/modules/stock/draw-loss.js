import { sumBy } from '@dawnstall/domain/decimal';
import {
  assertLossWithinLot,
  calculateLossCents,
} from '@dawnstall/domain/losses';
import { distributeCents } from '@dawnstall/domain/money';
import { addMovement, calculateOnHandMilli, drawFromLots } from './position.js';

/** Returns copies of `lots` as a sale of `qtyMilli` would leave them. */
function projectLotsAfterDraw(lots, { qtyMilli, lotId }) {
  const copies = lots.map(lot => ({ ...lot }));
  const sourceLots = lotId ? copies.filter(lot => lot.id === lotId) : copies;
  assertLossWithinLot(
    qtyMilli,
    sumBy(sourceLots, lot => lot.qtyMilli),
  );
  drawFromLots({ lots: sourceLots, movements: [] }, {}, qtyMilli);
  return copies;
}

/** Splits `valueCents` over `lots` by their value, or by their quantity when none has a value. */
function distributeOverLots(valueCents, lots) {
  const hasValue = lots.some(lot => lot.valueCents > 0);
  return distributeCents(
    valueCents,
    lots.map(lot => (hasValue ? lot.valueCents : lot.qtyMilli)),
  );
}

function adjustLot(position, source, lot, { qtyMilli = 0, valueCents }) {
  if (qtyMilli !== 0 || valueCents !== 0) {
    lot.qtyMilli += qtyMilli;
    lot.valueCents += valueCents;
    addMovement(position, source, { lotId: lot.id, qtyMilli, valueCents });
  }
}

/**
 * Removes `qtyMilli` from the oldest lots, or from the lot `lotId`, and returns its value at the
 * average cost. That differs from the drawn lots' own cost, so `revaluation` movements, which sum
 * to zero, then spread the remaining value over the lots that are not empty.
 */
export function drawLoss(position, source, { qtyMilli, lotId }) {
  const { lots } = position;
  const stockCents = sumBy(lots, lot => lot.valueCents);
  const lossCents = calculateLossCents(qtyMilli, {
    onHandMilli: calculateOnHandMilli(position),
    valueCents: stockCents,
  });
  const remainingLots = projectLotsAfterDraw(lots, { qtyMilli, lotId });
  const drawnMilliByLot = lots.map(
    (lot, index) => lot.qtyMilli - remainingLots[index].qtyMilli,
  );
  const lossCentsByLot = distributeCents(lossCents, drawnMilliByLot);
  const remainingCentsByLot = distributeOverLots(
    stockCents - lossCents,
    remainingLots,
  );
  lots.forEach((lot, index) => {
    adjustLot(position, { ...source, kind: 'loss' }, lot, {
      qtyMilli: -drawnMilliByLot[index],
      valueCents: -lossCentsByLot[index],
    });
    adjustLot(position, { ...source, kind: 'revaluation' }, lot, {
      valueCents: remainingCentsByLot[index] - lot.valueCents,
    });
  });
  return lossCents;
}
