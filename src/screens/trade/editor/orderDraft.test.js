import { createDraftFromQueueItem } from '../sale/saleRequest';
import { adjustDeposits } from './draftDeposits';
import { createRepeatDraft, createReplacementDraft } from './draftSources';
import { parseLine } from './lineInput';
import {
  buildOrderInput,
  calculateDraftFigures,
  createEmptyDraft,
} from './orderDraft';

const LINE = {
  productId: 'tomato',
  qty: '3480.000',
  unit: 'jin',
  unitPriceCents: 210,
};
const CRATE_TYPE = { id: 'plastic', name: 'Plastic crate', depositCents: 2000 };
const ORDER = {
  direction: 'sale',
  counterpartyId: 'customer',
  lines: [LINE],
  discountCents: 800,
  payments: [{ source: 'manual', amountCents: 900000, allocatedCents: 700000 }],
};

/** The undiscounted total is 7,308.00. */
function buildDraft(overrides) {
  return {
    ...createEmptyDraft(),
    counterparty: { id: 'customer' },
    lines: [LINE],
    ...overrides,
  };
}

function parseWeighedLine(qty) {
  return parseLine(
    { count: '5', qty, tare: '3', price: '2.35' },
    { unit: 'jin', isWeighed: true },
  );
}

test('subtracts the tare from the sum of the weighings', () => {
  expect(parseWeighedLine('53.2+52.8+53.6+52.5+54.4+')).toMatchObject({
    qty: '251.500',
    lineCents: 59103,
  });
});

test('refuses a tare that leaves no net weight', () => {
  expect(() => parseWeighedLine('15')).toThrow(
    'net qty (0.000) is not positive',
  );
});

test.each([
  [100, 63700],
  [500, 63500],
  [1000, 63000],
])(
  'rounds 637.03 down to a multiple of %i cents',
  (roundingStepCents, expectedCents) => {
    const lines = [{ ...LINE, qty: '1', unitPriceCents: 63703 }];

    expect(
      calculateDraftFigures(buildDraft({ lines, roundingStepCents }))
        .totalCents,
    ).toBe(expectedCents);
  },
);

test('gives change from the cash of a split payment', () => {
  const tenders = [
    { method: 'cash', amountCents: 40000 },
    { method: 'wechat', amountCents: 700000 },
  ];

  expect(
    calculateDraftFigures(buildDraft({ paymentMode: 'part', tenders })),
  ).toMatchObject({
    payments: [{ method: 'cash', amountCents: 30800 }, tenders[1]],
    changeCents: 9200,
  });
});

test('pays what the prepayment leaves', () => {
  expect(
    buildOrderInput(
      buildDraft({ paymentMode: 'cash', prepaymentBalanceCents: 700000 }),
    ),
  ).toMatchObject({
    prepaymentCents: 700000,
    payments: [{ amountCents: 30800 }],
  });
});

test('does not restore a removed deposit when its line changes', () => {
  const change = {
    previousLine: { packageCount: 3 },
    line: { packageCount: 4 },
  };

  expect(adjustDeposits({ deposits: [] }, CRATE_TYPE, change)).toEqual([]);
});

test("collects only what a replaced order's payments leave", () => {
  const draft = { ...createReplacementDraft(ORDER), paymentMode: 'cash' };

  expect(buildOrderInput(draft).payments).toEqual([
    { method: 'cash', amountCents: 30000 },
  ]);
});

test('carries no lump payment over to another customer', () => {
  const draft = {
    ...createReplacementDraft(ORDER),
    counterparty: { id: 'other' },
  };

  expect(calculateDraftFigures(draft).carriedCents).toBe(0);
});

test('repeats a sale at the current price, without its discount', () => {
  const draft = createRepeatDraft(ORDER, [
    { id: 'tomato', unit: 'kg', defaultPriceCents: 200 },
  ]);

  expect(calculateDraftFigures(draft).totalCents).toBe(348000);
});

test('reads the partTender of an older stored draft', () => {
  const partTender = { method: 'alipay', amountCents: 500000 };

  expect(
    buildOrderInput(buildDraft({ paymentMode: 'part', partTender })).payments,
  ).toEqual([partTender]);
});

test('rebuilds the same body from a queue item without the optional fields', () => {
  const body = {
    id: createEmptyDraft().id,
    counterpartyId: 'customer',
    lines: [LINE],
    discountCents: 800,
    payments: [{ method: 'alipay', amountCents: 500000 }],
    occurredAt: '2027-01-08T20:00:00.000Z',
  };
  const labels = {
    counterparty: { name: 'Golden Wok' },
    lines: [{ productName: 'Tomato' }],
  };

  expect(buildOrderInput(createDraftFromQueueItem({ body, labels }))).toEqual(
    body,
  );
});
