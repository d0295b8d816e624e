import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { KeyboardAwareView } from './KeyboardAwareView';

const EVENT_PREFIX = Platform.select({
  ios: 'keyboardWill',
  android: 'keyboardDid',
});

function emitKeyboardEvent(name, screenY) {
  return act(() =>
    DeviceEventEmitter.emit(`${EVENT_PREFIX}${name}`, {
      endCoordinates: { screenY },
    }),
  );
}

async function renderView(height) {
  await render(<KeyboardAwareView />);
  await fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { height } },
  });
}

test('avoids a keyboard that opens', async () => {
  await renderView(800);

  await emitKeyboardEvent('Show', 500);

  expect(screen.root).toHaveStyle({ paddingBottom: 300 });
});

test('avoids a keyboard that was open before it mounted', async () => {
  await emitKeyboardEvent('Show', 450);

  await renderView(800);

  expect(screen.root).toHaveStyle({ paddingBottom: 350 });
});

test('fills the window after the keyboard closes', async () => {
  await renderView(800);
  await emitKeyboardEvent('Show', 500);

  await emitKeyboardEvent('Hide', 776);

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
