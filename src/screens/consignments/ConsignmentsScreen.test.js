import { act, screen, within } from '@testing-library/react-native';
import {
  createCharge,
  createConsignment,
  postConsignmentAction,
} from '../../../server/test/support/consignments';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../server/test/support/http-businesses';
import {
  createSellingStall,
  createSharedSale,
  openConsignment,
} from '../../../test/consignments';
import { createReadOnlyManager } from '../../../test/createReadOnlyManager';
import { createFakeServices } from '../../../test/fakeServices';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import {
  fillField,
  pressButton,
  pressKeys,
  renderApp,
  selectOption,
  selectTab,
} from '../../../test/renderApp';

async function openSaleOfClosedConsignment() {
  const { business, consignment } = await createSellingStall();
  await postConsignmentAction(business, consignment, 'close');
  await renderApp(createFakeServices(business));
  await selectTab('Trade');
  await pressButton(/^Golden Wok/);
}

/** Changes the commission to 2.00 a package, and continues to the goods. */
async function editCommissionBasis() {
  const { business } = await createSellingStall();
  await openConsignment(business);
  await pressButton('More actions');
  await pressButton('Edit truck');
  await selectOption('Per crate');
  await fillField('Commission rate', '2');
  await pressButton('Next');
  await screen.findByText('Add goods');
}

async function startOffline(business) {
  const services = createFakeServices(business);
  await renderApp(services);
  await screen.findByText('1 truck on consignment');
  await selectTab('Stock');
  await screen.findByText('10 jin');
  await act(() => services.network.setConnected(false));
}

test('recalculates the amount owed when the commission is edited', async () => {
  await editCommissionBasis();
  await pressButton('Next');

  await pressButton('Save');

  expect(await screen.findByText('¥196.00')).toBeOnTheScreen();
});

test('asks for the packages when the commission is per package', async () => {
  await editCommissionBasis();
  await pressButton(/^Tomato/);
  await fillField('Crates or bags', '');
  await pressButton('Done');

  await pressButton('Next');

  expect(
    await screen.findByText(/needs the crate count of every product/),
  ).toBeOnTheScreen();
});

test('counts an offline sale against the consignment, without a shortage of own stock', async () => {
  const { business } = await createSellingStall();
  await startOffline(business);
  await selectTab('Home');
  await pressButton('New sale');
  await pressButton('Tomato · Hillside Farm · 900 jin left · Consigned');
  await pressKeys('50');
  await pressButton('Done');
  await selectOption('Cash');

  await pressButton('Save sale');

  await screen.findByText('Pending sync');
  await pressButton('Back');
  expect(
    await screen.findByText('Consigned ¥300.00\nOwn ¥0.00'),
  ).toBeOnTheScreen();
});

test('takes an offline loss from the consigned lot', async () => {
  const { business } = await createSellingStall();
  await startOffline(business);
  await pressButton('Record loss');
  await pressButton(/^Product:/);
  await pressButton(/For Hillside Farm/);
  await fillField('Quantity lost', '99');

  await pressButton('Save loss');

  await selectTab('Home');
  await pressButton('New sale');
  expect(await screen.findByText('801 jin left')).toBeOnTheScreen();
});

test('leaves the lines of a closed consignment out of Sell again', async () => {
  await openSaleOfClosedConsignment();
  await pressButton('More actions');

  await pressButton('Sell again');

  expect(await screen.findByText(/no longer selling/)).toBeOnTheScreen();
  expect(screen.queryByText('For Hillside Farm')).toBeNull();
});

test('updates the closing dialog when another phone sells', async () => {
  const { business, addSale } = await createSellingStall();
  await openConsignment(business);
  await pressButton('Close truck');
  const dialog = await screen.findByLabelText('Close this truck?');

  await addSale();

  expect(await within(dialog).findByText(/800 jin/)).toBeOnTheScreen();
});

test('shows a clerk the quantities but not the amount owed', async () => {
  const { business } = await createSellingStall();

  await openConsignment(await createHttpMember(business, 'clerk'));

  expect(await screen.findByText('900 jin')).toBeOnTheScreen();
  expect(screen.queryByText(/Owed to consignor|Close truck/)).toBeNull();
});

test('offers a read-only manager no action on a consignment', async () => {
  const { business } = await createSellingStall();

  await openConsignment(await createReadOnlyManager(business));

  await screen.findByText('900 jin');
  expect(
    screen.queryByRole('button', { name: /Close truck|Add fee|More actions/ }),
  ).toBeNull();
});

test('stops deducting a voided fee', async () => {
  const { business, consignment } = await createSellingStall();
  await createCharge(business, consignment);
  await renderApp(createFakeServices(business));
  await selectTab('Finance');
  await pressButton(/^Hillside Farm/);
  await pressButton(/^Freight/);
  await pressButton('Void this payment');

  await pressButton('Void');

  expect(await screen.findByText('¥190.00')).toBeOnTheScreen();
});

test('names the consignor on a sale whose consignment is closed', async () => {
  await openSaleOfClosedConsignment();

  expect(await screen.findByText('For Hillside Farm')).toBeOnTheScreen();
});

test("opens a shared consignment from its notification, without the buyer's name", async () => {
  const { consignor } = await createSharedSale();
  await renderApp(createFakeServices(consignor));
  await pressButton(/^Notifications/);

  await pressButton(/Your truck is selling/);
  await selectTab('Sales and losses');

  expect(await screen.findByText('100 jin · ¥2.00/jin')).toBeOnTheScreen();
  expect(screen.queryByText(/Golden Wok/)).toBeNull();
});

test('names the consignor in the correction of a sale whose consignment is closed', async () => {
  await openSaleOfClosedConsignment();
  await screen.findByText('For Hillside Farm');
  await pressButton('More actions');

  await pressButton('Correct order');

  await screen.findByText('Save correction');
  expect(screen.getByText('For Hillside Farm')).toBeOnTheScreen();
});

test('leads with New sale on a consignment that has sold nothing', async () => {
  const business = await createHttpBusiness();
  await createConsignment(business);

  await openConsignment(business);

  expect(
    await screen.findByRole('button', { name: 'New sale' }),
  ).toBeOnTheScreen();
});

test('does not offer to void a consignment that has sales', async () => {
  await openConsignment((await createSellingStall()).business);

  await pressButton('More actions');

  await screen.findByText('Edit truck');
  expect(screen.queryByText('Void truck')).toBeNull();
});

test("lists an attached certificate in a new consignment's summary", async () => {
  const { business } = await createSellingStall();
  await openProfileMenuItem(business, 'Consignment');
  await pressButton('Receive truck');
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: /^Remove photo/ });
  await pressButton(/^Consignor:/);
  await pressButton(/Hillside Farm/);
  await pressButton('Next');
  await pressButton('Add goods');
  await pressButton(/^Tomato/);
  await fillField('Net weight', '500');
  await pressButton('Done');

  await pressButton('Next');

  expect(await screen.findByText('Attached')).toBeOnTheScreen();
});

test('closes the edit form to a manager who becomes a clerk', async () => {
  const { business } = await createSellingStall();
  const manager = await createHttpMember(business, 'manager');
  const { network } = await openConsignment(manager);
  await pressButton('More actions');
  await pressButton('Edit truck');
  await act(() => network.setConnected(false));
  await business.patch(`/members/${manager.memberId}`, { permission: 'clerk' });

  await act(() => network.setConnected(true));

  await screen.findByText('Your permission has changed');
  await pressButton('OK');
  expect(await screen.findByText('No access')).toBeOnTheScreen();
});
