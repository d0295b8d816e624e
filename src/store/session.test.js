import { act, renderHook } from '@testing-library/react-native';
import { useSessionStore, useToday } from './session';

afterEach(() => jest.useRealTimers());

test('useToday changes at the day cutoff without another render', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T17:59:58+08:00') });
  useSessionStore.setState({
    businessId: 'stall',
    businesses: [
      { id: 'stall', utcOffsetMinutes: 480, dayCutoffMinutes: 18 * 60 },
    ],
  });
  const { result, unmount } = await renderHook(useToday);
  expect(result.current).toBe('2027-01-08');

  await act(() => jest.advanceTimersByTime(5_000));

  expect(result.current).toBe('2027-01-09');
  await unmount();
});
