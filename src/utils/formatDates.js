// Times are shown in the business's time zone, whatever the phone's is.
import { countDaysBetween } from '@dawnstall/domain/dates';
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { t } from 'i18next';

dayjs.extend(utc);

/** `formatName` is a key of `formats.dates` in the translations. */
export function formatDate(date, formatName = 'date') {
  return dayjs.utc(date).format(t(`formats.dates.${formatName}`));
}

export function formatInstant(
  instant,
  { utcOffsetMinutes },
  formatName = 'dateTime',
) {
  return formatDate(
    dayjs.utc(instant).add(utcOffsetMinutes, 'minute'),
    formatName,
  );
}

/** Formats a list heading: `Today`, `Yesterday`, `Thu 7 Jan`, or a full date in another year. */
export function formatRelativeDate(date, today) {
  const ageDays = countDaysBetween(date, today);
  if (ageDays === 0 || ageDays === 1) {
    return ageDays === 0 ? t('common.today') : t('common.yesterday');
  }
  return formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? 'weekdayDate' : 'date',
  );
}
