import { network } from './network';
import { createBrowserStorage } from './storage';

export const services = {
  config: {
    serverUrl: process.env.DAWNSTALL_SERVER_URL,
    termsUrl: '/legal.html',
    privacyUrl: '/legal.html',
  },
  locale: { getLanguageTag: () => navigator.language },
  network,
  secureStorage: createBrowserStorage('secure:'),
  storage: createBrowserStorage('storage:'),
};
