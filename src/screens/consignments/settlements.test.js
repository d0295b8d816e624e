import { act, screen, waitFor } from '@testing-library/react-native';
import {
  getConsignment,
  getSettlement,
  postConsignmentAction,
  settleConsignment,
} from '../../../server/test/support/consignments';
import {
  createSellingStall,
  createSharedSale,
  openConsignment,
} from '../../../test/consignments';
import { createFakeServices } from '../../../test/fakeServices';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import { pressButton, renderApp, selectTab } from '../../../test/renderApp';

async function openSettlement() {
  const { business, consignment } = await createSellingStall();
  const settlement = await settleConsignment(business, consignment);
  const services = await openConsignment(business, 'Settled');
  await pressButton('View settlement');
  return { settlement, services };
}

test('shows the new figures instead of posting an outdated preview', async () => {
  const { business, consignment, addSale } = await createSellingStall();
  await postConsignmentAction(business, consignment, 'close');
  const { network } = await openConsignment(business, 'To settle');
  await pressButton('Settle');
  await screen.findByText('Post settlement');
  await act(() => network.setConnected(false));
  await pressButton('Post settlement');
  await screen.findByRole('alert');
  await addSale();
  await act(() => network.setConnected(true));

  await pressButton('Post settlement');

  await screen.findByText(/The figures have just changed/);
  expect(await screen.findByText('¥380.00')).toBeOnTheScreen();
  expect((await getConsignment(business, consignment)).settlements).toEqual([]);
});

test('pays a settlement from the history of its consignor', async () => {
  const { business, consignment } = await createSellingStall();
  const settlement = await settleConsignment(business, consignment);
  await openProfileMenuItem(business, 'Customers and suppliers');
  await pressButton(/Hillside Farm/);
  await pressButton(/^Consignment settlement/);
  await screen.findByText('Owed to consignor');
  await pressButton('Record payment');

  await pressButton('Done');

  await screen.findByText('Nothing due');
  expect((await getSettlement(business, settlement)).paidCents).toBe(19000);
});

test('shares a settlement with its amount and public link', async () => {
  const { settlement, services } = await openSettlement();
  await pressButton('Share');

  await pressButton('Link');

  expect(services.sharing.shareText.mock.lastCall[0].message).toContain(
    `Owed to consignor ¥190.00\n${process.env.TEST_SERVER_URL}/s/${settlement.token}`,
  );
});

test('shares a settlement as a PDF with its shrinkage', async () => {
  const { services } = await openSettlement();
  await pressButton('Share');

  await pressButton('PDF');

  expect(services.pdf.shareDocument.mock.lastCall[0].html).toMatch(
    /Shrinkage<\/dt>\s*<dd>18 crates · 900 jin/,
  );
});

test('shares a settlement as a spreadsheet', async () => {
  const { services } = await openSettlement();

  await pressButton('Export to Excel');

  await waitFor(() => expect(services.files.downloadFile).toHaveBeenCalled());
});

test('labels a settlement among the open items of a repayment', async () => {
  const { business, consignment } = await createSellingStall();
  await settleConsignment(business, consignment);
  await renderApp(createFakeServices(business));
  await pressButton('Repayment');
  await selectTab('You owe');

  await pressButton(/Hillside Farm/);

  expect(await screen.findByText(/Consignment settlement/)).toBeOnTheScreen();
});

test('returns to Home when a consignor blocks the stall from a settlement', async () => {
  const { business, consignor, consignment } = await createSharedSale();
  await settleConsignment(business, consignment);
  await renderApp(createFakeServices(consignor));
  await pressButton(/Settlement to confirm/);
  await pressButton(/^Truck C/);
  await pressButton('More actions');
  await pressButton('Block stall');
  await screen.findByText(/will no longer reach you/);

  await pressButton('Block stall');

  expect(await screen.findByText('No trades yet')).toBeOnTheScreen();
});
