import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import {
  createFinanceEntry,
  getToday,
  listAccounts,
  postTransfer,
  voidFinanceEntry,
} from '../../support/finance.js';
import { readSuccessBody } from '../../support/requests.js';
import {
  indexArbitrary,
  methodArbitrary,
  positiveCentsArbitrary,
  selectItem,
} from '../arbitraries.js';
import { postToMethodAccount } from '../business-model.js';

export const operations = {
  recordEntry: {
    weight: 2,
    parameters: {
      kind: fc.constantFrom('income', 'expense'),
      amountCents: positiveCentsArbitrary,
      method: methodArbitrary,
    },
    async run(model, { kind, amountCents, method }) {
      const { id } = await createFinanceEntry(model.business, {
        kind,
        amountCents,
        method,
      });
      const changeCents = kind === 'income' ? amountCents : -amountCents;
      const account = postToMethodAccount(model, method, changeCents);
      model.financeEntries.push({
        id,
        kind,
        postings: [{ account, changeCents }],
      });
    },
  },

  transferMoney: {
    weight: 2,
    parameters: {
      isFromCash: fc.boolean(),
      amountCents: positiveCentsArbitrary,
    },
    async run(model, { isFromCash, amountCents }) {
      const [cashAccount, bankAccount] = model.accounts;
      const [fromAccount, toAccount] = isFromCash
        ? [cashAccount, bankAccount]
        : [bankAccount, cashAccount];
      const response = await postTransfer(model.business, {
        fromAccount,
        toAccount,
        amountCents,
      });
      if (isFromCash && amountCents > cashAccount.balanceCents) {
        expect(response.status).toBe(409);
        return;
      }
      const { id } = await readSuccessBody(response);
      const postings = [
        { account: fromAccount, changeCents: -amountCents },
        { account: toAccount, changeCents: amountCents },
      ];
      for (const { account, changeCents } of postings) {
        account.balanceCents += changeCents;
      }
      model.financeEntries.push({ id, kind: 'transfer', postings });
    },
  },

  /** May select a voided entry, which changes nothing. */
  voidEntry: {
    parameters: { entryIndex: indexArbitrary },
    async run(model, { entryIndex }) {
      const entry = selectItem(model.financeEntries, entryIndex);
      if (entry) {
        await readSuccessBody(voidFinanceEntry(model.business, entry));
        for (const { account, changeCents } of entry.postings.splice(0)) {
          account.balanceCents -= changeCents;
        }
      }
    },
  },
};

export async function assertMatchesModel({
  business,
  accounts,
  financeEntries,
}) {
  expect(await listAccounts(business)).toMatchObject(accounts);

  const today = getToday(business);
  const { items } = await readSuccessBody(
    business.get(`/ledger/totals?startDate=${today}&endDate=${today}`),
  );
  for (const kind of ['income', 'expense']) {
    const hasKind = record => record.kind === kind;
    const postings = financeEntries
      .filter(hasKind)
      .flatMap(entry => entry.postings);
    expect(
      sumBy(items.filter(hasKind), item => item.totalCents),
      kind,
    ).toBe(sumBy(postings, posting => Math.abs(posting.changeCents)));
  }
}
