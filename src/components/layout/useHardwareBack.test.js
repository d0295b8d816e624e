import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { closeAllOverlays, openOverlay } from '../overlays/overlayStore';
import { useScreenBack } from './useHardwareBack';

/** Resolves to the back listener, which returns whether it consumed the press. */
async function renderScreenBack(onBack, { isFocused = true } = {}) {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderHook(() => useScreenBack(onBack), {
    wrapper: props => (
      <NavigationContext value={{ isFocused: () => isFocused }} {...props} />
    ),
  });
  return addListener.mock.lastCall[1];
}

afterEach(closeAllOverlays);

test('calls onBack of the focused screen', async () => {
  const onBack = jest.fn();
  const pressBack = await renderScreenBack(onBack);

  expect(pressBack()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('leaves the press to the navigator without onBack', async () => {
  const pressBack = await renderScreenBack(undefined);

  expect(pressBack()).toBe(false);
});

test('leaves the press to a screen that covers it', async () => {
  const pressBack = await renderScreenBack(jest.fn(), { isFocused: false });

  expect(pressBack()).toBe(false);
});

test('leaves the press to an open overlay', async () => {
  const pressBack = await renderScreenBack(jest.fn());

  openOverlay(() => null);

  expect(pressBack()).toBe(false);
});
