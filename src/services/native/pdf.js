import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { colors } from '../../theme';

// A5, in points. Only iOS reads `padding`; Android takes its margins from the stylesheet.
const PAGE_OPTIONS = {
  width: 420,
  height: 595,
  padding: 28,
  bgColor: colors.card,
  shouldPrintBackgrounds: true,
};

// Without these, Print is among the first actions of the iOS share sheet.
const NON_PRINT_ACTIVITY_TYPES = [
  'AirDrop',
  'CopyToPasteboard',
  'Mail',
  'MarkupAsPDF',
  'Message',
  'OpenInIBooks',
].map(name => `com.apple.UIKit.activity.${name}`);

async function shareDocument({ html, fileName, ...shareOptions }) {
  // Without `directory` the file is in the cache, which the share library can expose on Android.
  const { filePath } = await generatePDF({ html, fileName, ...PAGE_OPTIONS });
  await Share.open({
    ...shareOptions,
    url: `file://${filePath}`,
    type: 'application/pdf',
    failOnCancel: false,
  });
}

/** Each method takes `{ html, fileName, title }`. Cancelling is not an error. */
export const pdf = {
  shareDocument,
  /** Opens the share sheet, whose Print action leads to the system's print dialog. */
  printDocument: document =>
    shareDocument({
      ...document,
      ...Platform.select({
        ios: { excludedActivityTypes: NON_PRINT_ACTIVITY_TYPES },
      }),
    }),
};
