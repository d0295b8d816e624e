// Text layout for a fixed-width printer, on which any character outside ASCII takes two columns.
import { deburr, sum, sumBy } from 'es-toolkit';

export const COLUMN_COUNTS_BY_PAPER_WIDTH = { 58: 32, 80: 48 };
export const COLUMN_GAP = 2;
export const BLANK_LINE = { text: '' };

const UNPRINTABLE_CHARACTERS =
  /[\p{Cc}\p{Cf}\p{Variation_Selector}\p{Extended_Pictographic}\p{Emoji_Modifier}\p{Regional_Indicator}]/gu;

/** A control character would reach the printer as a command. Its font lacks `¥`, accents and emoji. */
function sanitizeText(text) {
  return deburr(text)
    .replace(/\s/g, ' ')
    .replace(UNPRINTABLE_CHARACTERS, '')
    .replace(/ +/g, ' ')
    .replace(/ · /g, '·')
    .replace(/×/g, 'x')
    .replace(/¥/g, '￥')
    .trim();
}

function countColumns(text) {
  return sumBy(Array.from(text), character => (character <= '~' ? 1 : 2));
}

export function measureText(text) {
  return countColumns(sanitizeText(text));
}

/** Breaks at spaces, and inside a word only when it is wider than `width`. */
function wrapText(text, width) {
  const lines = [''];
  for (const word of sanitizeText(text).split(' ')) {
    const segments = countColumns(word) > width ? Array.from(word) : [word];
    segments.forEach((segment, index) => {
      const line = lines.pop();
      const separator = line && index === 0 ? ' ' : '';
      const extendedLine = line + separator + segment;
      lines.push(
        ...(countColumns(extendedLine) > width
          ? [line, segment]
          : [extendedLine]),
      );
    });
  }
  return lines;
}

function padText(text, { width, isRightAligned }) {
  const padding = ' '.repeat(width - countColumns(text));
  return isRightAligned ? padding + text : text + padding;
}

/** Sets `cells` (`{ texts, width, isRightAligned }`) side by side. Each text starts a line. */
export function layOutCells(cells, style) {
  const linesByCell = cells.map(({ texts = [], width }) =>
    texts.flatMap(text => wrapText(text, width)),
  );
  const lineCount = Math.max(...linesByCell.map(lines => lines.length));
  return Array.from({ length: lineCount }, (_, lineIndex) => ({
    ...style,
    text: cells
      .map((cell, index) => padText(linesByCell[index][lineIndex] ?? '', cell))
      .join('')
      .trimEnd(),
  }));
}

/** Returns the layout functions for `columnCount` columns. Each returns `PaperLine[]`. */
export function createLayout(columnCount) {
  function centerText(text, style) {
    const width = style?.size === 'large' ? columnCount / 2 : columnCount;
    return wrapText(text, width).map(line => ({
      ...style,
      text: line,
      isCentered: true,
    }));
  }

  return {
    columnCount,
    centerText,

    /** Uses double width when `text` then fits on one line. */
    createHeading(text) {
      const size = measureText(text) * 2 <= columnCount ? 'large' : 'tall';
      return centerText(text, { size, isBold: true });
    },

    /** White `text` on a black bar across the paper. */
    createBanner(text) {
      return wrapText(text, columnCount).map(line => {
        const margin = ' '.repeat((columnCount - countColumns(line)) / 2);
        return {
          text: padText(margin + line, { width: columnCount }),
          isBold: true,
          isInverted: true,
        };
      });
    },

    createRule(character = '─') {
      return [
        { text: character.repeat(columnCount / countColumns(character)) },
      ];
    },

    indentText(text) {
      return layOutCells([
        { width: 2 },
        { texts: [text], width: columnCount - 2 },
      ]);
    },

    /** Sets `value` at the right edge: beside `label`, or beneath it when it takes over half. */
    justifyRow({ label, value }, style) {
      const widths = [measureText(label), measureText(value) + 1];
      const labelCell = { texts: [label], width: columnCount };
      const valueCell = { ...labelCell, texts: [value], isRightAligned: true };
      if (sum(widths) > columnCount && widths[1] > columnCount / 2) {
        return [labelCell, valueCell].flatMap(cell =>
          layOutCells([cell], style),
        );
      }
      return layOutCells(
        [
          { ...labelCell, width: columnCount - widths[1] },
          { ...valueCell, width: widths[1] },
        ],
        style,
      );
    },

    /** Starts the values of `rows` in one column, after the widest label. */
    alignFields(rows, { indentWidth = 0 } = {}) {
      const labelWidth =
        Math.max(...rows.map(({ label }) => measureText(label))) + COLUMN_GAP;
      return rows.flatMap(({ label, value }) =>
        layOutCells([
          { width: indentWidth },
          { texts: [label], width: labelWidth },
          { texts: [value], width: columnCount - indentWidth - labelWidth },
        ]),
      );
    },
  };
}
