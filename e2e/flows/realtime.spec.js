import { insertNotification } from '../../server/test/support/http-notifications.js';
import { createProduct, createSale } from '../../server/test/support/trades.js';
import { getText, openApp, pressButton } from '../support/app.js';
import { expect, test } from '../support/fixtures.js';

/** Opens the app and waits for the refetch that follows its join. */
async function openJoinedApp(page, business) {
  let responseCount = 0;
  page.on('response', response => {
    responseCount += response.url().endsWith('/unread-count') ? 1 : 0;
  });
  await openApp(page, business);
  await expect.poll(() => responseCount).toBeGreaterThan(1);
}

test('opens an order from a notification that arrives without a reload', async ({
  page,
  business,
}) => {
  const order = await createSale(business);
  await openJoinedApp(page, business);

  await insertNotification(business, order);
  await createProduct(business, { name: 'Leek' });
  await pressButton(page, 'Notifications, some unread');
  await getText(page, 'Tomato oversold').click();

  await expect(getText(page, 'Golden Wok')).toBeVisible();
});

test('reconnects and refetches after the socket drops', async ({
  page,
  business,
}) => {
  const connections = [];
  await page.routeWebSocket(/\/socket\/websocket/, client =>
    connections.push({ client, server: client.connectToServer() }),
  );
  await openJoinedApp(page, business);
  const [{ client, server }] = connections;
  const lostEvent = new Promise(resolve => server.onMessage(resolve));
  await createSale(business);
  await lostEvent;

  await client.close({ code: 1001 });

  await expect(getText(page, 'Golden Wok')).toBeVisible();
});
