import { screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../server/test/support/http-businesses';
import { createFakeServices } from '../../test/fakeServices';
import { pressButton, renderApp, selectTab } from '../../test/renderApp';
import * as notificationsApi from '../api/notifications';
import * as summaryApi from '../api/summary';

function mockFailingHook(apiModule, hookName) {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return jest.spyOn(apiModule, hookName).mockImplementation(() => {
    throw new Error('render failed');
  });
}

async function openFailingScreen() {
  const failingHook = mockFailingHook(
    notificationsApi,
    'useNotificationsQuery',
  );
  await renderApp(createFakeServices(await createHttpBusiness()));
  await pressButton('Notifications');
  await screen.findByText('This screen ran into a problem');
  return failingHook;
}

test('keeps the previous screen usable after a render error', async () => {
  await openFailingScreen();

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('renders the screen again on retry', async () => {
  const failingHook = await openFailingScreen();
  failingHook.mockRestore();

  await pressButton('Retry');

  expect(
    await screen.findByRole('heading', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});

test('keeps the other tabs usable after a render error on Home', async () => {
  mockFailingHook(summaryApi, 'useSummaryQuery');
  await renderApp(createFakeServices(await createHttpBusiness()));
  await screen.findByText('This screen ran into a problem');

  await selectTab('Trade');

  expect(await screen.findByRole('tab', { name: 'Sales' })).toBeOnTheScreen();
});
