// What the device keeps after a removal, a demotion and the account's deletion.
import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createHttpBusiness,
  createHttpMember,
  readAuthCode,
  createHttpSession,
} from '../../../server/test/support/http-businesses';
import { generatePhone } from '../../../server/test/support/requests';
import { createStockedProduct } from '../../../server/test/support/trades';
import { createFakeServices } from '../../../test/fakeServices';
import {
  fillField,
  pressButton,
  renderApp,
  restartApp,
  selectTab,
} from '../../../test/renderApp';
import { apiClient } from '../../api/client';
import { refreshQueries } from '../../api/queryClient';
import { createQueueItem, saveQueueItem } from '../../store/offlineQueue';
import { clearSession } from '../../store/session';

const STOCK_VALUE_JSON = '"valueCents":76543';

async function readStoredText({ storage }) {
  return Object.entries(
    await storage.getMany(await storage.getAllKeys()),
  ).join();
}

/** Starts a manager's app on the profile tab, and waits until it has stored the stock value. */
async function startManagerApp() {
  const business = await createHttpBusiness();
  await createStockedProduct(business, { name: 'Tomato', costCents: 76543 });
  const manager = await createHttpMember(business, 'manager');
  const services = createFakeServices(manager);
  await renderApp(services);
  await selectTab('Me');
  await waitFor(async () =>
    expect(await readStoredText(services)).toContain(STOCK_VALUE_JSON),
  );
  return {
    business,
    manager,
    services,
    memberPath: `/members/${manager.memberId}`,
  };
}

async function submitDeletion(phone) {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await fillField('Your mobile number', phone);
  await pressButton('Delete for good');
}

test("drops a demoted member's stored finance data", async () => {
  const { business, services, memberPath } = await startManagerApp();
  services.network.setConnected(false);
  await business.patch(memberPath, { permission: 'clerk' });

  services.network.setConnected(true);

  await screen.findByText('Your permission has changed');
  expect(await readStoredText(services)).not.toContain(STOCK_VALUE_JSON);
});

test("drops a removed member's stored reads", async () => {
  const { business, services, memberPath } = await startManagerApp();
  await screen.unmount();
  await business.delete(memberPath);

  await renderApp(services);

  await screen.findByText('Your access has ended');
  expect(await readStoredText(services)).not.toContain('Tomato');
});

test("keeps a removed member's unsynced record for sharing", async () => {
  const { business, services, memberPath } = await startManagerApp();
  await pressButton('Customers and suppliers');
  await pressButton('Add');
  services.network.setConnected(false);
  await fillField('Name', 'Lotus Hotpot');
  await pressButton('Save');
  await screen.findByText('Saved on this phone');
  await business.delete(memberPath);
  services.network.setConnected(true);
  await pressButton('OK');
  await restartApp(services);

  await pressButton('View');
  await pressButton('Share');

  expect(services.sharing.shareText.mock.lastCall[0].message).toContain(
    'Lotus Hotpot',
  );
});

test('stores nothing after the account is deleted', async () => {
  const { manager, services } = await startManagerApp();
  const queueItem = createQueueItem({
    type: 'counterparty',
    body: { id: randomUUID(), name: 'Lotus Hotpot' },
  });
  await saveQueueItem({ ...queueItem, syncStatus: 'rejected' });

  await submitDeletion(manager.user.phone);

  await screen.findByText('Your account has been deleted');
  expect(await services.storage.getAllKeys()).toEqual([]);
  expect(await services.secureStorage.getAllKeys()).toEqual([]);
});

test('keeps the account when another phone is typed as confirmation', async () => {
  const { manager } = await startManagerApp();

  await submitDeletion('13900002000');

  await screen.findByText("That is not this account's number.");
  expect((await manager.get('/profile')).status).toBe(200);
});

test('deletes an account that has no business', async () => {
  const { token, ...profile } = await createHttpSession();
  await renderApp(createFakeServices({ token, profile }));

  await submitDeletion(profile.user.phone);

  expect(
    await screen.findByText('Your account has been deleted'),
  ).toBeOnTheScreen();
});

test('stores no response that arrives after the account is deleted', async () => {
  const { manager, services } = await startManagerApp();
  const responseResolvers = new Map();
  const interceptorId = apiClient.interceptors.response.use(body =>
    body.checkpoint
      ? new Promise(resolve => responseResolvers.set(body, resolve))
      : body,
  );
  await act(() => {
    refreshQueries();
  });
  await waitFor(() => expect(responseResolvers.size).toBeGreaterThan(0));
  await submitDeletion(manager.user.phone);
  await screen.findByText('Your account has been deleted');
  apiClient.interceptors.response.eject(interceptorId);

  await act(() => responseResolvers.forEach((resolve, body) => resolve(body)));

  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('drops the reads of an interrupted sign-out when the next user signs in', async () => {
  const { services } = await startManagerApp();
  await screen.unmount();
  await clearSession();
  await renderApp(services);
  const phone = generatePhone();
  await fillField('Phone number', phone);
  await pressButton('Send code');
  await screen.findByText(/^Code sent to/);
  await fillField('Verification code', await readAuthCode(phone));

  await pressButton('Continue');

  await screen.findByRole('heading', { name: 'Create business' });
  expect(await readStoredText(services)).not.toContain(STOCK_VALUE_JSON);
});
