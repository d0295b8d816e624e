import { addDays } from '@dawnstall/domain/dates';

/** The age in days of each period's first and last date. */
const PERIOD_AGES = {
  today: [0, 0],
  yesterday: [1, 1],
  last7Days: [6, 0],
  last30Days: [29, 0],
};

export const PERIODS = Object.keys(PERIOD_AGES);

export function calculateDateRange(period, today) {
  const [startAgeDays, endAgeDays] = PERIOD_AGES[period];
  return {
    startDate: addDays(today, -startAgeDays),
    endDate: addDays(today, -endAgeDays),
  };
}
