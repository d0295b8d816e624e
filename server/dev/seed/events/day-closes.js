import { randomUUID } from 'node:crypto';
import { addMilliseconds } from '@dawnstall/domain/dates';
import {
  createDayClose,
  previewDayClose,
} from '../../../src/modules/day-closes/service.js';
import { createFinanceEntry } from '../../../src/modules/finance/entries.js';

/** Every other count is exact. `lateExpense` syncs after the count and explains its shortage. */
const DIFFERENCES_BY_AGE_DAYS = {
  2: {
    differenceCents: -4500,
    lateExpense: { category: 'meals', note: 'Breakfast' },
  },
  5: { differenceCents: -1000, note: 'Wrong change during the rush' },
  9: { differenceCents: 200 },
  16: { differenceCents: -50 },
  23: { differenceCents: -10_000, note: 'Counterfeit note' },
};

async function closeDay(
  context,
  { differenceCents = 0, note, lateExpense } = {},
) {
  const { expectedCents } = await previewDayClose(context);
  const { businessDate, occurredAt } = await createDayClose(context, {
    id: randomUUID(),
    countedCents: Math.max(0, expectedCents + differenceCents),
    note,
  });
  if (lateExpense) {
    await createFinanceEntry(context, {
      ...lateExpense,
      id: randomUUID(),
      kind: 'expense',
      amountCents: -differenceCents,
      date: businessDate,
      imageUrls: [],
      occurredAt: addMilliseconds(occurredAt, -60_000),
    });
  }
}

/** Today stays open, to be closed in the app. */
export function listEvents({ businesses: { distributor }, ageDays }) {
  const context =
    ageDays % 4 === 0 ? distributor.staffContexts.manager : distributor.context;
  return ageDays === 0
    ? []
    : [
        {
          hour: 11.5,
          run: () => closeDay(context, DIFFERENCES_BY_AGE_DAYS[ageDays]),
        },
      ];
}
