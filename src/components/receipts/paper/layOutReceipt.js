import { sumBy } from 'es-toolkit';
import {
  BLANK_LINE,
  COLUMN_COUNTS_BY_PAPER_WIDTH,
  COLUMN_GAP,
  createLayout,
  layOutCells,
  measureText,
} from './textLayout';

const MIN_NAME_WIDTH = 10;
const HASH_LINE = /.{32}/g;
const BOLD = { isBold: true };

function layOutHeader({ labels, stamp, ...receipt }, layout, isReprint) {
  const warnings = [
    isReprint && labels.reprint,
    stamp?.kind !== 'paid' && stamp?.text,
  ].filter(Boolean);
  return [
    layout.createHeading(receipt.issuerName),
    layout.centerText(receipt.title),
    layout.createRule(),
    warnings.flatMap(text => [
      ...layout.createBanner(text.toUpperCase()),
      BLANK_LINE,
    ]),
    layout.createHeading(`#${receipt.reference}`),
    layout.alignFields(receipt.orderRows),
  ];
}

/** Returns the function that lays out a table row, or null when the figures leave names no room. */
function createRowLayout(rows, columnCount) {
  // The currency sign takes two columns, so the table leaves it to the totals.
  const listFigures = row =>
    [row.quantities, row.unitPrices, [row.amount]].map(texts =>
      texts.map(text => text.replace('¥', '')),
    );
  const figureColumns = [0, 1, 2].map(index => {
    const texts = rows.flatMap(row => listFigures(row)[index]);
    return {
      width: Math.max(...texts.map(measureText)) + COLUMN_GAP,
      isRightAligned: true,
    };
  });
  const nameWidth = columnCount - sumBy(figureColumns, ({ width }) => width);
  if (nameWidth < MIN_NAME_WIDTH) {
    return null;
  }
  return row => {
    const isNameLong = measureText(row.name) > nameWidth;
    const nameLines = isNameLong
      ? layOutCells([{ texts: [row.name], width: columnCount }], BOLD)
      : [];
    const [firstLine, ...otherLines] = layOutCells([
      { texts: isNameLong ? [] : [row.name], width: nameWidth },
      ...listFigures(row).map((texts, index) => ({
        ...figureColumns[index],
        texts,
      })),
    ]);
    return [...nameLines, { ...firstLine, ...BOLD }, ...otherLines];
  };
}

/** A quantity without a price of its own follows the first in brackets. */
function layOutStackedLine({ name, quantities, unitPrices, amount }, layout) {
  const equivalents = quantities
    .slice(unitPrices.length)
    .map(qty => `(${qty})`);
  return [
    ...layout.justifyRow({ label: name, value: amount }, BOLD),
    ...unitPrices.flatMap((unitPrice, index) =>
      layout.indentText(
        [quantities[index], ...equivalents, 'x', unitPrice].join(' '),
      ),
    ),
  ];
}

function layOutLines({ lines, labels }, layout) {
  const headings = {
    name: labels.product,
    quantities: [labels.qty],
    unitPrices: [labels.unitPrice],
    amount: labels.amount,
  };
  const layOutRow = createRowLayout([headings, ...lines], layout.columnCount);
  return [
    layOutRow?.(headings) ??
      layout.justifyRow({ label: labels.product, value: labels.amount }, BOLD),
    ...lines.flatMap(line => [
      layout.createRule('-'),
      layOutRow?.(line) ?? layOutStackedLine(line, layout),
      layout.alignFields(line.details, { indentWidth: 2 }),
    ]),
  ];
}

/** Uses double width when `row` then fits on one line. */
function layOutTotalRow(row, layout) {
  const largeLines = createLayout(layout.columnCount / 2).justifyRow(row, {
    ...BOLD,
    size: 'large',
  });
  return largeLines.length === 1
    ? largeLines
    : layout.justifyRow(row, { ...BOLD, size: 'tall' });
}

function layOutTotals({ labels, stamp, balanceRows, ...receipt }, layout) {
  const justifyRows = (rows, style) =>
    rows.flatMap(row => [
      ...layout.justifyRow(row, style),
      ...(row.note ? layout.indentText(row.note) : []),
    ]);
  const groups = [
    justifyRows(receipt.adjustmentRows),
    [
      ...layOutTotalRow({ label: labels.total, value: receipt.total }, layout),
      ...layout.justifyRow({
        label: labels.totalInCapitals,
        value: receipt.totalInCapitals,
      }),
    ],
    [
      ...justifyRows([...receipt.creditRows, ...receipt.paymentRows]),
      ...(stamp?.kind === 'paid'
        ? layout.centerText(`*** ${stamp.text.toUpperCase()} ***`, BOLD)
        : []),
    ],
    justifyRows(balanceRows, BOLD),
  ];
  return groups
    .filter(lines => lines.length > 0)
    .flatMap(lines => [layout.createRule('-'), lines])
    .slice(1);
}

function layOutFooter({ labels, url, hash, ...receipt }, layout) {
  const qrCodeLines = [
    BLANK_LINE,
    { qrCode: url, isCentered: true },
    BLANK_LINE,
    ...layout.centerText(labels.scanTitle, BOLD),
    ...layout.centerText(labels.scanHint),
  ];
  const hashTexts = hash
    ? [labels.hash, ...hash.match(HASH_LINE)]
    : [labels.hashPending];
  return [
    layout.alignFields(receipt.issuerRows),
    url ? qrCodeLines : [],
    layout.createRule('-'),
    ...[...hashTexts, receipt.printNote].map(text => layout.centerText(text)),
    layout.centerText(labels.brand, BOLD),
  ];
}

/** Returns the `PaperLine[]` of a receipt model. */
export function layOutReceipt(receipt, { paperWidthMm, isReprint }) {
  const layout = createLayout(COLUMN_COUNTS_BY_PAPER_WIDTH[paperWidthMm]);
  return [
    layOutHeader(receipt, layout, isReprint),
    layout.createRule(),
    layOutLines(receipt, layout),
    layout.createRule(),
    layOutTotals(receipt, layout),
    layout.createRule(),
    layOutFooter(receipt, layout),
  ].flat(2);
}
