import { DAY_MS } from '@dawnstall/domain/dates';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { createPurchase } from '../../../server/test/support/purchases';
import { createRepayment } from '../../../server/test/support/repayments';
import {
  buildSaleInput,
  createCounterparty,
  createSale,
} from '../../../server/test/support/trades';
import { createWeighedSale } from '../../../server/test/support/weighed-sales';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import { fillField, pressButton, selectTab } from '../../../test/renderApp';
import { apiClient } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { submitRecord } from '../../sync/submitRecord';

function openCounterparties(member) {
  return openProfileMenuItem(member, 'Customers and suppliers');
}

/** Opens the detail of Golden Wok, after a sale to it when `saleOptions` is given. */
async function openDetail(saleOptions) {
  const business = await createHttpBusiness();
  const counterparty = await createCounterparty(business, {
    name: 'Golden Wok',
    phone: '13900001000',
  });
  if (saleOptions) {
    await createSale(business, { counterparty, ...saleOptions });
  }
  await openCounterparties(business);
  await pressButton(/Golden Wok/);
  return {
    fetchCounterparty: () => business.get(`/counterparties/${counterparty.id}`),
  };
}

async function deleteCounterparty() {
  await pressButton('Edit details');
  await pressButton('Delete');
  await screen.findByText('Delete Golden Wok?');
  await pressButton('Delete');
}

test('lists an added counterparty', async () => {
  await openCounterparties(await createHttpBusiness());

  await pressButton('Add');
  await fillField('Name', 'Lotus Hotpot');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /Lotus Hotpot/ }),
  ).toBeOnTheScreen();
});

test('shows an edited name in the detail', async () => {
  await openDetail();

  await pressButton('Edit details');
  await fillField('Name', 'Silver Wok');
  await pressButton('Save');

  expect(await screen.findByText('Silver Wok')).toBeOnTheScreen();
});

test('returns to the list after deleting an unused counterparty', async () => {
  const { fetchCounterparty } = await openDetail();

  await deleteCounterparty();

  await screen.findByText('No one here yet');
  expect((await fetchCounterparty()).status).toBe(404);
});

test('archives a counterparty with a sale instead of deleting it', async () => {
  const { fetchCounterparty } = await openDetail({ qty: '1' });

  await deleteCounterparty();

  await screen.findByText('Golden Wok has records, so it was archived');
  expect((await fetchCounterparty()).body.archived).toBe(true);
});

test('finds a misspelt name', async () => {
  const business = await createHttpBusiness();
  await createCounterparty(business, { name: 'Riverside Grocer' });
  await createCounterparty(business, { name: 'Harbour Hotel' });
  await openCounterparties(business);

  await fillField('Search name or phone', 'rivreside');

  expect(await screen.findByText('Riverside Grocer')).toBeOnTheScreen();
  expect(screen.queryByText('Harbour Hotel')).toBeNull();
});

test('lists debtors by amount under their total', async () => {
  const business = await createHttpBusiness();
  await createCounterparty(business, { name: 'Settled shop' });
  for (const [name, qty] of [
    ['Corner shop', '10'],
    ['Market shop', '50'],
  ]) {
    await createSale(business, {
      counterparty: await createCounterparty(business, { name }),
      qty,
    });
  }
  await openCounterparties(business);

  await selectTab('Owe you');

  await screen.findAllByText('¥120.00');
  expect(
    screen.getAllByText(/ shop$/).map(text => text.props.children),
  ).toEqual(['Market shop', 'Corner shop']);
});

test('opens a payment from the history', async () => {
  await openDetail({ payments: [{ amountCents: 100, method: 'cash' }] });

  await pressButton(/Payment received/);

  expect(await screen.findByText('What it pays')).toBeOnTheScreen();
});

test('shows how far a debt is above a new credit limit', async () => {
  await openDetail({ qty: '100' });

  await pressButton('Edit details');
  await fillField('Credit limit', '150');
  await pressButton('Save');

  expect(await screen.findByText('¥50.00 over')).toBeOnTheScreen();
});

test('lists a refund of the prepayment in the history', async () => {
  const business = await createHttpBusiness();
  await createRepayment(business, await createCounterparty(business), {
    amountCents: 5000,
  });
  await openCounterparties(business);
  await pressButton(/Golden Wok/);

  await pressButton('Refund');
  await pressButton('Record refund');

  expect(
    await screen.findByRole('button', { name: /Refund paid.*\+¥50\.00/ }),
  ).toBeOnTheScreen();
});

test("dials the counterparty's phone", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openDetail();

  await pressButton('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:+8613900001000');
});

test('lists returned crates in the history', async () => {
  const business = await createHttpBusiness();
  await createWeighedSale(business);
  await openProfileMenuItem(business, 'Crates');
  await pressButton('Take back');
  await pressButton('Save');
  await screen.findByText('No crates out');
  await pressButton('Back');

  await pressButton('Customers and suppliers');
  await pressButton(/Golden Wok/);

  expect(
    await screen.findByRole('button', { name: /^Crates returned/ }),
  ).toBeOnTheScreen();
});

test('lists an unsynced sale in the history', async () => {
  const business = await createHttpBusiness();
  const { id, name } = await createCounterparty(business);
  const services = await openCounterparties(business);
  await pressButton(/Golden Wok/);
  await screen.findByText('No trade yet');
  const body = await buildSaleInput(business, {
    counterparty: { id },
    payments: [],
    occurredAt: new Date().toISOString(),
  });
  services.network.setConnected(false);

  await submitRecord({
    type: 'sale',
    body,
    labels: { counterparty: { name }, lines: [{ productName: 'Tomato' }] },
  });

  expect(
    await screen.findByRole('button', { name: /Sale.*Pending sync.*\+¥2\.00/ }),
  ).toBeOnTheScreen();
});

describe('with two overdue customers', () => {
  beforeEach(async () => {
    const business = await createHttpBusiness();
    for (const name of ['Golden Wok', 'Lotus Hotpot']) {
      await createSale(business, {
        counterparty: await createCounterparty(business, { name }),
        unitPriceCents: 1000,
        occurredAt: new Date(Date.now() - 40 * DAY_MS).toISOString(),
      });
    }
    await openCounterparties(business);
  });

  test('sums the overdue debts of a side', async () => {
    await selectTab('Owe you');

    expect(await screen.findByText(/^¥20.00 overdue · 2/)).toBeOnTheScreen();
  });

  test('sums only the overdue debts that match a search', async () => {
    await selectTab('Owe you');

    await fillField('Search name or phone', 'lotus');

    expect(await screen.findByText(/^¥10.00 overdue · 1/)).toBeOnTheScreen();
  });

  test('refreshes the ageing of both rows in one request', async () => {
    await waitFor(() =>
      expect(screen.getAllByText(/days overdue/)).toHaveLength(2),
    );
    const getResource = jest.spyOn(apiClient, 'get');

    await act(() =>
      queryClient.refetchQueries({
        predicate: ({ queryKey }) => queryKey[1] === '/ageing',
      }),
    );

    const [, { params }] = getResource.mock.calls.findLast(
      ([path]) => path === '/ageing',
    );
    expect(new Set(params.counterpartyIds.split(',')).size).toBe(2);
  });
});

test('preselects the supplier in Receive stock', async () => {
  const business = await createHttpBusiness();
  await createPurchase(business);
  await openCounterparties(business);
  await pressButton(/Golden Wok/);

  await pressButton('Receive stock');

  await screen.findByText('Save purchase');
  expect(screen.getByRole('button', { name: /Golden Wok/ })).toBeOnTheScreen();
});

test('offers a purchase instead of a sale for a supplier', async () => {
  const business = await createHttpBusiness();
  await createPurchase(business);
  await openCounterparties(business);

  await pressButton(/Golden Wok/);

  expect(
    await screen.findByRole('button', { name: 'Receive stock' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New sale' })).toBeNull();
});
