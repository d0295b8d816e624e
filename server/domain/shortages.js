import { parseQty, serializeQty } from './quantity.js';
import { convertQty, listCompatibleUnits } from './units.js';

/** Sums the lines that can draw stock, in each product's unit. Returns a map keyed by product id. */
export function sumStockedQtyByProduct(lines, productsById) {
  const totals = new Map();
  for (const line of lines) {
    const product = productsById.get(line.productId);
    if (
      product &&
      !product.offInventory &&
      !line.consignedLotId &&
      listCompatibleUnits(product.unit).includes(line.unit)
    ) {
      const qtyMilli = convertQty(parseQty(line.qty), line.unit, product.unit);
      totals.set(product.id, (totals.get(product.id) ?? 0) + qtyMilli);
    }
  }
  return totals;
}

/** Lists the products whose `onHand` does not cover the sum of their `lines`. */
export function listShortages(lines, productsById) {
  return [...sumStockedQtyByProduct(lines, productsById)].flatMap(
    ([productId, qtyMilli]) => {
      const { name, unit, onHand } = productsById.get(productId);
      return qtyMilli > parseQty(onHand)
        ? [
            {
              productId,
              name,
              unit,
              onHand,
              requestedQty: serializeQty(qtyMilli),
            },
          ]
        : [];
    },
  );
}
