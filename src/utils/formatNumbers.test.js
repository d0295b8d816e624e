import { applyLanguage } from '../i18n';
import {
  formatAmount,
  formatAmountInput,
  formatCompactAmount,
  formatQty,
  formatUnitPrice,
  trimDecimal,
} from './formatNumbers';

beforeEach(() => applyLanguage('en'));

test.each([
  [0, '¥0.00'],
  [5, '¥0.05'],
  [123450, '¥1,234.50'],
  [-123450, '−¥1,234.50'],
  [9999999999, '¥99,999,999.99'],
])('formats %i cents as %s', (amountCents, expectedText) => {
  expect(formatAmount(amountCents)).toBe(expectedText);
});

test.each([
  [0, ''],
  [123450, '1234.50'],
])('formats %i cents as the input text "%s"', (amountCents, expectedText) => {
  expect(formatAmountInput(amountCents)).toBe(expectedText);
});

test.each([
  ['12.500', '12.5'],
  ['100.000', '100'],
  ['0.000', '0'],
  ['100', '100'],
])('trims %s to %s', (decimalText, expectedText) => {
  expect(trimDecimal(decimalText)).toBe(expectedText);
});

test.each([
  [50000, 'en', '500'],
  [1500000, 'en', '15k'],
  [500000, 'zh-CN', '5000'],
  [1500000, 'zh-CN', '1.5万'],
  [9999999999, 'zh-CN', '1亿'],
])(
  'abbreviates %i cents in %s as %s',
  (amountCents, language, expectedText) => {
    applyLanguage(language);

    expect(formatCompactAmount(amountCents)).toBe(expectedText);
  },
);

test.each([
  ['9748.500', 'jin', '9,748.5 jin'],
  ['1.000', 'box', '1 box'],
  ['12.000', 'box', '12 boxes'],
  ['-1234.567', 'kg', '−1,234.567 kg'],
])('formats %s %s as %s', (qty, unit, expectedText) => {
  expect(formatQty(qty, unit)).toBe(expectedText);
});

test('translates the unit of a unit price', () => {
  applyLanguage('zh-CN');

  expect(formatUnitPrice(235, 'jin')).toBe('¥2.35/斤');
});
