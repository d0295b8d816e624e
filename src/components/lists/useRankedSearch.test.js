import { createSearchIndex, searchIndex } from './useRankedSearch';

const INDEX = createSearchIndex([
  { name: '小西红柿', searchKey: 'xiaoxihongshi xxhs' },
  { name: '大白菜', searchKey: 'dabaicai dbc' },
  { name: '白菜苔', searchKey: 'baicaitai bct' },
  { name: '白菜', searchKey: 'baicai bc' },
  { name: '西红柿', searchKey: 'xihongshi xhs' },
  { name: 'Green beans', searchKey: 'greenbeans gb' },
  { name: 'Garlic', searchKey: 'garlic g' },
]);

test.each([
  ['xhs', ['西红柿', '小西红柿']],
  ["xi'hong shi", ['西红柿', '小西红柿']],
  ['ＢＣ', ['白菜', '白菜苔', '大白菜']],
  ['白菜', ['白菜', '白菜苔', '大白菜']],
  ['g', ['Green beans', 'Garlic', '小西红柿', '西红柿']],
])('ranks the matches of %s', (searchText, expectedNames) => {
  expect(searchIndex(INDEX, searchText).map(({ name }) => name)).toEqual(
    expectedNames,
  );
});
