// Reads a number together with the currency, scale and unit that its cell or its header states.
import { InputError } from '@dawnstall/domain/errors';
import { findUnit } from './vocabulary.js';

/** Rounding to this precision removes floating-point error, as in 2.3499999999999996. */
export const FIGURE_DECIMAL_PLACES = 6;
// Above every limit, and below the magnitude at which `toFixed` prints an exponent.
const MAX_MAGNITUDE = 1e15;

const CURRENCY = /cn¥|¥|rmb|cny|yuan|人民币|块钱|元|块/g;
const SCALES = { 万: 10_000, 千: 1000 };
const SCALE = /^(万|千(?!克))/;
const FOREIGN_CURRENCY = /[$€£]|usd|eur|hkd/i;
const UNSUPPORTED_MEASURE =
  /%|^(t|tons?|tonnes?|\d*g|grams?|lbs?|pounds?|oz|cents?|fen|k|'?000s?|thousands?|weeks?|months?|吨|\d*克|两|磅|分|角|百|百万|亿|美|港币?|欧|周|个?月)(\/|$)/;
const FIGURE = /^([+-]?)([\d.,]*\d\.?(?:e[+-]?\d+)?)(\D.*)?$/;
const POINT_NOTATION = /^(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d*)?(e[+-]?\d+)?$/;
const COMMA_NOTATION = /^(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** NFKC on the whole text would also turn `1²` into `12`. */
export function convertToHalfWidth(text) {
  return text.replace(/[\uff01-\uffe6㎏]/g, character =>
    character.normalize('NFKC'),
  );
}

/** Splits text such as `-¥1,200.50/斤` into its sign, digits and suffix. */
function splitFigure(text) {
  const compactText = convertToHalfWidth(text)
    .toLowerCase()
    .replace('。', '.')
    .replace(/^[−–]/, '-')
    .replace(/(?<=\d)[ '’](?=\d{3}(?!\d))/g, '')
    .replace(CURRENCY, ' ')
    .replace(/ +/g, ' ')
    // A space that stays between digits, as from `3块5`, makes the figure invalid.
    .replace(/(?<!\d) | (?!\d)/g, '')
    .replace(/^\((.+)\)$|^([\d.,]+)-$/, '-$1$2');
  const [, sign, digits, suffix = ''] = compactText.match(FIGURE) ?? [];
  return { sign, digits, suffix };
}

/** True for a cell such as `2,35` or `1.234,5`, whose comma cannot separate thousands. */
export function hasDecimalComma(cell) {
  const { digits = '' } = splitFigure(String(cell));
  return COMMA_NOTATION.test(digits) && !POINT_NOTATION.test(digits);
}

/** Parses text such as `万元`, `元/斤` or `per kg`. `unitText` is what remains to name a unit. */
function parseMeasure(text) {
  const compactText = convertToHalfWidth(text)
    .toLowerCase()
    .replace(CURRENCY, '')
    .replace(/[\s()]/g, '');
  const unscaledText = compactText.replace(SCALE, '');
  const unitText = unscaledText.replace(/^(\/|per|每|一)/, '');
  return {
    scale: SCALES[compactText.match(SCALE)?.[0]],
    isRate: unitText !== unscaledText,
    unit: findUnit(unitText),
    unitText,
  };
}

/** Returns the measure that a header's annotation states. A remark such as `optional` states none. */
export function parseHeaderMeasure(annotation) {
  const measure = parseMeasure(annotation);
  const isMeasure =
    measure.unit ||
    measure.isRate ||
    FOREIGN_CURRENCY.test(annotation) ||
    UNSUPPORTED_MEASURE.test(measure.unitText);
  return isMeasure
    ? measure
    : { scale: measure.scale, isCurrency: measure.unitText === '' };
}

export function parseUnit(cell) {
  const { unit } = parseMeasure(String(cell));
  if (!unit) {
    throw new InputError(
      'import_unit_unknown',
      `unit (${cell}) is not supported`,
    );
  }
  return unit;
}

function createInvalidNumberError(text) {
  return new InputError(
    'import_number_invalid',
    `text (${text}) is not a number`,
  );
}

function parseDigits(digits, usesDecimalComma) {
  if (usesDecimalComma && SINGLE_GROUP.test(digits)) {
    throw new InputError(
      'import_number_ambiguous',
      `digits (${digits}) may have a decimal or a thousands separator`,
      {
        whole: digits.replace(/[.,]/, ''),
        fraction: String(Number(digits.replace(',', '.'))),
      },
    );
  }
  if (POINT_NOTATION.test(digits)) {
    return Number(digits.replaceAll(',', ''));
  }
  // `1,2000` may be grouped by ten thousands.
  if (COMMA_NOTATION.test(digits) && !/,\d{4}$/.test(digits)) {
    return Number(digits.replaceAll('.', '').replace(',', '.'));
  }
  throw createInvalidNumberError(digits);
}

function parseFigureText(text, usesDecimalComma) {
  if (FOREIGN_CURRENCY.test(text)) {
    throw new InputError(
      'import_currency_foreign',
      `text (${text}) is not in yuan`,
    );
  }
  const { sign, digits, suffix } = splitFigure(text);
  const measure = parseMeasure(suffix);
  if (!digits || (!measure.unit && /[^\p{L}]/u.test(measure.unitText))) {
    throw createInvalidNumberError(text);
  }
  const magnitude = parseDigits(digits, usesDecimalComma);
  return { ...measure, value: sign === '-' ? -magnitude : magnitude };
}

/**
 * Returns `{ magnitude, isNegative, unit }`, where `magnitude` is a plain decimal string. What the
 * cell states takes precedence over its column's `measure`.
 */
export function parseFigure(cell, { measure, usesDecimalComma }) {
  const figure =
    typeof cell === 'number'
      ? { value: cell }
      : parseFigureText(cell, usesDecimalComma);
  const unitText = figure.unitText || measure.unitText;
  const scaledValue =
    Math.abs(figure.value) * (figure.scale ?? measure.scale ?? 1);
  const magnitude = Math.min(scaledValue, MAX_MAGNITUDE).toFixed(
    FIGURE_DECIMAL_PLACES,
  );
  return {
    magnitude,
    isNegative: figure.value < 0 && Number(magnitude) > 0,
    unit: unitText ? parseUnit(unitText) : undefined,
  };
}
