import { screen } from '@testing-library/react-native';
import {
  createHttpMemberClient,
  createHttpSession,
} from '../../../server/test/support/http-businesses';
import { createFakeServices } from '../../../test/fakeServices';
import {
  fillField,
  pressButton,
  renderApp,
  selectOption,
} from '../../../test/renderApp';

async function openCreateBusiness() {
  const session = await createHttpSession();
  const services = createFakeServices({
    token: session.token,
    profile: { user: session.user, businesses: [], businessId: null },
  });
  await renderApp(services);
  await fillField('Business name', 'Shouguang Farm');
  return { session, network: services.network };
}

test('creates the business with the entered details', async () => {
  const { session } = await openCreateBusiness();
  await selectOption('Supplier');
  await fillField('Market', 'North Market');

  await pressButton('Create business');

  await screen.findByRole('tab', { name: 'Home' });
  const { profile } = await createHttpMemberClient(session);
  expect(profile.businesses).toMatchObject([
    {
      name: 'Shouguang Farm',
      role: 'supplier',
      market: 'North Market',
      permission: 'owner',
    },
  ]);
});

test('requires the market', async () => {
  await openCreateBusiness();

  await pressButton('Create business');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

test('keeps the form after a connection failure', async () => {
  const { network } = await openCreateBusiness();
  await fillField('Market', 'North Market');
  network.setConnected(false);

  await pressButton('Create business');

  await screen.findByText(/^This needs a connection/);
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue(
    'Shouguang Farm',
  );
});

test('returns to sign-in when the user goes back and confirms', async () => {
  await openCreateBusiness();

  await pressButton('Back');
  await pressButton('Sign out');

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});
