import { createReceiptToken } from '@dawnstall/domain/receipt-token';
import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'qrcode';
import { createSale } from '../../../server/test/support/trades';
import {
  addSaleLine,
  createStall,
  openNewSale,
} from '../../../test/orderForms';
import { pressButton, renderApp, selectTab } from '../../../test/renderApp';
import { useOfflineQueueStore } from '../../store/offlineQueue';

async function openSyncedSale() {
  const { business, product, counterparty, services } = await createStall();
  const order = await createSale(business, { product, counterparty });
  await renderApp(services);
  await selectTab('Trade');
  await pressButton(new RegExp(order.number));
  return { order, pdf: services.pdf };
}

function waitForDocument(outputDocument, expectedMarkup) {
  return waitFor(() =>
    expect(outputDocument).toHaveBeenCalledWith(
      expect.objectContaining({
        html: expect.stringContaining(expectedMarkup),
      }),
    ),
  );
}

test("shares a receipt with the order's hash", async () => {
  const { order, pdf } = await openSyncedSale();

  await pressButton('Share receipt');

  await waitForDocument(pdf.shareDocument, order.hash);
});

test("prints a queued sale offline, with its public page's QR code", async () => {
  const { business, services } = await openNewSale();
  await pressButton('Choose customer');
  await pressButton(/Golden Wok/);
  await addSaleLine('10');
  services.network.setConnected(false);
  await pressButton('Save sale');

  await pressButton('Print receipt');
  await pressButton('Use PDF');

  const [{ id }] = useOfflineQueueStore.getState().items;
  const token = createReceiptToken({ businessId: business.id, orderId: id });
  await waitForDocument(
    services.pdf.printDocument,
    await QRCode.toString(`${services.config.serverUrl}/r/${token}`, {
      type: 'svg',
      margin: 0,
    }),
  );
});

test('explains a failed conversion', async () => {
  const { pdf } = await openSyncedSale();
  pdf.printDocument.mockRejectedValue(new Error('PDF_WRITE_FAILED'));

  await pressButton('Print receipt');
  await pressButton('Use PDF');

  expect(
    await screen.findByText("Couldn't make the receipt"),
  ).toBeOnTheScreen();
});
