import { randomUUID } from 'node:crypto';
import { parseQty } from '@dawnstall/domain/quantity';
import { drawFromLots, drawStock } from './position.js';
import {
  insertLotVoids,
  listReceivedLots,
  updateReceiptLine,
} from './receipt-queries.js';
import { loadPositions, receiveLots, savePositions } from './service.js';

export {
  findLotForVoid,
  linkLotsToOrder,
  listReceivedLots,
} from './receipt-queries.js';

/**
 * Creates a lot for each of `lines` (`{ lineIndex, productId, qty, costCents, origin, lotId }`) of
 * the record `id`. `lotId` is generated when omitted. Returns the lot ids.
 */
export async function postReceipt(
  transaction,
  { id, occurredAt, businessDate },
  lines,
) {
  const lots = lines.map(({ lotId = randomUUID(), ...line }) => ({
    ...line,
    id: lotId,
    kind: 'receipt',
    sourceId: id,
    occurredAt,
    businessDate,
  }));
  await receiveLots(transaction, lots);
  return lots.map(lot => lot.id);
}

/** Pairs each lot of `receiptId` with the next line of `replacementId` that has the same product. */
export async function reassignReceivedLots(
  transaction,
  receiptId,
  replacementId,
) {
  const [lots, replacementLots] = await Promise.all([
    listReceivedLots(transaction, receiptId),
    listReceivedLots(transaction, replacementId),
  ]);
  const unpairedLots = Map.groupBy(replacementLots, lot => lot.productId);
  for (const { productId, lineIndex } of lots) {
    const replacementLot = unpairedLots.get(productId)?.shift();
    if (replacementLot) {
      updateReceiptLine(
        transaction,
        { receiptId, lineIndex },
        { receiptId: replacementId, lineIndex: replacementLot.lineIndex },
      );
    }
  }
}

/** Removes `qtyMilli` from the lot `lotId`, and what that lacks as a sale would. */
export function removeLotQty(position, source, lotId, qtyMilli) {
  const ownLots = position.lots.filter(lot => lot.id === lotId);
  const { drawnMilli } = drawFromLots(position, source, qtyMilli, ownLots);
  drawStock(position, source, qtyMilli - drawnMilli);
}

/**
 * Removes the received `qty` of each of `lots` (`{ id, productId, lineIndex, qty }`): from the lot
 * itself, then as a sale would. `source` is a `MovementSource` without `lineIndex`.
 */
export async function voidLots(transaction, lots, source) {
  const positions = await loadPositions(
    transaction,
    lots.map(lot => lot.productId),
  );
  for (const lot of lots) {
    removeLotQty(
      positions.get(lot.productId),
      { ...source, lineIndex: lot.lineIndex },
      lot.id,
      parseQty(lot.qty),
    );
  }
  savePositions(transaction, positions);
  await insertLotVoids(transaction, lots, source);
}
