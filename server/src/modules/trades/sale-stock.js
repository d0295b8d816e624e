import { RuleError } from '@dawnstall/domain/errors';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import {
  listShortages,
  sumStockedQtyByProduct,
} from '@dawnstall/domain/shortages';
import { convertQty } from '@dawnstall/domain/units';
import { compact, uniq } from 'es-toolkit';
import { calculateOnHandMilli, drawStock } from '../stock/position.js';

/** A replacement is not short of a product of which it takes no more than `replacedOrder` did. */
export function listSaleShortages(
  { lines, replacedOrder },
  { productsById, positions },
) {
  const stockedProducts = [...productsById].map(([id, product]) => [
    id,
    {
      ...product,
      onHand: serializeQty(calculateOnHandMilli(positions.get(id))),
    },
  ]);
  const replacedMilliByProduct = sumStockedQtyByProduct(
    replacedOrder?.lines.filter(line => !line.offInventory) ?? [],
    productsById,
  );
  return listShortages(lines, new Map(stockedProducts)).filter(
    ({ productId, requestedQty }) =>
      parseQty(requestedQty) > (replacedMilliByProduct.get(productId) ?? 0),
  );
}

export function assertNoShortage(shortages) {
  if (shortages.length > 0) {
    const descriptions = shortages.map(
      ({ name, requestedQty, onHand }) =>
        `qty (${requestedQty}) of ${name} exceeds onHand (${onHand})`,
    );
    throw new RuleError('stock_shortage', descriptions.join('; '), {
      shortages,
    });
  }
}

/** Draws the sale's stocked lines from `positions`. Returns the lines with their lots' origin. */
export function drawSaleLines(
  { id, lines, occurredAt, businessDate },
  { productsById, positions },
) {
  return lines.map((line, lineIndex) => {
    const product = productsById.get(line.productId);
    if (line.offInventory) {
      return line;
    }
    const lots = drawStock(
      positions.get(product.id),
      { kind: 'sale', sourceId: id, lineIndex, occurredAt, businessDate },
      convertQty(parseQty(line.qty), line.unit, product.unit),
    );
    return {
      ...line,
      origin: uniq(compact(lots.map(lot => lot.origin))).join(' / ') || null,
    };
  });
}
