import { calculateDifferenceCents } from '@dawnstall/domain/day-closes';
import { sumBy } from '@dawnstall/domain/decimal';
import { isPostedToAccount, listPendingBalanceEntries } from './ledger';

const getAmountCents = entry => entry.amountCents;

function listPendingCashEntries(items, accountId) {
  return listPendingBalanceEntries(items).filter(entry =>
    isPostedToAccount(entry, { id: accountId, defaultMethod: 'cash' }),
  );
}

/** Appends a row for each payment of `member`'s queued sales of `businessDate`. */
export function applyQueueToTakings(rows, items, { businessDate, member }) {
  const pendingRows = listPendingBalanceEntries(items)
    .filter(entry => entry.payment && entry.businessDate === businessDate)
    .map(({ method, amountCents }) => ({
      member,
      method,
      saleCents: amountCents,
      repaidCents: 0,
      prepaidCents: 0,
      refundCents: 0,
    }));
  return [...rows, ...pendingRows];
}

/** Counts the queued cash from between the previous count and this one as late entries. */
export function applyQueueToDayClose(dayClose, items) {
  const pendingEntries = listPendingCashEntries(
    items,
    dayClose.accountId,
  ).filter(
    ({ queueItem: { body } }) =>
      body.occurredAt < dayClose.occurredAt &&
      body.occurredAt >= (dayClose.previousCountedAt ?? ''),
  );
  const lateCents = dayClose.lateCents + sumBy(pendingEntries, getAmountCents);
  return {
    ...dayClose,
    pendingEntries,
    lateCents,
    lateEntryCount: dayClose.lateEntryCount + pendingEntries.length,
    differenceCents: calculateDifferenceCents({ ...dayClose, lateCents }),
  };
}

function isBeforeClose({ businessDate, queueItem }, dayClose) {
  const isBackdated = businessDate < queueItem.businessDate;
  return isBackdated
    ? businessDate <= dayClose.businessDate
    : queueItem.body.occurredAt < dayClose.occurredAt;
}

/** Adds the cash that was queued since the last count. `syncedCents` is the server's balance. */
export function applyQueueToPreview(preview, items, today) {
  const { accountId, expectedCents, lastClose } = preview;
  const entries = listPendingCashEntries(items, accountId).filter(
    entry => !lastClose || !isBeforeClose(entry, lastClose),
  );
  const cashFlows =
    preview.businessDate < today ? {} : { ...preview.cashFlows };
  for (const { payment, financeEntry, businessDate, amountCents } of entries) {
    if (businessDate === today) {
      const kind = payment?.side ?? financeEntry.kind;
      cashFlows[kind] = (cashFlows[kind] ?? 0) + amountCents;
    }
  }
  return {
    cashFlows,
    expectedCents: expectedCents + sumBy(entries, getAmountCents),
    syncedCents: expectedCents,
    pendingCount: entries.length,
    lastClose: lastClose && applyQueueToDayClose(lastClose, items),
  };
}
