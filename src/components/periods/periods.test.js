import '../../i18n';
import { createCalendarPeriod, formatPeriod } from './periods';

test('ends February on the 29th in a leap year', () => {
  expect(createCalendarPeriod('2028-02-10', 'month')).toEqual({
    startDate: '2028-02-01',
    endDate: '2028-02-29',
  });
});

test.each([
  ['2026-12-01', '2026-12-31', 'December 2026'],
  ['2027-01-03', '2027-01-09', 'Last 7 days'],
  ['2027-01-05', '2027-01-05', '5 Jan'],
  ['2027-01-02', '2027-01-05', '2 Jan – 5 Jan'],
  ['2026-12-30', '2027-01-05', '30 Dec 2026 – 5 Jan 2027'],
])('formats %s to %s as %s', (startDate, endDate, expectedLabel) => {
  expect(formatPeriod({ startDate, endDate }, '2027-01-09')).toBe(
    expectedLabel,
  );
});
