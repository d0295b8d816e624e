import { createLayout } from './textLayout';

const layout = createLayout(16);

function listTexts(lines) {
  return lines.map(line => line.text);
}

test.each([
  ['Golden Wok Seafood House', ['Golden Wok', 'Seafood House']],
  ['A城东农产品批发市场', ['A城东农产品批发', '市场']],
  ['ABCDEFGHIJKLMNOPQR', ['ABCDEFGHIJKLMNOP', 'QR']],
])('wraps %s by display width', (text, expectedTexts) => {
  expect(listTexts(layout.centerText(text))).toEqual(expectedTexts);
});

test.each([
  ['printer commands', 'Wok\x1bp\x00\x1dV\x7f\x9b', 'WokpV'],
  ['line breaks', 'Wok\r\n\tPaid', 'Wok Paid'],
  ['format characters', 'Wok\u202e\u200b', 'Wok'],
  ['emoji', '陈记 👩🏽‍🌾❤️', '陈记'],
  ['flag emoji', '陈记 🇨🇳', '陈记'],
  ['accents', 'Jalapeño', 'Jalapeno'],
])('removes %s', (_, text, expectedText) => {
  expect(listTexts(layout.centerText(text))).toEqual([expectedText]);
});

test('aligns an amount with a full-width sign to the right edge', () => {
  expect(
    listTexts(layout.justifyRow({ label: '合计', value: '¥1.02' })),
  ).toEqual(['合计      ￥1.02']);
});

test('wraps a long label beside its amount', () => {
  expect(
    listTexts(layout.justifyRow({ label: '普罗旺斯西红柿', value: '¥1.02' })),
  ).toEqual(['普罗旺斯  ￥1.02', '西红柿']);
});

test('keeps the largest amount whole', () => {
  expect(
    listTexts(layout.justifyRow({ label: 'Total', value: '¥99,999,999.99' })),
  ).toEqual(['Total', ' ￥99,999,999.99']);
});
