import {
  getBucketUnit,
  getPreviousPeriod,
  listBuckets,
} from '@dawnstall/domain/periods';
import { expect, test } from 'vitest';

const parsePeriod = text => {
  const [startDate, endDate] = text.split('/');
  return { startDate, endDate };
};

test.each([
  ['2027-01-09/2027-01-09', '2027-01-09', '2027-01-08/2027-01-08'],
  ['2027-01-03/2027-01-09', '2027-01-09', '2026-12-27/2027-01-02'],
  ['2027-01-04/2027-01-10', '2027-01-05', '2026-12-28/2026-12-29'],
  ['2027-03-01/2027-03-31', '2027-05-01', '2027-02-01/2027-02-28'],
  ['2027-01-01/2027-01-31', '2027-01-09', '2026-12-01/2026-12-09'],
  ['2027-03-01/2027-03-31', '2027-03-30', '2027-02-01/2027-02-28'],
  ['2028-01-01/2028-12-31', '2028-02-29', '2027-01-01/2027-02-28'],
  ['2026-10-01/2026-12-31', '2027-01-09', '2026-07-01/2026-09-30'],
])('compares %s, seen on %s, with %s', (period, today, expected) => {
  expect(getPreviousPeriod(parsePeriod(period), today)).toEqual(
    parsePeriod(expected),
  );
});

test.each([
  ['2027-01-01/2027-01-31', 'day'],
  ['2027-01-01/2027-02-01', 'week'],
  ['2027-01-01/2027-12-31', 'month'],
])('charts %s by %s', (period, expected) => {
  expect(getBucketUnit(parsePeriod(period))).toBe(expected);
});

test('ends weeks on Sunday, and clips the first and the last', () => {
  expect(listBuckets(parsePeriod('2027-01-01/2027-02-02'))).toEqual(
    [
      '2027-01-01/2027-01-03',
      '2027-01-04/2027-01-10',
      '2027-01-11/2027-01-17',
      '2027-01-18/2027-01-24',
      '2027-01-25/2027-01-31',
      '2027-02-01/2027-02-02',
    ].map(parsePeriod),
  );
});
