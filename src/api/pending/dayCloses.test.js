import { applyQueueToDayClose, applyQueueToPreview } from './dayCloses';

const TODAY = '2027-01-09';
const DAY_CLOSE = {
  businessDate: TODAY,
  accountId: 'drawer',
  expectedCents: 20000,
  countedCents: 14000,
  lateCents: 0,
  lateEntryCount: 0,
  previousCountedAt: '2027-01-08T00:00:00.000Z',
  occurredAt: '2027-01-09T00:00:00.000Z',
};
const PREVIEW = {
  businessDate: TODAY,
  accountId: 'drawer',
  expectedCents: 14000,
  cashFlows: { difference: -6000 },
  lastClose: DAY_CLOSE,
};

function buildQueuedExpense(occurredAt) {
  return {
    id: 'expense',
    type: 'financeEntry',
    body: { kind: 'expense', amountCents: 6000, date: TODAY, occurredAt },
  };
}

test('takes an expense queued after the last count from the expected cash', () => {
  const items = [buildQueuedExpense('2027-01-09T01:00:00.000Z')];

  expect(applyQueueToPreview(PREVIEW, items, TODAY)).toMatchObject({
    expectedCents: 8000,
    syncedCents: 14000,
    cashFlows: { expense: -6000 },
    pendingCount: 1,
  });
});

test('sets an expense queued before the last count against its difference', () => {
  const items = [buildQueuedExpense('2027-01-08T23:00:00.000Z')];

  expect(applyQueueToPreview(PREVIEW, items, TODAY)).toMatchObject({
    expectedCents: 14000,
    lastClose: { differenceCents: 0, lateEntryCount: 1 },
  });
});

test('leaves an expense queued before the previous count to that close', () => {
  const items = [buildQueuedExpense('2027-01-07T23:00:00.000Z')];

  expect(applyQueueToDayClose(DAY_CLOSE, items).differenceCents).toBe(-6000);
});

test('keeps the expected cash when a queued expense is backdated to a closed date', () => {
  const item = {
    ...buildQueuedExpense('2027-01-10T01:00:00.000Z'),
    businessDate: '2027-01-10',
  };

  expect(applyQueueToPreview(PREVIEW, [item], '2027-01-10').expectedCents).toBe(
    14000,
  );
});

test('drops the movements of a preview that was stored on an earlier date', () => {
  expect(applyQueueToPreview(PREVIEW, [], '2027-01-10').cashFlows).toEqual({});
});
