import { findExactProduceKey, findMentionedProduceKey } from './matchProduce';

test.each([
  ['Tomato', 'tomato'],
  ['番茄', 'tomato'],
  ['马铃薯', 'potato'],
  ['Cherry tomato', 'tomato'],
  ['TOMATOES (grade 1)', 'tomato'],
  ['Strawberries', 'strawberry'],
  ['Red chillies', 'chilli'],
  ['Bok-choy', 'bok_choy'],
  ['山东大葱', 'scallion'],
  ['红富士80#', 'apple'],
])('matches %s to %s', (productName, expectedKey) => {
  expect(findMentionedProduceKey(productName)).toBe(expectedKey);
});

test.each([
  ['Sweet potato', 'sweet_potato'],
  ['Spring onions', 'scallion'],
  ['Pineapple', 'pineapple'],
  ['紫皮洋葱', 'onion'],
  ['水果胡萝卜', 'carrot'],
])('prefers the longest match in %s', (productName, expectedKey) => {
  expect(findMentionedProduceKey(productName)).toBe(expectedKey);
});

test('prefers the last of two matches of equal length', () => {
  expect(findMentionedProduceKey('草莓番茄')).toBe('tomato');
});

test.each([
  'Grapefruit',
  'Peanut',
  'Acorn squash',
  'Custard apple',
  '葡萄柚',
  '蒜苔',
  '',
])('matches nothing in "%s"', productName => {
  expect(findMentionedProduceKey(productName)).toBeUndefined();
});

test('treats a synonym as the same product', () => {
  expect(findExactProduceKey('番茄')).toBe('tomato');
});

test.each(['Cherry tomato', '圣女果'])(
  'treats the variety %s as another product',
  productName => {
    expect(findExactProduceKey(productName)).toBeUndefined();
  },
);
