import { createSearchIndex, searchIndex } from './useRankedSearch';

const INDEX = createSearchIndex([
  { name: '小西红柿', searchKey: 'xiaoxihongshi xxhs' },
  { name: '大白菜', searchKey: 'dabaicai dbc' },
  { name: '白菜苔', searchKey: 'baicaitai bct' },
  { name: '白菜', searchKey: 'baicai bc' },
  { name: '西红柿', searchKey: 'xihongshi xhs' },
  { name: 'Green beans', searchKey: 'greenbeans gb' },
  { name: 'Garlic', searchKey: 'garlic g' },
  { name: '老周', phone: '+8613900001000' },
  { name: '老李', phone: '+8613900001001' },
]);

test.each([
  ['xhs', ['西红柿', '小西红柿']],
  ["xi'hong shi", ['西红柿', '小西红柿']],
  ['ＢＣ', ['白菜', '白菜苔', '大白菜']],
  ['白菜', ['白菜', '白菜苔', '大白菜']],
  ['g', ['Green beans', 'Garlic', '小西红柿', '西红柿']],
  ['139 0000 1000', ['老周']],
  ['1001', ['老李']],
  ['garlik', ['Garlic']],
])('ranks the matches of %s', (searchText, expectedNames) => {
  expect(searchIndex(INDEX, searchText).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});

test('finds a misspelt name at the end of a long list', () => {
  const names = Array.from({ length: 500 }, (_, index) => `Product ${index}`);
  const index = createSearchIndex([...names, 'Garlic'].map(name => ({ name })));

  expect(searchIndex(index, 'garlik')).toEqual([{ name: 'Garlic' }]);
});
