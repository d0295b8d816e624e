import { screen } from '@testing-library/react-native';
import {
  createCollectableSale,
  createCollection,
  linkBankAccount,
} from '../../../server/test/support/collections';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../../server/test/support/http-businesses';
import { createFakeServices } from '../../../test/fakeServices';
import { openProfileMenuItem } from '../../../test/openProfileMenuItem';
import {
  fillField,
  pressButton,
  renderApp,
  selectTab,
} from '../../../test/renderApp';

async function openTradeDetail(business) {
  await renderApp(createFakeServices(business));
  await selectTab('Trade');
  await pressButton(/^Golden Wok/);
}

test('refuses an amount above what is due', async () => {
  const business = await createHttpBusiness();
  await createCollectableSale(business);
  await openTradeDetail(business);
  await pressButton('Collect by bank');

  await pressButton('Change amount');
  await fillField('Amount', '200.01');
  await pressButton('Done');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'From ¥0.01 to ¥200.00',
  );
});

test('reopens a pending request from Trade detail', async () => {
  const business = await createHttpBusiness();
  await createCollection(business, await createCollectableSale(business));
  await openTradeDetail(business);

  await pressButton('Open request');

  expect(await screen.findByLabelText('Payment QR code')).toBeOnTheScreen();
});

test('refers a clerk to the owner for both channels', async () => {
  const clerk = await createHttpMember(await createHttpBusiness(), 'clerk');

  await openProfileMenuItem(clerk, 'Bank collection');

  expect(
    await screen.findAllByText('Ask the owner to set this up'),
  ).toHaveLength(2);
});

test('leads to onboarding when the acquirer is not set up', async () => {
  await openProfileMenuItem(await createHttpBusiness(), 'Bank collection');

  await pressButton(/Complete merchant onboarding/);

  expect(
    await screen.findByRole('heading', { name: 'Merchant onboarding' }),
  ).toBeOnTheScreen();
});

test('unlinks the bank account', async () => {
  const business = await createHttpBusiness();
  await linkBankAccount(business);
  await openProfileMenuItem(business, 'Bank collection');
  await pressButton(/Money goes to the linked account/);

  await pressButton('Unlink');
  await screen.findByText('Unlink this account?');
  await pressButton('Unlink');

  expect(await screen.findByText('No account linked')).toBeOnTheScreen();
});
