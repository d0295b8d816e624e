import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { createNotification } from './service.js';

/**
 * Warns the owner of each product that `order` takes below zero. `shortages` is the result of
 * `listShortages` before the sale. A product that was already negative is not reported again.
 */
export async function notifyStockOversold(transaction, order, shortages) {
  await Promise.all(
    shortages
      .filter(({ onHand }) => parseQty(onHand) >= 0)
      .map(({ name, unit, onHand, requestedQty }) =>
        createNotification(transaction, {
          type: 'stock_oversold',
          recordType: 'order',
          recordId: order.id,
          capability: 'manageBusiness',
          params: {
            orderNumber: order.number,
            productName: name,
            shortageQty: serializeQty(
              parseQty(requestedQty) - parseQty(onHand),
            ),
            unit,
          },
        }),
      ),
  );
}
