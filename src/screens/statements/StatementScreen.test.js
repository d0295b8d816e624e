import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { createConfirmedSale } from '../../../server/test/support/http-linked-trades';
import {
  buildLine,
  createCounterparty,
  createProduct,
  createSale,
} from '../../../server/test/support/trades';
import { CAPTURED_IMAGE_URI } from '../../../test/fakeScreenCapture';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import { buildSaleRequest } from '../../../test/queuedRecords';
import { pressButton, selectOption } from '../../../test/renderApp';
import { submitRecord } from '../../sync/submitRecord';

/** Creates a counterparty with `orderCount` orders of 10 kg of Tomato for 20.00. */
async function createAccount({
  name = 'Golden Wok',
  orderCount = 1,
  ...orderOptions
} = {}) {
  const business = await createHttpBusiness();
  const counterparty = await createCounterparty(business, { name });
  const product = await createProduct(business, { offInventory: true });
  await Promise.all(
    range(orderCount).map(() =>
      createSale(business, {
        counterparty,
        product,
        qty: '10',
        ...orderOptions,
      }),
    ),
  );
  return { business, counterparty, product };
}

async function openStatement({ business }, namePattern = /Golden Wok/) {
  const services = await openProfileMenuItem(
    business,
    'Customers and suppliers',
  );
  await pressButton(namePattern);
  await pressButton('Statement');
  await screen.findByText('Brought forward');
  return services;
}

async function sharePdf({ pdf }) {
  await pressButton('Share PDF');
  await waitFor(() => expect(pdf.shareDocument).toHaveBeenCalled());
  return pdf.shareDocument.mock.lastCall[0];
}

async function openStatementWithUnsyncedSale() {
  const account = await createAccount();
  const services = await openStatement(account);
  await act(async () => {
    services.network.setConnected(false);
    await submitRecord(buildSaleRequest(account));
  });
  return services;
}

test("lists an order's goods", async () => {
  await openStatement(await createAccount());

  expect(await screen.findByText('10 kg × ¥2.00')).toBeOnTheScreen();
});

test('opens on purchases for a supplier', async () => {
  await openStatement(await createAccount({ direction: 'purchase' }));

  expect(screen.getByRole('tab', { name: 'Purchases' })).toBeSelected();
});

test('reports when the chosen period has no entries', async () => {
  await openStatement(await createAccount());

  await pressButton(/^Period:/);
  await selectOption('Yesterday');

  expect(await screen.findByText('Nothing in this period')).toBeOnTheScreen();
});

test('warns of a sale that has not synced', async () => {
  await openStatementWithUnsyncedSale();

  expect(
    await screen.findByText(/1 sale on this phone has not synced/),
  ).toBeOnTheScreen();
});

test('warns the recipient of a sale that has not synced', async () => {
  const { html } = await sharePdf(await openStatementWithUnsyncedSale());

  expect(html).toContain('1 recent order is not included yet.');
});

test('shares the captured image', async () => {
  const { sharing } = await openStatement(await createAccount());

  await pressButton('Share image');
  await pressButton('Send image');

  await waitFor(() =>
    expect(sharing.shareImage).toHaveBeenCalledWith({
      title: 'Statement',
      dataUri: CAPTURED_IMAGE_URI,
    }),
  );
});

test('reports a failed capture', async () => {
  const { screenCapture } = await openStatement(await createAccount());
  screenCapture.captureView.mockRejectedValue(new Error('out of memory'));

  await pressButton('Share image');
  await pressButton('Send image');

  expect(
    await screen.findByText('The statement was not shared'),
  ).toBeOnTheScreen();
});

test('summarises a period that is too long for one image', async () => {
  const account = await createAccount({ orderCount: 0 });
  const { business, counterparty, product } = account;
  await createSale(business, {
    counterparty,
    lines: range(100).map(() => buildLine(product)),
  });
  await openStatement(account);

  await pressButton('Share image');

  expect(await screen.findByText('Paid, credits')).toBeOnTheScreen();
});

test('includes every page of entries in the PDF', async () => {
  // 105 entries, which is more than one page.
  const account = await createAccount({
    orderCount: 21,
    payments: ['cash', 'wechat', 'alipay', 'bank'].map(method => ({
      amountCents: 100,
      method,
    })),
  });

  const { html } = await sharePdf(await openStatement(account));

  expect(html.match(/Tomato/g)).toHaveLength(21);
});

test('escapes a name in the PDF', async () => {
  const account = await createAccount({ name: 'Golden Wok <img>' });

  const { html } = await sharePdf(await openStatement(account));

  expect(html).toContain('<h2>Golden Wok &#60;img&#62;</h2>');
});

test('keeps path and URL characters out of the file name', async () => {
  const account = await createAccount({ name: 'Golden Wok #2/金锅' });

  const { fileName } = await sharePdf(await openStatement(account));

  expect(fileName).toMatch(/^Statement-Golden-Wok-2-金锅-[\d-]{10}$/);
});

test("explains to a linked buyer why the seller's balance differs", async () => {
  const { seller, recipient, counterparty } = await createConfirmedSale();
  await createSale(seller, { counterparty });
  await openStatement({ business: recipient }, /Hillside Farm/);

  await pressButton('See why');

  expect(
    await screen.findByRole('button', { name: /1 order to confirm.*\+¥2\.00/ }),
  ).toBeOnTheScreen();
});
