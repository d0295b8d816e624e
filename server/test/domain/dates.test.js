import {
  addDays,
  calculateBusinessDate,
  countDaysBetween,
  moveInstantToDate,
} from '@dawnstall/domain/dates';
import { expect, test } from 'vitest';
import { getBusinessDate } from '../../src/business-time.js';

test.each([
  ['2026-01-31T19:30Z', 0, '2026-02-01'],
  ['2027-01-08T23:59:59.999+08:00', 0, '2027-01-08'],
  ['2027-01-08T17:59+08:00', 18, '2027-01-08'],
  ['2027-01-08T18:00+08:00', 18, '2027-01-09'],
  ['2027-01-08T23:40+08:00', 18, '2027-01-09'],
  ['2027-01-08T12:00+08:00', 12, '2027-01-09'],
  ['2027-01-09T02:30+08:00', 4, '2027-01-08'],
  ['2027-01-09T04:00+08:00', 4, '2027-01-09'],
])(
  'assigns %s with cutoff hour %i to %s',
  (instant, cutoffHour, expectedDate) => {
    expect(
      calculateBusinessDate(instant, {
        utcOffsetMinutes: 480,
        dayCutoffMinutes: cutoffHour * 60,
      }),
    ).toBe(expectedDate);
  },
);

test.each([
  ['2027-01-01T04:30Z', '2026-12-31'],
  ['2027-07-01T04:30Z', '2027-07-01'],
])(
  'applies the daylight saving offset in force at %s',
  (instant, expectedDate) => {
    expect(
      getBusinessDate(
        { timeZone: 'America/New_York', dayCutoffMinutes: 0 },
        instant,
      ),
    ).toBe(expectedDate);
  },
);

test('adds days across a leap day', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('counts days across a year', () => {
  expect(countDaysBetween('2026-12-30', '2027-01-02')).toBe(3);
});

test('moves an instant after an evening cutoff to the evening before the date', () => {
  const business = { utcOffsetMinutes: 480, dayCutoffMinutes: 18 * 60 };

  expect(
    moveInstantToDate('2027-01-08T23:40+08:00', '2027-01-05', business),
  ).toBe('2027-01-04T15:40:00.000Z');
});
