import { createFakeServices } from './fakeServices';
import { renderApp, selectTab } from './renderApp';

/** Starts the app as the member that `business` acts as. Resolves to the phone's services. */
export async function openStockTab(business) {
  const services = createFakeServices(business);
  await renderApp(services);
  await selectTab('Stock');
  return services;
}
