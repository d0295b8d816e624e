import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../server/test/support/http-businesses';
import { getPlan } from '../../../server/test/support/plans';
import { createStoreError } from '../../../test/fakeBilling';
import { createFakeServices } from '../../../test/fakeServices';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import { pressButton, renderApp, selectTab } from '../../../test/renderApp';

async function openPlan() {
  const business = await createHttpBusiness();
  const services = await openProfileMenuItem(business, 'Plan');
  await screen.findByText('¥30.00 a month');
  return { business, ...services };
}

test('a cancelled purchase shows no error and leaves the tier', async () => {
  const { business, billing } = await openPlan();
  billing.purchase.mockRejectedValue(createStoreError('purchase_cancelled'));

  await pressButton('Upgrade to Pro');
  await screen.findByRole('button', { name: 'Upgrade to Pro', busy: false });

  expect(billing.purchase).toHaveBeenCalledWith(business.id);
  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  expect((await getPlan(business)).planTier).toBe('free');
});

test('a failed purchase reports that the plan has not changed', async () => {
  const { billing } = await openPlan();
  billing.purchase.mockRejectedValue(createStoreError('purchase_failed'));

  await pressButton('Upgrade to Pro');

  expect(
    await screen.findByText(/Your plan has not changed/),
  ).toBeOnTheScreen();
});

test('finishes a purchase only once the server has granted it', async () => {
  const { billing, network } = await openPlan();
  billing.purchase.mockImplementation(async () => {
    network.setConnected(false);
    return billing.issueReceipt();
  });
  await pressButton('Upgrade to Pro');
  await screen.findByText('Paid, not activated yet');
  expect(billing.finishTransaction).not.toHaveBeenCalled();

  await act(async () => network.setConnected(true));

  await waitFor(() => expect(billing.finishTransaction).toHaveBeenCalled());
});

test('delivers a transaction that the store completes later', async () => {
  const { billing } = await openPlan();

  billing.issueReceipt();
  billing.notifyListeners();

  expect(await screen.findByText('Manage subscription')).toBeOnTheScreen();
});

test('reports when the store account has nothing to restore', async () => {
  await openPlan();

  await pressButton('Restore purchase');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

test('offers no purchase offline', async () => {
  const { network } = await openPlan();

  await act(async () => network.setConnected(false));

  expect(screen.getByText(/^Connect to the internet to buy/)).toBeOnTheScreen();
  expect(screen.queryByText('Upgrade to Pro')).toBeNull();
});

test('explains a phone without a store', async () => {
  const services = createFakeServices(await createHttpBusiness());
  services.billing.getProduct.mockRejectedValue(
    createStoreError('store_unavailable'),
  );
  await renderApp(services);

  await selectTab('Me');
  await pressButton('Plan');

  expect(
    await screen.findByText(/^The store is not available/),
  ).toBeOnTheScreen();
});

test('explains a store whose receipts the server cannot verify', async () => {
  const services = createFakeServices(await createHttpBusiness());
  services.billing.store = 'unconfigured_store';
  await renderApp(services);

  await selectTab('Me');
  await pressButton('Plan');

  expect(await screen.findByText(/^Pro is not on sale/)).toBeOnTheScreen();
});

test('informs a clerk that only the owner can buy', async () => {
  const clerk = await createHttpMember(await createHttpBusiness(), 'clerk');

  await openProfileMenuItem(clerk, /^Free plan/);

  expect(await screen.findByText(/^Only the owner can buy/)).toBeOnTheScreen();
});
