// A period is `{ startDate, endDate }`: two business dates, both included.
import { addDays } from '@dawnstall/domain/dates';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { formatDate } from '../../utils/formatDates';

/** Returns the calendar `unit` (`month` or `year`) that contains `date`. */
export function createCalendarPeriod(date, unit) {
  return {
    startDate: dayjs(date).startOf(unit).format('YYYY-MM-DD'),
    endDate: dayjs(date).endOf(unit).format('YYYY-MM-DD'),
  };
}

export function isSamePeriod(left, right) {
  return left.startDate === right.startDate && left.endDate === right.endDate;
}

/** Returns the named periods, each `{ label, period }`. */
export function listPeriodPresets(today) {
  const createPreset = (labelKey, dayCount, endDate = today) => ({
    label: t(labelKey),
    period: { startDate: addDays(endDate, 1 - dayCount), endDate },
  });
  return [
    createPreset('common.today', 1),
    createPreset('common.yesterday', 1, addDays(today, -1)),
    createPreset('common.last7Days', 7),
    createPreset('common.last30Days', 30),
    {
      label: t('periods.thisYear'),
      period: createCalendarPeriod(today, 'year'),
    },
  ];
}

export function formatDateRange({ startDate, endDate }, formatName) {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map(date => formatDate(date, formatName)).join(' – ');
}

/** Formats a period as its month, its preset's name, or its dates. */
export function formatPeriod(period, today) {
  const { startDate } = period;
  if (isSamePeriod(period, createCalendarPeriod(startDate, 'month'))) {
    return dayjs(startDate).format(t('periods.monthYearFormat'));
  }
  const preset = listPeriodPresets(today).find(candidate =>
    isSamePeriod(candidate.period, period),
  );
  if (preset) {
    return preset.label;
  }
  const formatName = dayjs(startDate).isSame(today, 'year')
    ? 'monthDay'
    : 'date';
  return formatDateRange(period, formatName);
}
