import { renderDocument, renderReceipt } from '@dawnstall/domain/receipt-html';
import QRCode from 'qrcode';
import { createOrderReceipt } from './createOrderReceipt';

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
