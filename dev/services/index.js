import { billing } from './billing';
import { datePicker } from './datePicker';
import { documents } from './documents';
import { files } from './files';
import { imagePicker, imageStorage } from './images';
import { network } from './network';
import { pdf } from './pdf';
import { printer } from './printer';
import { screenCapture } from './screenCapture';
import { createBrowserStorage } from './storage';
import { permissions, sharing } from './system';

export const services = {
  config: {
    serverUrl: process.env.DAWNSTALL_SERVER_URL,
    termsUrl: '/legal.html',
    privacyUrl: '/legal.html',
  },
  datePicker,
  imagePicker,
  imageStorage,
  locale: { getLanguageTag: () => navigator.language },
  network,
  permissions,
  pdf,
  billing,
  documents,
  printer,
  screenCapture,
  files,
  secureStorage: createBrowserStorage('secure:'),
  sharing,
  storage: createBrowserStorage('storage:'),
};
