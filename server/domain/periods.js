// A period is `{ startDate, endDate }`: two business dates, both included.
import { addDays, countDaysBetween } from './dates.js';
import { InputError } from './errors.js';

const MAX_REPORT_YEARS = 5;
const MAX_REPORT_DAYS = Math.ceil(MAX_REPORT_YEARS * 365.25);
const WEEK_DAYS = 7;
const YEAR_MONTHS = 12;

/** Returns the first date of the month that is `monthOffset` months after that of `date`. */
function getMonthStart(date, monthOffset = 0) {
  const [year, month] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthOffset))
    .toISOString()
    .slice(0, 10);
}

export function getMonthPeriod(date) {
  return {
    startDate: getMonthStart(date),
    endDate: addDays(getMonthStart(date, 1), -1),
  };
}

function getEarlierDate(left, right) {
  return left < right ? left : right;
}

function countPeriodDays({ startDate, endDate }) {
  return countDaysBetween(startDate, endDate) + 1;
}

export function assertReportPeriod(period) {
  const dayCount = countPeriodDays(period);
  if (dayCount > MAX_REPORT_DAYS) {
    throw new InputError(
      'report_period_too_long',
      `dayCount (${dayCount}) exceeds ${MAX_REPORT_DAYS}`,
      { maxYears: MAX_REPORT_YEARS },
    );
  }
}

function countCalendarMonths({ startDate, endDate }) {
  const [start, end] = [new Date(startDate), new Date(endDate)];
  const yearCount = end.getUTCFullYear() - start.getUTCFullYear();
  return yearCount * YEAR_MONTHS + end.getUTCMonth() - start.getUTCMonth() + 1;
}

/**
 * Returns the period that `period` is compared with: as many days before it, or for whole calendar
 * months as many months. While `period` is in progress, the result ends at the same point.
 */
export function getPreviousPeriod(period, today) {
  const { startDate, endDate } = period;
  const isInProgress = startDate <= today && today < endDate;
  const isWholeMonths =
    startDate === getMonthStart(startDate) &&
    endDate === getMonthPeriod(endDate).endDate;
  if (!isWholeMonths) {
    const dayCount = countPeriodDays(period);
    return {
      startDate: addDays(startDate, -dayCount),
      endDate: addDays(isInProgress ? today : endDate, -dayCount),
    };
  }
  const monthCount = countCalendarMonths(period);
  const lastMonth = getMonthPeriod(
    getMonthStart(isInProgress ? today : endDate, -monthCount),
  );
  const elapsedDays = countDaysBetween(getMonthStart(today), today);
  return {
    startDate: getMonthStart(startDate, -monthCount),
    endDate: isInProgress
      ? getEarlierDate(
          addDays(lastMonth.startDate, elapsedDays),
          lastMonth.endDate,
        )
      : lastMonth.endDate,
  };
}

/** A week runs from Monday to Sunday. */
const BUCKET_RULES = {
  day: { maxDayCount: 31, getLastDate: date => date },
  week: {
    maxDayCount: 26 * WEEK_DAYS,
    getLastDate: date =>
      addDays(date, (WEEK_DAYS - new Date(date).getUTCDay()) % WEEK_DAYS),
  },
  month: {
    maxDayCount: Infinity,
    getLastDate: date => getMonthPeriod(date).endDate,
  },
};
export const BUCKET_UNITS = Object.keys(BUCKET_RULES);

export function getBucketUnit(period) {
  return BUCKET_UNITS.find(
    unit => countPeriodDays(period) <= BUCKET_RULES[unit].maxDayCount,
  );
}

/** Splits `period` into the periods of a chart. The first and the last may be partial. */
export function listBuckets(period) {
  const { getLastDate } = BUCKET_RULES[getBucketUnit(period)];
  const buckets = [];
  let { startDate } = period;
  while (startDate <= period.endDate) {
    const endDate = getEarlierDate(getLastDate(startDate), period.endDate);
    buckets.push({ startDate, endDate });
    startDate = addDays(endDate, 1);
  }
  return buckets;
}
