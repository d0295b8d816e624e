import NetInfo from '@react-native-community/netinfo';
import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expectedValue) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(emitState =>
    emitState({ isConnected }),
  );

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedValue);
});
