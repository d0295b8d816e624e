import { sumBy } from '@dawnstall/domain/decimal';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { t } from 'i18next';
import { formatDate } from '../../utils/formatDates';
import {
  formatCounterpartyName,
  formatPhone,
  joinCaption,
} from '../../utils/formatNames';
import { formatQty } from '../../utils/formatNumbers';
import { formatOrderNumber } from '../../utils/formatOrders';
import { formatPlate } from '../vehicles/formatPlate';

export function formatBuyerContact({ phone }) {
  return phone ? formatPhone(phone) : t('traceability.noPhone');
}

export function formatOmittedOrders({ orderCount, orders }) {
  const count = orderCount - orders.length;
  return count > 0 ? t('traceability.earlierOrders', { count }) : null;
}

function formatBuyer(buyer, index, unit) {
  const heading = joinCaption(
    `${index + 1}. ${formatCounterpartyName(buyer)}`,
    formatBuyerContact(buyer),
    formatQty(buyer.qty, unit),
  );
  const orderLines = buyer.orders.map(order =>
    joinCaption(
      formatOrderNumber(order),
      formatDate(order.businessDate, 'monthDay'),
      formatQty(order.qty, unit),
    ),
  );
  return [heading, ...orderLines, formatOmittedOrders(buyer)]
    .filter(Boolean)
    .join('\n    ');
}

/** Plain text, which any messaging app can forward and whose phone numbers stay tappable. */
export function formatRecallList({ business, lot, plate, buyers }) {
  const totalQty = serializeQty(sumBy(buyers, buyer => parseQty(buyer.qty)));
  return [
    joinCaption(t('traceability.recallList'), lot.productName),
    joinCaption(
      business.name,
      business.contactPhone && formatPhone(business.contactPhone),
    ),
    joinCaption(
      t('traceability.receivedOn', {
        date: formatDate(lot.businessDate, 'date'),
      }),
      lot.origin,
      plate && formatPlate(plate),
    ),
    joinCaption(
      t('traceability.buyerCount', { count: buyers.length }),
      formatQty(totalQty, lot.unit),
    ),
    '',
    ...buyers.map((buyer, index) => formatBuyer(buyer, index, lot.unit)),
  ].join('\n');
}
