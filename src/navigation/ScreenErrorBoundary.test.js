import { screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../server/test/support/http-businesses';
import { createFakeServices } from '../../test/fakeServices';
import { pressButton, renderApp } from '../../test/renderApp';
import * as notificationsApi from '../api/notifications';

async function openFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const failingHook = jest
    .spyOn(notificationsApi, 'useNotificationsQuery')
    .mockImplementation(() => {
      throw new Error('render failed');
    });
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
