import { prorateCents } from '@dawnstall/domain/money';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { sumStockedQtyByProduct } from '@dawnstall/domain/shortages';
import { listPendingOrders } from './orders';
import { appendPendingRecords } from './records';

const NO_STOCK = {
  onHand: '0.000',
  valueCents: 0,
  openLotCount: 0,
  hasMovements: false,
};

/** The device has no lots, so it estimates the value at the average cost until the sale syncs. */
function subtractStock(product, qtyMilli) {
  const onHandMilli = parseQty(product.onHand);
  const remainingMilli = onHandMilli - qtyMilli;
  return {
    ...product,
    onHand: serializeQty(remainingMilli),
    valueCents:
      product.valueCents &&
      prorateCents(
        product.valueCents,
        Math.max(remainingMilli, 0),
        onHandMilli,
      ),
  };
}

export function applyQueueToProducts(storedProducts, items) {
  const products = appendPendingRecords(storedProducts, items, {
    type: 'product',
    defaults: NO_STOCK,
  });
  const soldQtyById = sumStockedQtyByProduct(
    listPendingOrders(items).flatMap(order => order.lines),
    new Map(products.map(product => [product.id, product])),
  );
  return products.map(product =>
    soldQtyById.has(product.id)
      ? subtractStock(product, soldQtyById.get(product.id))
      : product,
  );
}
