import { groupBy } from 'es-toolkit';
import { formatRelativeDate } from '../../utils/formatDates';

/** Groups `records` into one `CardList` section for each date. Each section also has its `date`. */
export function createDaySections(
  records,
  today,
  getDate = record => record.businessDate,
) {
  return Object.entries(groupBy(records, getDate)).map(([date, items]) => ({
    date,
    title: formatRelativeDate(date, today),
    items,
  }));
}
