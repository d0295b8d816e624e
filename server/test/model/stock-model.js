// The stock rules for one product, in memory. Each `qty` is in integer thousandths.
import { sumBy } from 'es-toolkit';
import { scaleValue, splitTotal } from './arithmetic.js';

export function listOpenLots(product) {
  return product.lots.filter(lot => lot.remainingQty > 0);
}

export function calculateOnHand(product) {
  return (
    sumBy(product.lots, lot => lot.remainingQty) -
    sumBy(product.withdrawals, withdrawal => withdrawal.shortageQty)
  );
}

export function calculateStockCents(product) {
  return sumBy(product.lots, lot => lot.remainingCents);
}

export function calculateDrawnCents(withdrawal) {
  return sumBy(withdrawal.draws, draw => draw.valueCents);
}

/** Returns `{ lot, qty }` for each of `lots` that supplies part of `qty`, in their order. */
function selectDraws(lots, qty) {
  const draws = [];
  let unassignedQty = qty;
  for (const lot of lots) {
    const drawnQty = Math.min(unassignedQty, lot.remainingQty);
    if (drawnQty > 0) {
      draws.push({ lot, qty: drawnQty });
      unassignedQty -= drawnQty;
    }
  }
  return draws;
}

function coverShortages(product) {
  for (const withdrawal of product.withdrawals) {
    for (const { lot, qty } of selectDraws(
      product.lots,
      withdrawal.shortageQty,
    )) {
      const valueCents = scaleValue(lot.remainingCents, qty, lot.remainingQty);
      lot.remainingQty -= qty;
      lot.remainingCents -= valueCents;
      withdrawal.shortageQty -= qty;
      const draw = withdrawal.draws.find(candidate => candidate.lot === lot);
      if (draw) {
        draw.qty += qty;
        draw.valueCents += valueCents;
      } else {
        withdrawal.draws.push({ lot, qty, valueCents });
      }
    }
  }
}

/** `fields` needs `qty`, `costCents` and `receivedAt`. */
export function addLot(product, fields) {
  const lot = {
    ...fields,
    product,
    keptQty: fields.qty,
    creditedCents: 0,
    remainingQty: fields.qty,
    remainingCents: fields.costCents,
  };
  product.lots.push(lot);
  product.lots.sort((left, right) =>
    left.receivedAt.localeCompare(right.receivedAt),
  );
  coverShortages(product);
  return lot;
}

/** Draws `qty` from the oldest lots. The excess over `onHand` stays as `shortageQty`. */
export function withdrawStock(product, qty) {
  const withdrawal = { product, shortageQty: qty, draws: [] };
  product.withdrawals.push(withdrawal);
  coverShortages(product);
  return withdrawal;
}

/** Returns the draws of each of `withdrawals` to their lots, and closes their shortages. */
export function reverseWithdrawals(withdrawals) {
  for (const withdrawal of withdrawals) {
    withdrawal.shortageQty = 0;
    for (const { lot, qty, valueCents } of withdrawal.draws.splice(0)) {
      lot.remainingQty += qty;
      lot.remainingCents += valueCents;
    }
  }
  withdrawals.forEach(withdrawal => coverShortages(withdrawal.product));
}

/** Undoes `qty` of a withdrawal: its shortage first, then its draws from the last. */
export function returnStock(withdrawal, qty) {
  const closedQty = Math.min(qty, withdrawal.shortageQty);
  withdrawal.shortageQty -= closedQty;
  let unassignedQty = qty - closedQty;
  for (const draw of withdrawal.draws.toReversed()) {
    const returnedQty = Math.min(unassignedQty, draw.qty);
    if (returnedQty > 0) {
      const valueCents = scaleValue(draw.valueCents, returnedQty, draw.qty);
      draw.qty -= returnedQty;
      draw.valueCents -= valueCents;
      draw.lot.remainingQty += returnedQty;
      draw.lot.remainingCents += valueCents;
      unassignedQty -= returnedQty;
    }
  }
  coverShortages(withdrawal.product);
}

/** Applies a supplier's credit: a return of `qty`, or an allowance when that is 0. */
export function creditLot(lot, qty, amountCents) {
  const ownQty = Math.min(qty, lot.remainingQty);
  lot.creditedCents += amountCents;
  lot.keptQty -= qty;
  if (lot.remainingQty > 0) {
    const removedCents = qty
      ? scaleValue(lot.remainingCents, ownQty, lot.remainingQty)
      : scaleValue(
          amountCents,
          lot.remainingQty,
          Math.max(lot.keptQty, lot.remainingQty),
        );
    lot.remainingCents = Math.max(0, lot.remainingCents - removedCents);
    lot.remainingQty -= ownQty;
  }
  withdrawStock(lot.product, qty - ownQty);
}

/** Removes the lot's received quantity: its own remainder first, then as a sale would. */
export function voidLot(lot) {
  const missingQty = lot.qty - lot.remainingQty;
  Object.assign(lot, { remainingQty: 0, remainingCents: 0, isVoided: true });
  withdrawStock(lot.product, missingQty);
}

/** Returns a withdrawal of `qty`, valued at the weighted average cost of the open lots. */
export function withdrawLoss(product, qty, namedLot) {
  const stockCents = calculateStockCents(product);
  const lossCents = scaleValue(stockCents, qty, calculateOnHand(product));
  const draws = selectDraws(namedLot ? [namedLot] : product.lots, qty);
  const drawShares = splitTotal(
    lossCents,
    draws.map(draw => draw.qty),
  );
  draws.forEach((draw, index) => {
    draw.valueCents = drawShares[index];
    draw.lot.remainingCents -= scaleValue(
      draw.lot.remainingCents,
      draw.qty,
      draw.lot.remainingQty,
    );
    draw.lot.remainingQty -= draw.qty;
  });

  const openLots = listOpenLots(product);
  const weightField =
    calculateStockCents(product) > 0 ? 'remainingCents' : 'remainingQty';
  const lotShares = splitTotal(
    stockCents - lossCents,
    openLots.map(lot => lot[weightField]),
  );
  openLots.forEach((lot, index) => {
    lot.remainingCents = lotShares[index];
  });
  return { product, shortageQty: 0, draws };
}
