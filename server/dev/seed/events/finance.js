import { randomUUID } from 'node:crypto';
import { getBusinessDate } from '../../../src/business-time.js';
import { getCurrentBusiness } from '../../../src/modules/businesses/service.js';
import { createFinanceEntry } from '../../../src/modules/finance/entries.js';
import { financeEntryInputSchema } from '../../../src/modules/finance/schemas.js';
import {
  createAccount,
  listAccounts,
  updateAccount,
} from '../../../src/modules/ledger/accounts.js';

const CASH_FLOAT_CENTS = 200_000;
const BANK_NAME = 'Rural Commercial Bank';

const RECURRING_ENTRIES = [
  {
    intervalDays: 1,
    yuan: 60,
    category: 'labour',
    stage: 'receiving',
    note: 'Unloading',
  },
  { intervalDays: 3, yuan: 320, category: 'freight', stage: 'transport' },
  { intervalDays: 4, yuan: 50, category: 'marketFees', method: 'wechat' },
  {
    intervalDays: 6,
    yuan: 110,
    category: 'packaging',
    stage: 'sorting',
    method: 'wechat',
  },
  { intervalDays: 15, yuan: 900, category: 'rent', method: 'wechat' },
  { intervalDays: 13, yuan: 80, category: 'Tricycle repair' },
  {
    intervalDays: 7,
    yuan: 140,
    kind: 'income',
    category: 'scrap',
    note: 'Used cartons',
  },
];

async function recordEntry(context, fields) {
  const date = getBusinessDate(
    await getCurrentBusiness(context),
    context.clock.getInstant(),
  );
  await createFinanceEntry(
    context,
    financeEntryInputSchema.parse({
      id: randomUUID(),
      kind: 'expense',
      date,
      ...fields,
    }),
  );
}

async function findAccounts(context) {
  const { items } = await listAccounts(context, { limit: 50 });
  return {
    cashAccount: items.find(account => account.defaultMethod === 'cash'),
    bankAccount: items.find(account => account.name === BANK_NAME),
  };
}

async function openAccounts(context) {
  const { cashAccount } = await findAccounts(context);
  await updateAccount(context, cashAccount.id, {
    openingBalanceCents: CASH_FLOAT_CENTS,
  });
  await createAccount(context, {
    id: randomUUID(),
    name: BANK_NAME,
    kind: 'bank',
    openingBalanceCents: 5_000_000,
  });
}

async function depositSurplusCash(context) {
  const { cashAccount, bankAccount } = await findAccounts(context);
  const surplusCents = cashAccount.balanceCents - CASH_FLOAT_CENTS;
  const amountCents = surplusCents - (surplusCents % 10_000);
  if (amountCents > 0) {
    await recordEntry(context, {
      kind: 'transfer',
      amountCents,
      fromAccountId: cashAccount.id,
      toAccountId: bankAccount.id,
      note: 'Weekly deposit',
    });
  }
}

export function listEvents({ random, businesses, ageDays, dayIndex }) {
  return [businesses.distributor, businesses.supplier].flatMap(({ context }) =>
    [
      dayIndex === 0 && { hour: 0.5, run: () => openAccounts(context) },
      ...RECURRING_ENTRIES.map(
        ({ intervalDays, yuan, ...fields }, index) =>
          ageDays % intervalDays === index % intervalDays && {
            hour: 2 + random.getFraction() * 6,
            run: () =>
              recordEntry(context, {
                ...fields,
                amountCents: yuan * random.pickInteger(8, 12) * 10,
              }),
          },
      ),
      ageDays % 7 === 1 && { hour: 10, run: () => depositSurplusCash(context) },
    ].filter(Boolean),
  );
}
