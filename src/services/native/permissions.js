import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

export const permissions = {
  /** Prompts if the system still allows it. Resolves to `granted`, `denied` or `unavailable`. */
  async requestCamera() {
    const status = await request(CAMERA_PERMISSION);
    return status === RESULTS.BLOCKED ? RESULTS.DENIED : status;
  },
  openSettings: () => openSettings('application'),
};
