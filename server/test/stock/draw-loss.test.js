import { range, sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createRandom } from '../../dev/seed/random.js';
import { drawLoss } from '../../src/modules/stock/draw-loss.js';

const sumValueCents = records => sumBy(records, record => record.valueCents);

function drawRandomLoss(seed) {
  const random = createRandom(`loss-${seed}`);
  const lots = range(random.pickInteger(1, 5)).map(index => ({
    id: `lot-${index}`,
    qtyMilli: random.pickInteger(1, random.pickItem([3, 9_999_999_999])),
    valueCents: random.pickInteger(0, random.pickItem([0, 3, 9_999_999_999])),
  }));
  const namedLot = random.pickItem([undefined, random.pickItem(lots)]);
  const maxQtyMilli = sumBy(namedLot ? [namedLot] : lots, lot => lot.qtyMilli);
  const initialCents = sumValueCents(lots);
  const position = { lots, shortages: [], movements: [] };
  const lossCents = drawLoss(
    position,
    {},
    { qtyMilli: random.pickInteger(1, maxQtyMilli), lotId: namedLot?.id },
  );
  return { ...position, seed, initialCents, lossCents };
}

const SEEDS = range(2000);

test('conserves the total value over random lots', () => {
  const violations = SEEDS.map(drawRandomLoss).filter(
    ({ lots, lossCents, initialCents }) =>
      sumValueCents(lots) + lossCents !== initialCents,
  );

  expect(violations).toEqual([]);
});

test('posts movements that sum to the value of the loss', () => {
  const violations = SEEDS.map(drawRandomLoss).filter(
    ({ movements, lossCents }) => sumValueCents(movements) + lossCents !== 0,
  );

  expect(violations).toEqual([]);
});

test('leaves no negative value, and no value in an empty lot', () => {
  const violations = SEEDS.flatMap(seed => drawRandomLoss(seed).lots).filter(
    ({ qtyMilli, valueCents }) =>
      valueCents < 0 || (qtyMilli === 0 && valueCents > 0),
  );

  expect(violations).toEqual([]);
});
