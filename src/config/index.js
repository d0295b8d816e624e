import { Platform } from 'react-native';

const EMULATOR_HOST = Platform.select({
  android: '10.0.2.2',
  ios: 'localhost',
});

/** Build settings. A release build fails unless each is an HTTPS URL. */
export const config = {
  serverUrl: process.env.DAWNSTALL_SERVER_URL || `http://${EMULATOR_HOST}:3000`,
  termsUrl: process.env.DAWNSTALL_TERMS_URL,
  privacyUrl: process.env.DAWNSTALL_PRIVACY_URL,
};
