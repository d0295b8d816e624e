const NUMBER_PREFIXES = { sale: 'S', purchase: 'P' };
const SERIES_PREFIXES = {
  ...NUMBER_PREFIXES,
  consignment: 'C',
  settlement: 'CS',
};

const SERIAL_SEARCH = /^-?(\d{1,6})$/;
// A hyphen needs the month and day before it, so that it selects at most one date a year.
const DATE_SEARCH = /^(?:([SP]\d{1,6}|\d{4,6})|([SP]?\d{4,6}-)\d*)$/;

function formatSerial(orderCount) {
  return String(orderCount).padStart(3, '0');
}

/** Returns a number such as `S270109-001`: the direction, the date and the day's serial. */
export function formatOrderNumber({ direction, businessDate, orderCount }) {
  const compactDate = businessDate.slice(2).replaceAll('-', '');
  return `${SERIES_PREFIXES[direction]}${compactDate}-${formatSerial(orderCount)}`;
}

/** Reads upper-case `text` as a day's `serial`, as the `datePart` of a number, as both or as neither. */
export function parseNumberSearch(text) {
  const dateMatch = text.match(DATE_SEARCH);
  const serialMatch = text.match(SERIAL_SEARCH);
  return {
    datePart: dateMatch && (dateMatch[1] ?? dateMatch[2]),
    serial: serialMatch && formatSerial(Number(serialMatch[1])),
  };
}
