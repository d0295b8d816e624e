import { createFakeServices } from './fakeServices';
import { pressButton, renderApp, selectTab } from './renderApp';

/** Starts the app as `member` and opens the order from the Trade tab. Resolves to its services. */
export async function openOrderDetail(member, { direction, number }) {
  const services = createFakeServices(member);
  await renderApp(services);
  await selectTab('Trade');
  await selectTab(direction === 'sale' ? 'Sales' : 'Purchases');
  await pressButton(new RegExp(number));
  return services;
}
