// Recognises the rows of a sheet that hold no record.
import { sumBy } from '@dawnstall/domain/decimal';
import { isFilled } from '../files/clean-cell.js';
import { createTextKey } from './vocabulary.js';

const PLACEHOLDER =
  /^([¥￥]? ?[-–—－/]+|n\/?a|none|null|no limit|unlimited|nil|poa|market price|无|暂无|不限|时价|面议|已?结清)$/i;
const TOTAL_LABELS = [
  /^((grand|sub-?)?totals?(due|owed|owing|outstanding|balance|amount|value|stock|receivables?|payables?)?|.+total|sum)([:(].*)?$/,
  /^(.{0,6}(合计|总计|小计|汇总|总额)(金额|欠款|数量)?|共计|总(共|数|金额|欠款|库存)|累计|共\d+[条项种家个].{0,2})([:(].*)?$/,
];
const NOTE_LABEL =
  /^(```|(notes?|remarks?|source|date|(prepared|checked|exported|printed|generated)(by|on|at)?|备注|注|说明|单位|日期|(制表|制单|审核|填表|导出|打印|盘点)(人|日期|时间)?):)/;
const SUM_TOLERANCE = 0.005;

/** False for an empty cell, and for a dash or word that stands for one. */
export function hasValue(cell) {
  return isFilled(cell) && !PLACEHOLDER.test(cell);
}

function convertToNumber(cell) {
  return Number(String(cell ?? '').replace(/[¥￥,]/g, ''));
}

/** True when `cells` has only numbers in `columns`, one of which is the sum of several rows above. */
function isUnlabelledTotal(cells, precedingRows, columns) {
  const indexes = columns
    .map(column => column.index)
    .filter(index => hasValue(cells[index]));
  const calculateDifference = index =>
    convertToNumber(cells[index]) -
    sumBy(precedingRows, row => convertToNumber(row[index]) || 0);
  const differences = indexes.map(calculateDifference);
  return (
    precedingRows.length > 1 &&
    !differences.some(Number.isNaN) &&
    differences.some(difference => Math.abs(difference) < SUM_TOLERANCE)
  );
}

/** Returns why the row at `rowIndex` is skipped, or null for a record. `columns` are the imported ones. */
export function findSkipReason(
  rowIndex,
  { rows, header, sections, columns, nameColumn },
) {
  const cells = rows[rowIndex];
  if (!cells.some(isFilled)) {
    return 'empty';
  }
  if (rowIndex < header.endIndex) {
    return rowIndex < header.startIndex ? 'title' : 'header';
  }
  const name = cells[nameColumn?.index] ?? '';
  const labels = [cells.find(isFilled), name].map(createTextKey);
  if (labels.some(label => TOTAL_LABELS.some(pattern => pattern.test(label)))) {
    return 'total';
  }
  if (NOTE_LABEL.test(labels[1] || labels[0])) {
    return 'note';
  }
  if (sections[rowIndex]) {
    return 'section';
  }
  if (!nameColumn) {
    return null;
  }
  // Formulas that were filled down below the last record leave zeros.
  if (
    !columns.some(
      ({ index }) =>
        hasValue(cells[index]) && convertToNumber(cells[index]) !== 0,
    )
  ) {
    return 'empty';
  }
  if (
    columns.every(
      ({ index }) => cells[index] === rows[header.startIndex]?.[index],
    )
  ) {
    return 'header';
  }
  const isLastUnnamed = rowIndex === rows.length - 1 && !hasValue(name);
  return isLastUnnamed &&
    isUnlabelledTotal(cells, rows.slice(header.endIndex, rowIndex), columns)
    ? 'total'
    : null;
}
