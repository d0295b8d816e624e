import { t } from 'i18next';
import {
  formatDateRange,
  formatPeriod,
} from '../../components/periods/periods';
import { formatDate, formatRelativeDate } from '../../utils/formatDates';

const MAX_SHORT_LABEL_COUNT = 7;
const MAX_DATE_LABEL_COUNT = 4;

function getAxisFormat({ bucketUnit, buckets, period }) {
  if (bucketUnit === 'month') {
    return period.startDate.slice(0, 4) === period.endDate.slice(0, 4)
      ? { formatName: 'month', maxCount: MAX_SHORT_LABEL_COUNT }
      : { formatName: 'yearMonth', maxCount: MAX_DATE_LABEL_COUNT };
  }
  return bucketUnit === 'day' && buckets.length <= MAX_SHORT_LABEL_COUNT
    ? { formatName: 'weekday', maxCount: MAX_SHORT_LABEL_COUNT }
    : { formatName: 'shortMonthDay', maxCount: MAX_DATE_LABEL_COUNT };
}

/** Names the year only for a period that is charted by month. */
export function formatPreviousPeriod({ previousPeriod, bucketUnit }, today) {
  return bucketUnit === 'month'
    ? formatPeriod(previousPeriod, today)
    : formatDateRange(previousPeriod, 'monthDay');
}

/** Returns the chart columns of a report's `field`. A single day is drawn beside the day before. */
export function listChartColumns(report, field, today) {
  const buckets =
    report.buckets.length === 1
      ? [
          { ...report.previousPeriod, ...report.previousTotals },
          ...report.buckets,
        ]
      : report.buckets;
  const { formatName, maxCount } = getAxisFormat(report);
  const labelInterval = Math.ceil(buckets.length / maxCount);
  // Centres the labels, which keeps the outer ones inside the card.
  const firstLabelIndex = Math.floor(
    ((buckets.length - 1) % labelInterval) / 2,
  );
  return buckets.map(({ startDate, endDate, [field]: value }, index) => {
    const isToday = startDate === today && report.bucketUnit === 'day';
    return {
      key: startDate,
      period: { startDate, endDate },
      value,
      label:
        startDate === endDate
          ? formatRelativeDate(startDate, today)
          : formatPeriod({ startDate, endDate }, today),
      axisLabel:
        index % labelInterval === firstLabelIndex &&
        (isToday ? t('common.today') : formatDate(startDate, formatName)),
    };
  });
}
