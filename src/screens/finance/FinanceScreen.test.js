import { act, screen } from '@testing-library/react-native';
import { v4 as createUuid } from 'uuid';
import {
  createAccount,
  createFinanceEntry,
  getBalancesByName,
  getLedger,
} from '../../../server/test/support/finance';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../server/test/support/http-businesses';
import { createSale } from '../../../server/test/support/trades';
import {
  createFakeServices,
  simulateFullStorage,
} from '../../../test/fakeServices';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  selectOption,
  selectTab,
} from '../../../test/renderApp';

async function openFinance(createRecords) {
  const business = await createHttpBusiness();
  await createRecords?.(business);
  const services = createFakeServices(business);
  await renderApp(services);
  await selectTab('Finance');
  return { business, services };
}

/** Opens Finance as a manager, runs `openScreen`, and then makes the member a clerk. */
async function demoteManager(openScreen) {
  const business = await createHttpBusiness();
  const manager = await createHttpMember(business, 'manager');
  const services = createFakeServices(manager);
  await renderApp(services);
  await selectTab('Finance');
  await openScreen?.();
  await act(() => services.network.setConnected(false));
  await business.patch(`/members/${manager.memberId}`, { permission: 'clerk' });
  await act(() => services.network.setConnected(true));
  await pressButton('OK');
}

async function fillTransferForm() {
  const context = await openFinance(business =>
    createAccount(business, { openingBalanceCents: 50000 }),
  );
  await selectTab('Accounts');
  await pressButton(/Rural Bank/);
  await pressButton('Transfer');
  await fillField('Amount', '60');
  return context;
}

test("saves income under the business's own category", async () => {
  const { business } = await openFinance();
  await pressButton('New entry');
  await selectOption('Income');
  await fillField('Amount', '80');
  await pressButton('New category');
  await fillField('Category name', 'Sublet');
  await pressButton('Add');
  await screen.findByRole('radio', { name: 'Sublet', checked: true });

  await pressButton('Save');

  await screen.findByLabelText('Sublet ¥80.00');
  expect((await getLedger(business)).items).toMatchObject([
    { amountCents: 8000, financeEntry: { category: 'Sublet' } },
  ]);
});

test("keeps an entry's form on a full device", async () => {
  const { services } = await openFinance();
  await pressButton('New entry');
  await fillField('Amount', '80');
  await selectOption('Freight');
  simulateFullStorage(services);

  await pressButton('Save');

  expect(await screen.findByText(/Free some storage/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('80')).toBeOnTheScreen();
});

test('lists only the category that is pressed in the legend', async () => {
  await openFinance(async business => {
    await createFinanceEntry(business, { category: 'freight', note: 'Truck' });
    await createFinanceEntry(business, { category: 'meals', note: 'Noodles' });
  });

  await pressControl('checkbox', 'Freight ¥100.00');

  await screen.findByText(/Truck/);
  expect(screen.queryByText(/Noodles/)).toBeNull();
});

test('voids an entry from its detail screen', async () => {
  await openFinance(business =>
    createFinanceEntry(business, { note: 'Typed twice' }),
  );
  await pressButton(/Typed twice/);

  await pressButton('Void entry');
  await pressButton('Void');

  expect(await screen.findByText(/^Voided on/)).toBeVisible();
});

test('opens the order of a trade receipt', async () => {
  await openFinance(business =>
    createSale(business, { payments: [{ amountCents: 200, method: 'cash' }] }),
  );

  await pressButton(/Sale · Cash drawer/);

  expect(await screen.findByText('Record verified')).toBeVisible();
});

test('sets the opening balance of the cash drawer', async () => {
  const { business } = await openFinance();
  await selectTab('Accounts');
  await pressButton('Enter it');
  await fillField('Opening balance', '2000');

  await pressButton('Save');

  await screen.findByText('Total balance');
  expect(await getBalancesByName(business)).toEqual({ 'Cash drawer': 200000 });
});

test("shows a transfer in the account's running balance", async () => {
  await fillTransferForm();

  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /To Cash drawer/ }),
  ).toHaveTextContent(/Balance ¥440.00/);
});

test('keeps the transfer form when it is saved without a connection', async () => {
  const { services } = await fillTransferForm();
  await act(() => services.network.setConnected(false));

  await pressButton('Save');

  await screen.findByText(/^This needs a connection/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('60');
});

test('fixes a queued expense whose account was deleted', async () => {
  const accountId = createUuid();
  const { business, services } = await openFinance(owner =>
    createAccount(owner, { id: accountId }),
  );
  await pressButton('New entry');
  await fillField('Amount', '35');
  await selectOption('Meals');
  await selectOption('Rural Bank');
  await act(() => services.network.setConnected(false));
  await pressButton('Save');
  await pressButton(/Pending sync/);
  await business.delete(`/accounts/${accountId}`);
  await act(() => services.network.setConnected(true));

  await pressButton('Fix');
  await selectOption('Cash drawer');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Void entry' });
  expect(await getBalancesByName(business)).toEqual({ 'Cash drawer': -3500 });
});

test('replaces the open Finance tab when the member is demoted', async () => {
  await demoteManager();

  expect(await screen.findByText('No access')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New entry' })).toBeNull();
});

test('replaces an open account form when the member is demoted', async () => {
  await demoteManager(async () => {
    await selectTab('Accounts');
    await pressButton('Add account');
    await fillField('Account name', 'Rural Bank');
  });

  expect(await screen.findByText('No access')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Account name')).toBeNull();
});
