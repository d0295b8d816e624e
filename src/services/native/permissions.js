import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

const ANDROID_12_API_LEVEL = 31;

function listAndroidBluetoothPermissions() {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PERMISSIONS.ANDROID;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

export const permissions = {
  /** Prompts if the system still allows it. Resolves to `granted`, `denied` or `unavailable`. */
  async requestCamera() {
    const status = await request(CAMERA_PERMISSION);
    return status === RESULTS.BLOCKED ? RESULTS.DENIED : status;
  },
  /**
   * Resolves to `granted` or `denied`. iOS prompts when the Bluetooth manager starts, and reports
   * a refusal as the manager's state.
   */
  async requestBluetooth() {
    if (Platform.OS === 'ios') {
      return RESULTS.GRANTED;
    }
    const statuses = await requestMultiple(listAndroidBluetoothPermissions());
    return Object.values(statuses).every(status => status === RESULTS.GRANTED)
      ? RESULTS.GRANTED
      : RESULTS.DENIED;
  },
  openSettings: () => openSettings('application'),
};
