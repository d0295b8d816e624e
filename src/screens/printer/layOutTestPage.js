import { t } from 'i18next';
import {
  BLANK_LINE,
  COLUMN_COUNTS_BY_PAPER_WIDTH,
  createLayout,
} from '../../components/receipts/paper/textLayout';

/** Returns the `PaperLine[]` that show whether the width, Chinese text and QR codes print right. */
export function layOutTestPage({ businessName, printerName, paperWidthMm }) {
  const layout = createLayout(COLUMN_COUNTS_BY_PAPER_WIDTH[paperWidthMm]);
  return [
    layout.createHeading(businessName),
    layout.centerText(t('printer.testPage.title')),
    layout.createRule(),
    layout.alignFields([
      { label: t('printer.title'), value: printerName },
      {
        label: t('printer.paperWidth'),
        value: t('printer.widthLabel', { paperWidthMm }),
      },
      { label: t('printer.testPage.chinese'), value: '西红柿 ¥4.50/斤' },
    ]),
    layout.createRule(),
    { text: `|<${'='.repeat(layout.columnCount - 4)}>|`, isBold: true },
    layout.centerText(t('printer.testPage.widthHint')),
    BLANK_LINE,
    { qrCode: 'Dawnstall', isCentered: true },
    BLANK_LINE,
    layout.centerText(t('printer.testPage.qrCodeHint')),
  ].flat();
}
