import { getUtcOffsetMinutes } from '../business-time.js';

const MS_PER_MINUTE = 60_000;

// A reader decodes `_xHHHH_`, XML forbids U+FFFE and U+FFFF, and hucre stores the name of an error
// value, such as `#N/A`, as that error. hucre itself escapes control characters.
const AMBIGUOUS_CHARACTER =
  /_(?=x[\da-fA-F]{4})|[\uFFFE\uFFFF]|^#(?=[A-Z/0]+[!?]$|N\/A$|GETTING_DATA$)/g;

function escapeCharacter(character) {
  const hexCode = character.charCodeAt(0).toString(16).toUpperCase();
  return `_x${hexCode.padStart(4, '0')}_`;
}

function escapeText(text) {
  return String(text).replace(AMBIGUOUS_CHARACTER, escapeCharacter);
}

/** A cell has no time zone, so it holds the wall-clock time of `timeZone`. */
function convertInstant(instant, timeZone) {
  const offsetMinutes = getUtcOffsetMinutes(timeZone, instant);
  return new Date(Date.parse(instant) + offsetMinutes * MS_PER_MINUTE);
}

export const LEFT_ALIGNED = { alignment: { horizontal: 'left' } };

/** `convert(value, timeZone)` takes a value in the API's representation. `width` is in characters. */
export const CELL_TYPES = {
  // The text format also keeps `=1+1` from becoming a formula when the cell is edited.
  text: { width: 16, style: { numFmt: '@' }, convert: escapeText },
  integer: { width: 10, style: { numFmt: '#,##0' }, convert: Number },
  cents: {
    width: 16,
    style: { numFmt: '#,##0.00' },
    convert: cents => cents / 100,
  },
  qty: { width: 14, style: { numFmt: '#,##0.0##' }, convert: Number },
  ratio: { width: 10, style: { numFmt: '0.00%' }, convert: Number },
  date: {
    width: 12,
    style: { numFmt: 'yyyy-mm-dd', ...LEFT_ALIGNED },
    convert: date => new Date(date),
  },
  instant: {
    width: 20,
    style: { numFmt: 'yyyy-mm-dd hh:mm:ss', ...LEFT_ALIGNED },
    convert: convertInstant,
  },
};
