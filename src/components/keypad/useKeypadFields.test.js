import { applyKey } from './useKeypadFields';

test.each([
  ['appends a digit', '12', '3', 2, '123'],
  ['starts a fraction with a zero', '', '.', 2, '0.'],
  ['replaces a leading zero', '0', '5', 2, '5'],
  ['ignores a second leading zero', '0', '0', 2, '0'],
  ['keeps zeros after the decimal point', '0.0', '5', 2, '0.05'],
  ['ignores a second decimal point', '1.5', '.', 2, '1.5'],
  ['accepts the last decimal place', '1.23', '4', 3, '1.234'],
  ['ignores a digit beyond decimalPlaces', '1.23', '4', 2, '1.23'],
  ['ignores the decimal point in an integer', '3', '.', 0, '3'],
  ['ignores a ninth whole digit', '99999999', '9', 2, '99999999'],
  ['accepts a fraction after eight digits', '99999999.', '9', 2, '99999999.9'],
  ['removes the last character', '1.5', 'backspace', 2, '1.'],
  ['ignores backspace on empty text', '', 'backspace', 2, ''],
  ['clears the text', '12.5', 'clear', 2, ''],
])('applyKey %s', (_behaviour, text, key, decimalPlaces, expectedText) => {
  expect(applyKey(text, key, decimalPlaces)).toBe(expectedText);
});
