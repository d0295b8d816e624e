import { createStockLines, matchCargoProducts } from './cargoLines';

const TOMATO = { id: 'tomato', name: 'Tomato', unit: 'jin' };
const CUCUMBER = { id: 'cucumber', name: 'Cucumber', unit: 'kg' };
const ORANGE = { id: 'orange', name: 'Orange', unit: 'box' };

test.each([
  ['cucumber and TOMATO', [CUCUMBER, TOMATO]],
  ['寿光西红柿、黄瓜', [TOMATO, CUCUMBER]],
  ['Mixed vegetables', []],
])('matches the products of %s', (produce, expectedProducts) => {
  expect(matchCargoProducts(produce, [TOMATO, CUCUMBER])).toEqual(
    expectedProducts,
  );
});

test("divides the weight in each product's unit", () => {
  expect(
    createStockLines({ weightKg: '3000.000' }, [TOMATO, CUCUMBER]),
  ).toMatchObject([
    { qty: '3000.000', unit: 'jin' },
    { qty: '1500.000', unit: 'kg' },
  ]);
});

test('gives no weight to a product that is sold by the box', () => {
  expect(createStockLines({ weightKg: '3000.000' }, [ORANGE])).toEqual([]);
});
