import { apiClient } from '../api/client';
import { createCounterparty } from '../api/counterparties';
import { createFinanceEntry } from '../api/financeEntries';
import { createLoss } from '../api/losses';
import { issueOrder } from '../api/orders';
import { createProduct, updatePrices } from '../api/products';
import { createBusinessConfig } from '../api/queryHooks';

const SENDERS_BY_TYPE = {
  product: ({ body }, config) => createProduct(body, config),
  priceList: ({ body }, config) => updatePrices(body.prices, config),
  counterparty: ({ body }, config) => createCounterparty(body, config),
  loss: ({ body, images }, config) =>
    createLoss({ ...body, photoUrl: images[0]?.url }, config),
  financeEntry: ({ body, images }, config) =>
    createFinanceEntry(
      { ...body, imageUrls: images.map(image => image.url) },
      config,
    ),
  // Once the form has closed the goods have left, so no shortage or credit limit may refuse the sale.
  sale: ({ body }, config, { isFormOpen }) =>
    issueOrder(
      isFormOpen
        ? body
        : { ...body, allowNegativeStock: true, allowOverCreditLimit: true },
      config,
    ),
};

const PATHS_BY_TYPE = {
  product: '/products',
  counterparty: '/counterparties',
  loss: '/losses',
  financeEntry: '/finance-entries',
  sale: '/orders',
};

/**
 * Resolves to true when the current business is known to have the item's record. The request names
 * no business, because it would then wait for the queue that is making it.
 */
export async function isRecordOnServer({ type, id }) {
  // The server stores no record under a price list's id.
  if (type === 'priceList') {
    return false;
  }
  const [{ status }] = await Promise.allSettled([
    apiClient.get(`${PATHS_BY_TYPE[type]}/${id}`),
  ]);
  return status === 'fulfilled';
}

export function sendQueueItem(item, { isFormOpen }) {
  return SENDERS_BY_TYPE[item.type](
    item,
    createBusinessConfig(item.businessId),
    { isFormOpen },
  );
}
