import { applyQueueToSummary } from './summary';

const TODAY = '2027-01-09';
const SUMMARY = {
  businessDate: TODAY,
  hasOrders: false,
  receivableCents: 1000,
  days: [
    {
      businessDate: '2027-01-08',
      saleCents: 0,
      expenseCents: 50,
      lossCents: 0,
    },
    { businessDate: TODAY, saleCents: 700, expenseCents: 0, lossCents: 20 },
  ],
};
const QUEUED_SALE = {
  type: 'sale',
  businessDate: TODAY,
  body: {
    id: '3f2b8c1e-5d4a-4b6f-9a7c-0e1d2c3b4a59',
    lines: [{ qty: '2', unitPriceCents: 200 }],
    payments: [{ amountCents: 100 }],
  },
  labels: { lines: [] },
};

function buildQueuedEntry(kind) {
  return {
    type: 'financeEntry',
    body: { kind, date: '2027-01-08', amountCents: 1200 },
  };
}

function buildQueuedLoss(syncStatus) {
  return {
    type: 'loss',
    syncStatus,
    businessDate: TODAY,
    labels: { valueCents: 300 },
  };
}

test("adds a queued sale to today's sales and its unpaid part to the receivable", () => {
  expect(applyQueueToSummary(SUMMARY, [QUEUED_SALE], TODAY)).toMatchObject({
    hasOrders: true,
    receivableCents: 1300,
    days: [{ saleCents: 0 }, { saleCents: 1100 }],
  });
});

test('adds a queued expense, but no income, to its own date', () => {
  const items = ['expense', 'income'].map(buildQueuedEntry);

  const { days } = applyQueueToSummary(SUMMARY, items, TODAY);

  expect(days.map(day => day.expenseCents)).toEqual([1250, 0]);
});

test('adds a queued loss unless it was rejected', () => {
  const items = ['pending', 'rejected'].map(buildQueuedLoss);

  expect(applyQueueToSummary(SUMMARY, items, TODAY).days[1].lossCents).toBe(
    320,
  );
});

test('moves a summary cached yesterday forward to today', () => {
  expect(applyQueueToSummary(SUMMARY, [], '2027-01-10').days).toMatchObject([
    { businessDate: TODAY, saleCents: 700 },
    { businessDate: '2027-01-10', saleCents: 0 },
  ]);
});

test('adds no field that the server omitted', () => {
  const summary = {
    businessDate: TODAY,
    days: [{ businessDate: TODAY, saleCents: 0 }],
  };

  expect(
    applyQueueToSummary(
      summary,
      [QUEUED_SALE, buildQueuedLoss('pending')],
      TODAY,
    ),
  ).toEqual({
    businessDate: TODAY,
    hasOrders: true,
    days: [{ businessDate: TODAY, saleCents: 400 }],
  });
});
