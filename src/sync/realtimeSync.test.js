import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import {
  createHttpBusiness,
  createHttpMember,
} from '../../server/test/support/http-businesses';
import { createSale } from '../../server/test/support/trades';
import { createFakeServices } from '../../test/fakeServices';
import { renderApp } from '../../test/renderApp';
import { getRefreshCount, queryClient } from '../api/queryClient';
import { useSessionStore } from '../store/session';

/** Starts the app and waits until the refetch that follows its join has finished. */
async function renderJoinedApp(member) {
  const sendSpy = jest.spyOn(WebSocket.prototype, 'send');
  const initialRefreshCount = getRefreshCount();
  const services = createFakeServices(member);
  await renderApp(services);
  await waitFor(() => {
    expect(getRefreshCount()).toBeGreaterThan(initialRefreshCount);
    expect(queryClient.isFetching()).toBe(0);
  });
  return { services, socket: sendSpy.mock.contexts.at(-1) };
}

function waitUntilClosed(socket) {
  return waitFor(() => expect(socket.readyState).toBe(WebSocket.CLOSED));
}

afterEach(() => {
  jest.restoreAllMocks();
  focusManager.setFocused(undefined);
});

test('shows a sale made on another phone', async () => {
  const business = await createHttpBusiness();
  await renderJoinedApp(business);

  await createSale(business);

  expect(await screen.findAllByText('Golden Wok')).not.toHaveLength(0);
});

test('refetches what changed while it was disconnected in the background', async () => {
  const business = await createHttpBusiness();
  const { socket } = await renderJoinedApp(business);
  focusManager.setFocused(false);
  await waitUntilClosed(socket);
  await createSale(business);

  focusManager.setFocused(true);

  expect(await screen.findAllByText('Golden Wok')).not.toHaveLength(0);
});

test('closes the socket when the phone goes offline', async () => {
  const { services, socket } = await renderJoinedApp(
    await createHttpBusiness(),
  );

  services.network.setConnected(false);

  expect(socket.readyState).not.toBe(WebSocket.OPEN);
});

test('leaves the business when the member is removed', async () => {
  const business = await createHttpBusiness();
  const clerk = await createHttpMember(business, 'clerk');
  await renderJoinedApp(clerk);

  await business.delete(`/members/${clerk.memberId}`);

  await waitFor(() => expect(useSessionStore.getState().businessId).toBeNull());
});

test('signs out when the session is revoked', async () => {
  const business = await createHttpBusiness();
  await renderJoinedApp(business);

  await business.delete('/auth/session');

  await waitFor(() => expect(useSessionStore.getState().isExpired).toBe(true));
});
