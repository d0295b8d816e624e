import '../../i18n';
import { formatLineCalculation } from './formatLineCalculation';

test.each([
  [{ qty: '10.000', grossWeights: null }, '10 jin × ¥2.35'],
  [{ qty: '100', packageCount: 1 }, '1 crate · 100 jin × ¥2.35'],
  [{ qty: '52.5', grossWeights: ['52.5'] }, '52.5 jin × ¥2.35'],
  [{ qty: '103', grossWeights: ['52.5', '50.5'] }, '(52.5 + 50.5) jin × ¥2.35'],
  [
    { qty: '251.500', packageCount: 5, grossWeights: ['266.500'], tare: '3' },
    '5 crates · (266.5 − 15) jin × ¥2.35',
  ],
])('formats %j as %s', (line, expectedText) => {
  expect(
    formatLineCalculation({ unit: 'jin', unitPriceCents: 235, ...line }),
  ).toBe(expectedText);
});
