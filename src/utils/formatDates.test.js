import { applyLanguage } from '../i18n';
import { formatDate, formatInstant, formatRelativeDate } from './formatDates';

beforeEach(() => applyLanguage('en'));

test('formats a date in Chinese', () => {
  applyLanguage('zh-CN');

  expect(formatDate('2027-01-07')).toBe('2027年1月7日');
});

test.each([
  [480, '8 Jan 2027, 04:12'],
  [0, '7 Jan 2027, 20:12'],
])(
  'formats an instant at utcOffsetMinutes %i',
  (utcOffsetMinutes, expectedText) => {
    expect(formatInstant('2027-01-07T20:12:00Z', { utcOffsetMinutes })).toBe(
      expectedText,
    );
  },
);

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-07', 'Thu 7 Jan'],
  ['2027-01-10', 'Sun 10 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('formats %s as %s on 9 January 2027', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-09')).toBe(expectedText);
});
