import { createReceipt } from '@dawnstall/domain/receipt';
import i18next from 'i18next';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import chineseNumerals from 'nzh/cn';
import { findCachedCounterparty } from '../../api/receiptData';
import { getReceiptUrl } from '../../api/receipts';

/** Returns the receipt model of `order` in the app's language. It sends no request. */
export function createOrderReceipt(order, business) {
  // A purchase has no public page, because its prices are the business's costs.
  const saleFields = order.direction === 'sale' && {
    url: getReceiptUrl(business.id, order.id),
    customer: findCachedCounterparty(business.id, order.counterpartyId),
  };
  return createReceipt(
    {
      order,
      business,
      language: i18next.language,
      printedAt: new Date().toISOString(),
      ...saleFields,
    },
    {
      formatCapitals: chineseNumerals.toMoney,
      parsePhone: parsePhoneNumberFromString,
    },
  );
}
