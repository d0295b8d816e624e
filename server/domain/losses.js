import { RuleError } from './errors.js';
import { prorateCents } from './money.js';
import { serializeQty } from './quantity.js';

export const LOSS_REASONS = ['spoilage', 'shrinkage', 'damage', 'other'];

/** Where in the business a loss or an expense arose, in the order that produce passes through. */
export const STAGES = ['transport', 'receiving', 'storage', 'sorting', 'sale'];
export const DEFAULT_LOSS_STAGE = 'storage';

/** Values `qtyMilli` at the weighted average cost of the stock. Throws when it exceeds the stock. */
export function calculateLossCents(qtyMilli, { onHandMilli, valueCents }) {
  if (qtyMilli > onHandMilli) {
    const onHand = serializeQty(onHandMilli);
    throw new RuleError(
      'loss_exceeds_stock',
      `qty (${serializeQty(qtyMilli)}) exceeds onHand (${onHand})`,
      { onHand },
    );
  }
  return prorateCents(valueCents, qtyMilli, onHandMilli);
}

export function assertLossWithinLot(qtyMilli, remainingMilli) {
  if (qtyMilli > remainingMilli) {
    const remainingQty = serializeQty(remainingMilli);
    throw new RuleError(
      'loss_exceeds_lot',
      `qty (${serializeQty(qtyMilli)}) exceeds the lot's remainingQty (${remainingQty})`,
      { remainingQty },
    );
  }
}

/** Returns the lost fraction of the cost that left stock, or null when no cost left it. */
export function calculateLossRate({ lossCents, soldCostCents }) {
  const outgoingCents = lossCents + soldCostCents;
  return outgoingCents > 0 ? lossCents / outgoingCents : null;
}
