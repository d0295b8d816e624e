import { calculateOrderTotals } from '@dawnstall/domain/orders';
import { createReceipt } from '@dawnstall/domain/receipt';
import { renderReceipt } from '@dawnstall/domain/receipt-html';
import { RECEIPT_LABELS } from '@dawnstall/domain/receipt-labels';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import chineseNumerals from 'nzh/cn';
import { expect, test } from 'vitest';

const DEPOSIT = {
  id: 'deposit',
  crateTypeName: 'Plastic crate',
  count: 5,
  unitPriceCents: 2000,
};
const LINE = {
  id: 'line',
  productName: 'Tomato',
  origin: 'Shouguang',
  qty: '1',
  unit: 'kg',
  unitPriceCents: 200,
};

function buildReceipt({
  lines = [{}],
  deposits,
  business,
  customer,
  isPublic,
  ...order
} = {}) {
  return createReceipt(
    {
      language: 'en',
      customer,
      isPublic,
      business: {
        name: 'Test stall',
        market: 'East Market',
        utcOffsetMinutes: 480,
        ...business,
      },
      order: {
        id: '00000000-0000-4000-8000-000001020304',
        direction: 'sale',
        counterparty: { name: 'Golden Wok' },
        occurredAt: '2027-01-08T20:00:00.000Z',
        paidCents: 0,
        payments: [],
        ...calculateOrderTotals({
          lines: lines.map(line => ({ ...LINE, ...line })),
          deposits,
        }),
        ...order,
      },
    },
    {
      formatCapitals: chineseNumerals.toMoney,
      parsePhone: parsePhoneNumberFromString,
    },
  );
}

test.each([
  ['16.9', 'jin', ['8.45 kg', '16.9 jin'], ['¥4.70/kg', '¥2.35/jin']],
  ['1250.500', 'kg', ['1,250.5 kg', '2,501 jin'], ['¥2.35/kg']],
  ['3.000', 'box', ['3 boxes'], ['¥2.35/box']],
])('prints %s %s as %j', (qty, unit, quantities, unitPrices) => {
  const { lines } = buildReceipt({
    lines: [{ qty, unit, unitPriceCents: 235 }],
  });

  expect(lines).toMatchObject([{ quantities, unitPrices }]);
});

test('totals the rounded lines', () => {
  expect(
    buildReceipt({
      lines: Array(3).fill({ qty: '0.335', unitPriceCents: 100 }),
    }).total,
  ).toBe('¥1.02');
});

test.each([
  [0, '零元整'],
  [105, '壹元零伍分'],
  [1000, '壹拾元整'],
  [10050, '壹佰元伍角整'],
  [10010000, '壹拾万零壹佰元整'],
  [9999999999, '玖仟玖佰玖拾玖万玖仟玖佰玖拾玖元玖角玖分'],
])('writes %i cents in capitals as %s', (unitPriceCents, expected) => {
  expect(buildReceipt({ lines: [{ unitPriceCents }] }).totalInCapitals).toBe(
    expected,
  );
});

test('lists what is paid and due, without a reversed payment', () => {
  const { paymentRows } = buildReceipt({
    paidCents: 50,
    payments: [
      { method: 'cash', allocatedCents: 50 },
      { method: 'bank', allocatedCents: 0 },
    ],
  });

  expect(paymentRows).toEqual([
    { label: 'Paid · Cash', value: '¥0.50' },
    { label: 'Due', value: '¥1.50' },
  ]);
});

test('names the counterparty of a purchase as the seller', () => {
  expect(buildReceipt({ direction: 'purchase' }).orderRows[0]).toEqual({
    label: 'Seller',
    value: 'Golden Wok',
  });
});

test('escapes every stored text', () => {
  const text = '"><script>';
  const receipt = buildReceipt({
    business: { name: text, market: text, stallNumber: text, address: text },
    counterparty: { name: text },
    lines: [{ productName: text, origin: text }],
    number: text,
    hash: text,
  });

  const { markup } = renderReceipt(receipt, { earlierHashes: [text] });

  expect(markup).not.toContain('<script');
  expect(markup).toContain('&#34;&#62;&#60;script&#62;');
});

test('has the same labels in both languages', () => {
  expect(Object.keys(RECEIPT_LABELS['zh-CN'])).toEqual(
    Object.keys(RECEIPT_LABELS.en),
  );
});

test('shows the packages, weighings and tare of a weighed line', () => {
  const { lines } = buildReceipt({
    lines: [
      {
        qty: '251.5',
        unit: 'jin',
        packageCount: 5,
        grossWeights: ['160.000', '106.500'],
        tare: '3.000',
      },
    ],
  });

  expect(lines[0].details).toEqual([
    { label: 'Packages', value: '5' },
    { label: 'Weighed', value: '160 + 106.5' },
    { label: 'Gross', value: '266.5 jin' },
    { label: 'Tare', value: '5 × 3 = 15 jin' },
    { label: 'Origin', value: 'Shouguang' },
  ]);
});

test('omits a single weighing without tare, which equals the quantity', () => {
  const { lines } = buildReceipt({
    lines: [{ grossWeights: ['1.000'], tare: '0.000' }],
  });

  expect(lines[0].details).toEqual([{ label: 'Origin', value: 'Shouguang' }]);
});

test('lists a crate deposit after the subtotal', () => {
  expect(buildReceipt({ deposits: [DEPOSIT] }).adjustmentRows).toEqual([
    { label: 'Subtotal', value: '¥2.00' },
    {
      label: 'Deposit · Plastic crate',
      note: '5 crates × ¥20.00',
      value: '¥100.00',
    },
  ]);
});

test('lists each credit and the total after them', () => {
  const lines = [
    { kind: 'return_as_waste', lineId: 'line', qty: '0.500', amountCents: 100 },
    { kind: 'crate_return', lineId: 'deposit', count: 1, amountCents: 2000 },
    { kind: 'waiver', amountCents: 50 },
  ];

  expect(
    buildReceipt({ deposits: [DEPOSIT], creditNotes: [{ lines }] }).creditRows,
  ).toEqual([
    { label: 'Return · Tomato', note: '0.5 kg = 1 jin', value: '-¥1.00' },
    { label: 'Return · Plastic crate', note: '1 crate', value: '-¥20.00' },
    { label: 'Waived', value: '-¥0.50' },
    { label: 'Total after credits', value: '¥80.50' },
  ]);
});

test('omits a waiver from a public receipt', () => {
  const creditNotes = [{ lines: [{ kind: 'waiver', amountCents: 50 }] }];

  expect(buildReceipt({ creditNotes, isPublic: true }).creditRows).toEqual([]);
});

test.each([
  [{ receivableCents: 500 }, [{ label: 'Total owed', value: '¥5.00' }]],
  [{ receivableCents: -500 }, [{ label: 'Prepaid balance', value: '¥5.00' }]],
  [{ receivableCents: 0 }, []],
  [{ receivableCents: 500, isWalkIn: true }, []],
])('gives the customer %j the balance %j', (customer, expectedRows) => {
  expect(buildReceipt({ customer }).balanceRows).toEqual(expectedRows);
});

test('shows the prepayment that a queued sale uses', () => {
  expect(
    buildReceipt({ prepaymentCents: 150, paidCents: 150 }).paymentRows,
  ).toEqual([
    { label: 'Paid · Prepayment', value: '¥1.50' },
    { label: 'Due', value: '¥0.50' },
  ]);
});
