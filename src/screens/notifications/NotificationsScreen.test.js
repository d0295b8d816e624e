import { screen } from '@testing-library/react-native';
import { createHttpBusiness } from '../../../server/test/support/http-businesses';
import { insertNotification } from '../../../server/test/support/http-notifications';
import { createSale } from '../../../server/test/support/trades';
import { createFakeServices } from '../../../test/fakeServices';
import { pressButton, renderApp } from '../../../test/renderApp';

async function openNotifications(notificationOptions) {
  const business = await createHttpBusiness();
  const order = await createSale(business);
  await insertNotification(business, order, notificationOptions);
  const services = createFakeServices(business);
  await renderApp(services);
  await pressButton('Notifications, some unread');
  await screen.findByRole('button', { name: /^Unread/ });
  return { order, services };
}

test('names the order and the shortage of an oversold product', async () => {
  const { order } = await openNotifications();

  expect(
    screen.getByText(`Order ${order.number} sold 20.5 kg more`, {
      exact: false,
    }),
  ).toBeOnTheScreen();
});

test('opens the record of a notification', async () => {
  await openNotifications();

  await pressButton(/Tomato oversold/);

  expect(await screen.findByText('Golden Wok')).toBeOnTheScreen();
});

test('marks an opened notification as read', async () => {
  await openNotifications();

  await pressButton(/Tomato oversold/);
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^Tomato oversold/ }),
  ).toBeOnTheScreen();
});

test("clears the bell's unread state when all are marked as read", async () => {
  await openNotifications();

  await pressButton('Mark all read');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});

test('shows an error when marking all as read offline', async () => {
  const { services } = await openNotifications();
  services.network.setConnected(false);

  await pressButton('Mark all read');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
});

test('asks for an update when the type is unknown', async () => {
  await openNotifications({ type: 'future_type' });

  expect(screen.getByText('Update Dawnstall to read it.')).toBeOnTheScreen();
});
