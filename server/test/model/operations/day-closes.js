import { addMilliseconds } from '@dawnstall/domain/dates';
import { expect } from 'vitest';
import { createDayClose, getExpectedCents } from '../../support/day-closes.js';
import { createFinanceEntry } from '../../support/finance.js';
import { listAllItems } from '../../support/requests.js';
import {
  centsArbitrary,
  indexArbitrary,
  positiveCentsArbitrary,
  selectItem,
} from '../arbitraries.js';

export const operations = {
  closeDay: {
    parameters: { countedCents: centsArbitrary },
    async run(model, { countedCents }) {
      const [cashAccount] = model.accounts;
      const expectedCents = cashAccount.balanceCents;
      const { occurredAt } = await createDayClose(model.business, {
        countedCents,
        expectedCents,
      });
      // From here on, cash from before the count moves `lateAccount` instead of the drawer.
      const lateAccount = { balanceCents: 0 };
      for (const posting of model.financeEntries.flatMap(
        entry => entry.postings,
      )) {
        if (posting.account === cashAccount) {
          posting.account = lateAccount;
        }
      }
      cashAccount.balanceCents = countedCents;
      model.dayCloses = [
        { occurredAt, expectedCents, countedCents, lateAccount },
        ...(model.dayCloses ?? []),
      ];
    },
  },

  syncLateExpense: {
    parameters: {
      closeIndex: indexArbitrary,
      amountCents: positiveCentsArbitrary,
    },
    async run(
      { business, dayCloses = [], financeEntries },
      { closeIndex, amountCents },
    ) {
      const dayClose = selectItem(dayCloses, closeIndex);
      if (dayClose) {
        const { id, kind } = await createFinanceEntry(business, {
          amountCents,
          occurredAt: addMilliseconds(dayClose.occurredAt, -1),
        });
        dayClose.lateAccount.balanceCents -= amountCents;
        financeEntries.push({
          id,
          kind,
          postings: [
            { account: dayClose.lateAccount, changeCents: -amountCents },
          ],
        });
      }
    },
  },
};

export async function assertMatchesModel({
  business,
  accounts: [cashAccount],
  dayCloses = [],
}) {
  expect(await getExpectedCents(business)).toBe(cashAccount.balanceCents);
  expect(await listAllItems(business, '/day-closes')).toMatchObject(
    dayCloses.map(({ expectedCents, countedCents, lateAccount }) => ({
      expectedCents,
      countedCents,
      differenceCents: countedCents - expectedCents - lateAccount.balanceCents,
    })),
  );
}
