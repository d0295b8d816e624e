import { prorateCents } from '@dawnstall/domain/money';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { sumStockedQtyByProduct } from '@dawnstall/domain/shortages';
import { shareResult } from '../shareResult';
import { listPendingLosses } from './losses';
import { listPendingOrders } from './orders';
import { appendPendingRecords } from './records';

const NO_STOCK = {
  onHand: '0.000',
  valueCents: 0,
  openLotCount: 0,
  hasMovements: false,
};

/** The device has no lots, so it estimates the value at the average cost until the record syncs. */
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

/** Sets each product's newest queued price, and `priceQueueItem` to the item that holds it. */
function applyPendingPrices(products, items) {
  const changesById = new Map(
    items
      .filter(
        item => item.type === 'priceList' && item.syncStatus !== 'rejected',
      )
      .flatMap(item =>
        item.body.prices.map(({ productId, defaultPriceCents }) => [
          productId,
          { defaultPriceCents, priceQueueItem: item },
        ]),
      ),
  );
  return products.map(product =>
    changesById.has(product.id)
      ? { ...product, ...changesById.get(product.id) }
      : product,
  );
}

export const applyQueueToProducts = shareResult((storedProducts, items) => {
  const products = applyPendingPrices(
    appendPendingRecords(storedProducts, items, {
      type: 'product',
      defaults: NO_STOCK,
    }),
    items,
  );
  const drawnQtyById = sumStockedQtyByProduct(
    [
      ...listPendingOrders(items).flatMap(order => order.lines),
      ...listPendingLosses(items),
    ],
    new Map(products.map(product => [product.id, product])),
  );
  return products.map(product =>
    drawnQtyById.has(product.id)
      ? subtractStock(product, drawnQtyById.get(product.id))
      : product,
  );
});
