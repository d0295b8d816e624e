import { createReceipt } from '@dawnstall/domain/receipt';
import { renderDocument, renderReceipt } from '@dawnstall/domain/receipt-html';
import i18next from 'i18next';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import chineseNumerals from 'nzh/cn';
import QRCode from 'qrcode';
import { getReceiptUrl } from '../../api/receipts';

function createOrderReceipt(order, business) {
  // A purchase has no public page, because its prices are the business's costs.
  const url =
    order.direction === 'sale' ? getReceiptUrl(business.id, order.id) : null;
  return createReceipt(
    { order, business, url, language: i18next.language },
    {
      formatCapitals: chineseNumerals.toMoney,
      parsePhone: parsePhoneNumberFromString,
    },
  );
}

/** Returns the `html` and `fileName` that the PDF service takes. It sends no request. */
export async function createReceiptDocument(order, business) {
  const receipt = createOrderReceipt(order, business);
  const qrCodeSvg =
    receipt.url &&
    (await QRCode.toString(receipt.url, { type: 'svg', margin: 0 }));
  const fileName = order.number ?? receipt.reference;
  const html = renderDocument({
    language: receipt.language,
    title: `${receipt.title} ${fileName}`,
    body: renderReceipt(receipt, { qrCodeSvg }),
  });
  return { html, fileName };
}
