import { applyLanguage } from '../i18n';
import {
  formatAccountName,
  formatCounterpartyName,
  formatInitials,
  formatPhone,
  formatPhoneInput,
  joinCaption,
} from './formatNames';

beforeEach(() => applyLanguage('zh-CN'));

test.each([
  [true, '散客'],
  [false, 'Walk-in'],
])(
  'translates a counterparty name only when isWalkIn (%s)',
  (isWalkIn, expectedName) => {
    expect(formatCounterpartyName({ name: 'Walk-in', isWalkIn })).toBe(
      expectedName,
    );
  },
);

test('translates the name of a default account', () => {
  expect(formatAccountName('Cash drawer')).toBe('钱箱');
});

test('keeps the name of a renamed account', () => {
  expect(formatAccountName('Front till')).toBe('Front till');
});

test.each([
  ['+8613800138000', '138 0013 8000'],
  ['+85291234567', '+852 9123 4567'],
])('formats the phone number %s as %s', (phone, expectedText) => {
  expect(formatPhone(phone)).toBe(expectedText);
});

test.each([
  ['1380', '138 0'],
  ['138 ', '138'],
  ['＋８６13800000001', '+86 138 0000 0001'],
])('formats the typed phone number "%s" as "%s"', (text, expectedText) => {
  expect(formatPhoneInput(text)).toBe(expectedText);
});

test.each([
  ['chen fresh produce', 'CF'],
  ['李记饺子馆', '李'],
  ['小周', '周'],
  ['𠮷野家', '𠮷'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(formatInitials(name)).toBe(expectedInitials);
});

test('omits the empty parts of a caption', () => {
  expect(joinCaption('04:12', null, '', false, 'Cash')).toBe('04:12 · Cash');
});
