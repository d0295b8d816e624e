import { Platform } from 'react-native';
import Share from 'react-native-share';

/** Each method opens the system share sheet. Cancelling it is not an error. */
export const sharing = {
  async shareText({ title, message }) {
    await Share.open({ title, message, failOnCancel: false });
  },
  /** `dataUri` is a PNG. */
  async shareImage({ title, dataUri }) {
    await Share.open({
      title,
      url: dataUri,
      type: 'image/png',
      failOnCancel: false,
      ...Platform.select({
        // Without a file name, iOS shares the bytes with no type.
        ios: { filename: `${title}.png` },
        // The library's file provider exposes only the internal cache.
        android: { useInternalStorage: true },
      }),
    });
  },
};
