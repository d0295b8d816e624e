// A date is a `YYYY-MM-DD` string, and an instant is an ISO 8601 string in UTC.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
const DAY_MINUTES = 24 * 60;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

function serializeDate(epochMs) {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** A cutoff before noon extends the previous date; one from noon onwards starts the next date. */
export function calculateBusinessDate(
  instant,
  { utcOffsetMinutes, dayCutoffMinutes },
) {
  const dayStartMinutes =
    dayCutoffMinutes < DAY_MINUTES / 2
      ? dayCutoffMinutes
      : dayCutoffMinutes - DAY_MINUTES;
  return serializeDate(
    Date.parse(instant) + (utcOffsetMinutes - dayStartMinutes) * MINUTE_MS,
  );
}

export function addDays(date, dayCount) {
  return serializeDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function addMilliseconds(instant, durationMs) {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

/** Moves `instant` by whole days to the business date `date`. */
export function moveInstantToDate(instant, date, business) {
  const dayCount = countDaysBetween(
    calculateBusinessDate(instant, business),
    date,
  );
  return addMilliseconds(instant, dayCount * DAY_MS);
}
