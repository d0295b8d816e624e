// The parts that every report shares: the two periods, the chart's buckets and the ranked page.
import {
  assertReportPeriod,
  getBucketUnit,
  getPreviousPeriod,
  listBuckets,
} from '@dawnstall/domain/periods';
import { serializeQty } from '@dawnstall/domain/quantity';
import { NO_KEY } from '@dawnstall/domain/reports';
import { convertQty, listCompatibleUnits } from '@dawnstall/domain/units';
import { groupBy, sumBy } from 'es-toolkit';
import { createPage } from '../../http/pagination.js';
import { getCurrentDate } from '../businesses/service.js';
import { getSubjectsById } from './subject-queries.js';

/** Calls `listRows(scope)` for the period of `query` and for the period before it. */
export async function readPeriods(snapshot, { startDate, endDate }, listRows) {
  const period = { startDate, endDate };
  assertReportPeriod(period);
  const previousPeriod = getPreviousPeriod(
    period,
    await getCurrentDate(snapshot),
  );
  const [rows, previousRows] = await Promise.all(
    [period, previousPeriod].map(dates =>
      listRows({ businessId: snapshot.businessId, ...dates }),
    ),
  );
  return { period, previousPeriod, rows, previousRows };
}

export function sumBuckets(period, rows, sumRows) {
  return listBuckets(period).map(bucket => ({
    ...bucket,
    ...sumRows(
      rows.filter(
        ({ businessDate }) =>
          bucket.startDate <= businessDate && businessDate <= bucket.endDate,
      ),
    ),
  }));
}

/** Takes the result of `readPeriods`. `sumRows(rows)` returns the measures of rows that have a date. */
export function summarizePeriods(periods, sumRows) {
  const { period, previousPeriod } = periods;
  const [rows, previousRows] = [periods.rows, periods.previousRows].map(
    periodRows => periodRows.filter(row => row.businessDate),
  );
  return {
    period,
    previousPeriod,
    bucketUnit: getBucketUnit(period),
    totals: sumRows(rows),
    previousTotals: sumRows(previousRows),
    buckets: sumBuckets(period, rows, sumRows),
  };
}

/** Returns a `Map`, because a category is user text, such as `constructor`. */
export function groupByKey(rows) {
  const rowsByKey = new Map(rows.map(row => [row.key ?? NO_KEY, []]));
  for (const row of rows) {
    rowsByKey.get(row.key ?? NO_KEY).push(row);
  }
  return rowsByKey;
}

function compareRanks(left, right) {
  return (
    right.sortValue - left.sortValue ||
    Number(left.key > right.key) - Number(left.key < right.key)
  );
}

/** Returns a page of `items` (`{ key, sortValue }`), highest first, each with its subject. */
export async function createRankedPage(snapshot, items, query) {
  const lastItem = query.cursor && {
    sortValue: query.cursor[0],
    key: query.cursor[1],
  };
  const page = createPage(
    items
      .filter(item => !lastItem || compareRanks(item, lastItem) > 0)
      .sort(compareRanks),
    query.limit,
    item => [item.sortValue, item.key],
  );
  const subjectsById = await getSubjectsById(
    snapshot,
    query.groupBy,
    page.items.map(item => item.key).filter(key => key !== NO_KEY),
  );
  return {
    ...page,
    items: page.items.map(item => ({
      ...item,
      subject: subjectsById.get(item.key) ?? null,
    })),
    rowCount: items.length,
  };
}

/** Sums `{ unit, qtyMilli }` rows in `preferredUnit`, and apart for each unit that does not convert. */
export function sumQuantities(rows, preferredUnit) {
  const rowsByUnit = groupBy(
    rows.filter(row => row.qtyMilli),
    ({ unit }) =>
      listCompatibleUnits(unit).includes(preferredUnit) ? preferredUnit : unit,
  );
  return Object.keys(rowsByUnit)
    .sort()
    .map(unit => ({
      qty: serializeQty(
        sumBy(rowsByUnit[unit], row =>
          convertQty(row.qtyMilli, row.unit, unit),
        ),
      ),
      unit,
    }));
}
