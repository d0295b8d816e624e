import { request } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])(
  'reports the camera status %s as %s',
  async (nativeStatus, expectedStatus) => {
    request.mockResolvedValue(nativeStatus);

    expect(await permissions.requestCamera()).toBe(expectedStatus);
  },
);
