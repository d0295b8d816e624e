import { sumBy } from '@dawnstall/domain/decimal';
import { listEntryPostings } from '@dawnstall/domain/finance';
import { LEDGER_SIDES } from '@dawnstall/domain/payments';
import { groupBy, orderBy } from 'es-toolkit';
import { listPendingOrders } from './orders';

/** Gives a queued entry the shape of one from the server. Its `labels` hold the account names. */
export function createPendingFinanceEntry(queueItem) {
  const { body, labels, createdAt } = queueItem;
  return { imageUrls: [], ...body, ...labels, createdAt, queueItem };
}

function listFinancePostings(queueItem) {
  const financeEntry = createPendingFinanceEntry(queueItem);
  return listEntryPostings(financeEntry).map(posting => ({
    ...posting,
    method: financeEntry.method ?? 'cash',
    businessDate: financeEntry.date,
    financeEntry,
  }));
}

function listPaymentPostings(order) {
  const { counterpartyId, counterparty, businessDate } = order;
  return order.payments.map(({ accountId, method, amountCents }) => ({
    kind: 'payment',
    accountId,
    method,
    amountCents,
    businessDate,
    payment: { side: LEDGER_SIDES.sale, counterpartyId, counterparty, order },
  }));
}

/** Returns the account entries that `items` will post, newest first. One without `accountId` goes by `method`. */
function listPendingAccountEntries(items) {
  return items
    .flatMap(queueItem => {
      const postings =
        queueItem.type === 'financeEntry'
          ? listFinancePostings(queueItem)
          : listPendingOrders([queueItem]).flatMap(listPaymentPostings);
      return postings.map((posting, index) => ({
        ...posting,
        id: `${queueItem.id}/${index}`,
        queueItem,
      }));
    })
    .reverse();
}

/** A rejected sale or expense was still paid, but a rejected transfer would overdraw its account. */
export function listPendingBalanceEntries(items) {
  return listPendingAccountEntries(
    items.filter(
      item => item.syncStatus !== 'rejected' || item.body.kind !== 'transfer',
    ),
  );
}

export function isPostedToAccount({ accountId, method }, account) {
  return accountId
    ? accountId === account.id
    : method === account.defaultMethod;
}

export function listMatchingPendingEntries(
  items,
  { kind, category, startDate, endDate },
) {
  const kinds = kind
    ? [kind === 'transfer' ? 'transfer_out' : kind]
    : ['expense', 'income', 'payment'];
  return listPendingAccountEntries(items).filter(
    entry =>
      kinds.includes(entry.kind) &&
      (!category || entry.financeEntry?.category === category) &&
      entry.businessDate >= startDate &&
      entry.businessDate <= endDate,
  );
}

/** Returns `entries`, newest first, and `addedEntries`: those of `pendingEntries` that `pages` lack. */
function mergeEntries(pages, pendingEntries) {
  const storedEntries = pages.flatMap(page => page.items);
  const storedRecordIds = new Set(
    storedEntries.map(entry => entry.payment?.order?.id ?? entry.sourceId),
  );
  const addedEntries = pendingEntries.filter(
    entry => !storedRecordIds.has(entry.queueItem.id),
  );
  return {
    addedEntries,
    entries: orderBy(
      [...addedEntries, ...storedEntries],
      ['businessDate'],
      ['desc'],
    ),
  };
}

export function applyQueueToLedgerPages(pages, items, filter) {
  const { entries, addedEntries } = mergeEntries(
    pages,
    listMatchingPendingEntries(items, filter),
  );
  const totalCentsByDate = Object.fromEntries(
    pages
      .flatMap(page => page.dayTotals)
      .map(day => [day.businessDate, day.totalCents]),
  );
  for (const { businessDate, amountCents } of addedEntries) {
    totalCentsByDate[businessDate] =
      (totalCentsByDate[businessDate] ?? 0) + amountCents;
  }
  return { entries, totalCentsByDate };
}

export function applyQueueToStatementPages(pages, items, account) {
  const { entries, addedEntries } = mergeEntries(
    pages,
    listPendingBalanceEntries(items).filter(entry =>
      isPostedToAccount(entry, account),
    ),
  );
  let balanceCents =
    (pages[0].items[0]?.balanceCents ?? 0) +
    sumBy(addedEntries, entry => entry.amountCents);
  return entries.map(entry => {
    const entryWithBalance = { ...entry, balanceCents };
    balanceCents -= entry.amountCents;
    return entryWithBalance;
  });
}

export function applyQueueToCategoryTotals(storedTotals, items, period) {
  const pendingTotals = listMatchingPendingEntries(items, period)
    .filter(entry => entry.financeEntry)
    .map(({ financeEntry: { kind, category, amountCents } }) => ({
      kind,
      category,
      totalCents: amountCents,
    }));
  const groups = groupBy(
    [...storedTotals, ...pendingTotals],
    ({ kind, category }) => `${kind}/${category}`,
  );
  return orderBy(
    Object.values(groups).map(totals => ({
      ...totals[0],
      totalCents: sumBy(totals, total => total.totalCents),
    })),
    ['totalCents'],
    ['desc'],
  );
}
