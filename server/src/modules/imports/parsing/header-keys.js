// Reads one header cell, and matches it to a field.
import { parseHeaderMeasure } from './figures.js';

const MAX_HEADER_LENGTH = 80;
export const BRACKETED_TEXT = /[([【]([^()[\]【】]*)[)\]】]/g;
const TRAILING_MEASURE =
  /(?<=.)(?:万?元|¥)?(?:\/|[ _]per[ _]|[ _]in )?(?:kg|jin|box|bag|piece|lbs?|公斤|千克|斤|箱|袋|件|吨|万?元)$/;
const OPENING_QUALIFIER =
  /^(opening|initial|beginning|starting|previous|[期月年]初|初始|上[期月年]|昨日)|(atstart|broughtforward)$/;
const CLOSING_QUALIFIER =
  /^(closing|ending|final|current|remaining|actual|[期月年][末底]|当前|目前|现有|最[新近]|累计|实际|剩余)|(atend|carriedforward)$/;
const PERIOD_QUALIFIER = /^(todays?|本[期月年]|[今当]日)/;
const REMAINDER = /结[存余欠]|实[盘存]|未[收付结还]|[尚还下]欠|应[收付].*余额/;
const BILINGUAL_KEY = /^(\p{sc=Han}+)([a-z]+)$|^([a-z]+)(\p{sc=Han}+)$/u;

/**
 * Splits `单价(元/斤)` into the `key` that identifies a field, and the `measure` of its values.
 * `isOpening` and `isClosing` mark a figure at the start and at the end of the sheet's period.
 */
export function parseHeader(header) {
  const text = String(header)
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFKC')
    .toLowerCase();
  const label = text.replace(BRACKETED_TEXT, '').trim();
  const annotations = [
    ...Array.from(text.matchAll(BRACKETED_TEXT), match => match[1]),
    ...(label.match(TRAILING_MEASURE) ?? []).map(suffix =>
      suffix.replace(/[ _]in |_/g, ''),
    ),
  ];
  const measures = annotations
    .flatMap(annotation => annotation.split(/[,;:]/))
    .map(parseHeaderMeasure);
  const key = label.replace(TRAILING_MEASURE, '').replace(/[^\p{L}]/gu, '');
  const isOpening = OPENING_QUALIFIER.test(key);
  return {
    key,
    isOpening,
    isClosing:
      !isOpening && (CLOSING_QUALIFIER.test(key) || REMAINDER.test(key)),
    measure: measures.find(measure => measure.unitText || measure.scale) ?? {},
  };
}

function matchKey(key, measure, format) {
  const keys = measure.unitText ? [key, `${key}perunit`] : [key];
  return Object.entries(format.fields)
    .map(([field, { headers }]) => ({
      field,
      rank: headers.findIndex(pattern => keys.some(text => pattern.test(text))),
    }))
    .find(match => match.rank >= 0);
}

/** Both halves must name the same field, as those of `品名 Name` do and those of `商品ID` do not. */
function matchBilingualKey(key, measure, format) {
  const [first, second] = (key.match(BILINGUAL_KEY) ?? [])
    .slice(1)
    .filter(Boolean)
    .map(half => matchKey(half, measure, format));
  return first?.field === second?.field ? first : undefined;
}

/** Returns `{ field, rank }` for a recognised header. A lower rank is a more specific match. */
export function matchHeader(header, format) {
  const { key, measure } = parseHeader(header);
  const unqualifiedKey = key
    .replace(OPENING_QUALIFIER, '')
    .replace(CLOSING_QUALIFIER, '')
    .replace(PERIOD_QUALIFIER, '');
  return (
    matchKey(key, measure, format) ??
    matchKey(unqualifiedKey, measure, format) ??
    matchBilingualKey(key, measure, format)
  );
}
