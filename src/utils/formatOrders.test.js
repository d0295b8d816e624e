import { applyLanguage } from '../i18n';
import { formatLineSummary, formatOrderNumber } from './formatOrders';

const leadingLines = [
  { productName: 'Tomato', qty: '5.000', unit: 'kg' },
  { productName: 'Carrot', qty: '3.000', unit: 'kg' },
];

beforeEach(() => applyLanguage('en'));

test('identifies a synced order by its number', () => {
  expect(formatOrderNumber({ number: 'S-0012', reference: '7F3A' })).toBe(
    'S-0012',
  );
});

test('identifies an unsynced order by its reference', () => {
  expect(formatOrderNumber({ number: null, reference: '7F3A' })).toBe(
    'Ref 7F3A',
  );
});

test('lists every line of a short order', () => {
  expect(formatLineSummary({ leadingLines, lineCount: 2 })).toBe(
    'Tomato 5 kg, Carrot 3 kg',
  );
});

test('counts the lines after the first in a long order', () => {
  expect(formatLineSummary({ leadingLines, lineCount: 3 })).toBe(
    'Tomato 5 kg and 2 more',
  );
});
