import { screen, waitFor } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import {
  createCounterparty,
  createStockedProduct,
} from '../../../server/test/support/trades';
import { createFakeServices } from '../../../test/fakeServices';
import {
  buildCounterpartyRequest,
  buildExpenseRequest,
  buildSaleRequest,
} from '../../../test/queuedRecords';
import {
  pressButton,
  renderApp,
  restartApp,
  selectTab,
} from '../../../test/renderApp';
import { submitRecord } from '../../sync/submitRecord';

let business, product, services;

async function waitForStoredCollections() {
  for (const path of ['/products', '/counterparties', '/accounts']) {
    await waitFor(async () =>
      expect(await services.storage.getAllKeys()).toContainEqual(
        expect.stringContaining(`"${path}"`),
      ),
    );
  }
}

beforeEach(async () => {
  business = await createHttpBusiness();
  product = await createStockedProduct(business, { qty: '100' });
  await createCounterparty(business, { name: 'Lotus Canteen' });
  services = createFakeServices(business);
  await renderApp(services);
  await waitForStoredCollections();
  services.network.setConnected(false);
});

async function openRejectedItem(requests) {
  await Promise.all(requests.map(submitRecord));
  services.network.setConnected(true);
  await pressButton(/^1 record needs attention/);
}

function buildSaleToUnknownCustomer() {
  return buildSaleRequest({
    product,
    counterparty: buildCounterpartyRequest().body,
    qty: '30',
  });
}

describe('a cold start offline', () => {
  beforeEach(() => restartApp(services));

  test('has the products', async () => {
    await selectTab('Stock');

    expect(await screen.findByText('100 kg')).toBeOnTheScreen();
  });

  test('has the accounts', async () => {
    await selectTab('Finance');
    await selectTab('Accounts');

    expect(await screen.findByText('Cash drawer')).toBeOnTheScreen();
  });

  test('has the customers', async () => {
    await pressButton('New sale');
    await pressButton('Choose customer');

    expect(await screen.findByText('Lotus Canteen')).toBeOnTheScreen();
  });
});

test('Sync now reports that it needs a connection', async () => {
  await submitRecord(buildCounterpartyRequest());
  await pressButton(/1 record waiting to sync/);

  await pressButton('Sync now');

  expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
});

test('deletes the copy of a photo once its entry has synced', async () => {
  await submitRecord(await buildExpenseRequest({ imageCount: 1 }));

  services.network.setConnected(true);

  await waitFor(async () =>
    expect(await services.imageStorage.listImageIds()).toEqual([]),
  );
});

test('names the rejected customer that a sale waits for', async () => {
  const customer = buildCounterpartyRequest({ phone: '1' });

  await openRejectedItem([
    customer,
    buildSaleRequest({ product, counterparty: customer.body }),
  ]);

  expect(
    await screen.findByText(/^Waiting for “Golden Wok”/),
  ).toBeOnTheScreen();
});

test('shares a rejected sale with its lines and the reason', async () => {
  await openRejectedItem([buildSaleToUnknownCustomer()]);

  await pressButton('Share');

  const [{ message }] = services.sharing.shareText.mock.lastCall;
  expect(message.split('\n').slice(3)).toEqual([
    'Tomato · 30 kg · ¥2.00/kg',
    'Total ¥60.00, paid ¥0.00',
    'Reason: The customer or supplier was deleted. Choose another.',
  ]);
});

test('discards a rejected sale after confirmation', async () => {
  await openRejectedItem([buildSaleToUnknownCustomer()]);

  await pressButton('Discard');
  await screen.findByText('Discard this record?');
  await pressButton('Discard');

  expect(await screen.findByText('All synced')).toBeOnTheScreen();
});

test('states that discarding a conflicting edit keeps the synced record', async () => {
  const { id } = await createCounterparty(business, { name: 'Jade Garden' });
  await openRejectedItem([buildCounterpartyRequest({ id })]);

  await pressButton('Discard');

  expect(
    await screen.findByText(/The first version stays in the book/),
  ).toBeOnTheScreen();
});
