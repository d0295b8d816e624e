import { createFakeServices } from './fakeServices';
import { pressButton, renderApp, selectTab } from './renderApp';

/** Starts the app as `member` and presses the button `name` on the profile tab. Resolves to the phone's services. */
export async function openProfileMenuItem(member, name) {
  const services = createFakeServices(member);
  await renderApp(services);
  await selectTab('Me');
  await pressButton(name);
  return services;
}
