import { t } from 'i18next';
import { createPendingOrder } from '../api/pending/orders';
import { formatInstant } from '../utils/formatDates';
import { formatError } from '../utils/formatError';
import { formatCounterpartyName, joinCaption } from '../utils/formatNames';
import {
  formatAmount,
  formatQty,
  formatUnitPrice,
} from '../utils/formatNumbers';
import { formatOrderNumber } from '../utils/formatOrders';
import { formatEntryTitle } from './finance/categories';

function formatSale(queueItem) {
  const order = createPendingOrder(queueItem);
  return [
    joinCaption(
      t('sync.types.sale'),
      formatOrderNumber(order),
      formatCounterpartyName(order.counterparty),
    ),
    ...order.lines.map(
      ({ productName, consignorName, qty, unit, unitPriceCents }) =>
        joinCaption(
          productName,
          consignorName,
          formatQty(qty, unit),
          formatUnitPrice(unitPriceCents, unit),
        ),
    ),
    t('sync.shareTotals', {
      total: formatAmount(order.totalCents),
      paid: formatAmount(order.paidCents),
    }),
  ].join('\n');
}

/** Returns one text for each price in a queued price list. */
export function formatQueuedPrices({ body, labels }) {
  return body.prices.map(({ productId, defaultPriceCents }) => {
    const { name, unit } = labels.productsById[productId];
    return `${name} ${formatUnitPrice(defaultPriceCents, unit)}`;
  });
}

const FORMATTERS_BY_TYPE = {
  priceList: queueItem =>
    [t('prices.title'), ...formatQueuedPrices(queueItem)].join('\n'),
  sale: formatSale,
  loss: ({ body, labels }) =>
    joinCaption(
      t('sync.types.loss'),
      labels.productName,
      labels.consignorName,
      formatQty(body.qty, labels.unit),
      t(`losses.reasons.${body.reason}`),
      body.note,
    ),
  financeEntry: ({ body }) =>
    joinCaption(
      t(`finance.kinds.${body.kind}`),
      formatEntryTitle(body),
      formatAmount(body.amountCents),
      body.note,
    ),
  product: ({ body }) =>
    joinCaption(
      t('sync.types.product'),
      body.name,
      formatUnitPrice(body.defaultPriceCents, body.unit),
    ),
  counterparty: ({ body }) =>
    joinCaption(t('sync.types.counterparty'), body.name, body.phone),
};

export function formatQueuedRecord(queueItem) {
  return FORMATTERS_BY_TYPE[queueItem.type](queueItem);
}

export function formatQueueTime({ body, createdAt }, business) {
  return formatInstant(body.occurredAt ?? createdAt, business);
}

export function formatQueueError({ syncStatus, error }) {
  return syncStatus === 'conflict'
    ? t('sync.conflictMessage')
    : formatError(error);
}

/** Describes a refused record as plain text, from which another member can enter it. */
export function formatQueueItem(queueItem, business) {
  return [
    t('sync.shareTitle'),
    joinCaption(business.name, formatQueueTime(queueItem, business)),
    formatQueuedRecord(queueItem),
    t('sync.shareReason', { reason: formatQueueError(queueItem) }),
  ].join('\n');
}
