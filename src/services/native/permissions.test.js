import { Platform } from 'react-native';
import { request, requestMultiple } from 'react-native-permissions';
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

describe('Bluetooth on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.restoreAllMocks());

  test.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])('API level %i requests %j', async (apiLevel, expectedNames) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    requestMultiple.mockResolvedValue({});

    await permissions.requestBluetooth();

    expect(requestMultiple).toHaveBeenLastCalledWith(
      expectedNames.map(name => `android.permission.${name}`),
    );
  });

  test('is denied when one permission is blocked', async () => {
    requestMultiple.mockResolvedValue({ scan: 'granted', connect: 'blocked' });

    expect(await permissions.requestBluetooth()).toBe('denied');
  });
});
