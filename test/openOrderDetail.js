import { createFakeServices } from './fakeServices';
import { pressButton, renderApp, selectTab } from './renderApp';

/** Starts the app as `member` and opens the order from the Trade tab. */
export async function openOrderDetail(member, { direction, number }) {
  await renderApp(createFakeServices(member));
  await selectTab('Trade');
  await selectTab(direction === 'sale' ? 'Sales' : 'Purchases');
  await pressButton(new RegExp(number));
}
