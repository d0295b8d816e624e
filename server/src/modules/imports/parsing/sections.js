// A section heading, such as 叶菜类 or Suppliers, is a row of its own that applies to the rows below.
import { isFilled } from '../files/clean-cell.js';

const MARKED_HEADING =
  /^[(（]?[一二三四五六七八九十]+[、)）] ?(.+)$|^【(.+)】$|^(.+)[:：]$/;

function parseSectionHeading(cells, format) {
  const filledCells = cells.filter(isFilled);
  if (filledCells.length !== 1) {
    return null;
  }
  const text = String(filledCells[0]);
  return format.parseSection(
    text.replace(MARKED_HEADING, '$1$2$3'),
    MARKED_HEADING.test(text),
  );
}

/**
 * Returns the field values of each section heading, by row index. A record can be named like a
 * heading, so a sheet has sections only when its body starts with one.
 */
export function findSections(rows, header, format) {
  const firstIndex = rows.findIndex(
    (cells, index) => index >= header.endIndex && cells.some(isFilled),
  );
  const hasSections =
    header.cells.filter(isFilled).length > 1 &&
    firstIndex >= 0 &&
    parseSectionHeading(rows[firstIndex], format);
  return hasSections
    ? rows.map((cells, index) =>
        index < firstIndex ? null : parseSectionHeading(cells, format),
      )
    : [];
}
