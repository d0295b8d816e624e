import { applyQueueToAccounts } from './accounts';
import {
  applyQueueToCategoryTotals,
  applyQueueToLedgerPages,
  applyQueueToStatementPages,
} from './ledger';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const CASH_ACCOUNT = { id: 'drawer', defaultMethod: 'cash', balanceCents: 900 };

function createQueuedExpense(overrides) {
  const body = {
    id: 'queued',
    kind: 'expense',
    category: 'freight',
    amountCents: 50,
    date: '2027-01-09',
    method: 'cash',
    ...overrides,
  };
  return { id: body.id, type: 'financeEntry', body };
}

const STORED_PAGES = [
  {
    items: [
      {
        id: 1,
        sourceId: 'stored',
        businessDate: '2027-01-09',
        amountCents: -100,
        balanceCents: 900,
      },
    ],
    dayTotals: [{ businessDate: '2027-01-09', totalCents: -100 }],
  },
];

test("subtracts a queued expense from its account's balance", () => {
  const accounts = applyQueueToAccounts(
    [CASH_ACCOUNT],
    [createQueuedExpense()],
  );

  expect(accounts).toMatchObject([{ balanceCents: 850 }]);
});

test('adds only the queued expenses of the period to the category totals', () => {
  const totals = applyQueueToCategoryTotals(
    [{ kind: 'expense', category: 'freight', totalCents: 100 }],
    [createQueuedExpense(), createQueuedExpense({ date: '2026-12-31' })],
    JANUARY,
  );

  expect(totals).toEqual([
    { kind: 'expense', category: 'freight', totalCents: 150 },
  ]);
});

test('counts a queued expense once when the server already lists it', () => {
  const items = [
    createQueuedExpense(),
    createQueuedExpense({ id: 'stored', amountCents: 100 }),
  ];

  const { totalCentsByDate } = applyQueueToLedgerPages(
    STORED_PAGES,
    items,
    JANUARY,
  );

  expect(totalCentsByDate).toEqual({ '2027-01-09': -150 });
});

test('lowers the later running balances for a backdated queued expense', () => {
  const items = [createQueuedExpense({ date: '2027-01-02' })];

  const entries = applyQueueToStatementPages(STORED_PAGES, items, CASH_ACCOUNT);

  expect(entries.map(entry => entry.balanceCents)).toEqual([850, 950]);
});

test('leaves a rejected transfer out of the balances', () => {
  const transfer = createQueuedExpense({
    kind: 'transfer',
    fromAccountId: 'drawer',
    toAccountId: 'bank',
  });

  const accounts = applyQueueToAccounts(
    [CASH_ACCOUNT],
    [{ ...transfer, syncStatus: 'rejected' }],
  );

  expect(accounts).toMatchObject([{ balanceCents: 900 }]);
});
