import { t } from 'i18next';
import { formatQty } from './formatNumbers';

/** Returns the order's number, or its reference until the server has numbered it. */
export function formatOrderNumber({ number, reference }) {
  return number ?? t('orders.reference', { reference });
}

/** Returns `Tomato 5 kg, Carrot 3 kg` or `Tomato 5 kg and 2 more`. */
export function formatLineSummary({ leadingLines, lineCount }) {
  const texts = leadingLines.map(
    line => `${line.productName} ${formatQty(line.qty, line.unit)}`,
  );
  return lineCount > texts.length
    ? t('orders.moreLines', { firstLine: texts[0], otherCount: lineCount - 1 })
    : texts.join(t('formats.listSeparator'));
}
