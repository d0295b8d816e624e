import { createHttpBusiness } from '../../server/test/support/http-businesses';
import { configureApiClient } from './client';
import { openTradeChannel } from './tradeChannel';

/** Phoenix polls a closing socket for 1.5 seconds. */
const CLOSE_DURATION_MS = 1_500;

afterEach(() => jest.useRealTimers());

test('leaves no timer when it is closed before the join', async () => {
  const { token, id } = await createHttpBusiness();
  configureApiClient({ serverUrl: process.env.TEST_SERVER_URL });
  jest.useFakeTimers();
  const closeTradeChannel = openTradeChannel(
    { token, businessId: id },
    { onJoin: jest.fn(), onEvent: jest.fn(), onAccessError: jest.fn() },
  );

  closeTradeChannel();
  jest.advanceTimersByTime(CLOSE_DURATION_MS);

  expect(jest.getTimerCount()).toBe(0);
});
