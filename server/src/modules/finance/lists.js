import { addDays } from '@dawnstall/domain/dates';
import { hasCapability } from '@dawnstall/domain/permissions';
import { keyBy, uniq } from 'es-toolkit';
import { getBusinessDate } from '../../business-time.js';
import { readSnapshot } from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import { getCurrentBusiness } from '../businesses/service.js';
import * as queries from './queries.js';

// More than a year, so that the category of a yearly bill is still offered.
const CATEGORY_RETENTION_DAYS = 400;

/** Adds to each account entry the `financeEntry`, `payment` or `consignmentCharge` that posted it. */
async function attachSources(context, entries) {
  const sourceIds = entries.map(entry => entry.sourceId);
  const [financeEntries, payments, charges] = await Promise.all([
    queries.listFinanceEntriesById(context, sourceIds),
    queries.listPaymentSources(context, sourceIds),
    queries.listConsignmentSources(
      context,
      entries
        .filter(({ kind }) => kind.startsWith('consignment_'))
        .map(entry => entry.sourceId),
    ),
  ]);
  const financeEntriesById = keyBy(financeEntries, ({ id }) => id);
  const paymentsById = Object.fromEntries(
    payments.map(({ id, ...payment }) => [id, payment]),
  );
  const chargesById = Object.fromEntries(
    charges.map(({ sourceId, ...charge }) => [sourceId, charge]),
  );
  return entries.map(entry => ({
    ...entry,
    financeEntry: financeEntriesById[entry.sourceId],
    payment: paymentsById[entry.sourceId],
    consignmentCharge: chargesById[entry.sourceId],
  }));
}

export function listLedger(context, query) {
  return readSnapshot(context, async snapshot => {
    const rows = await queries.listLedgerEntries(snapshot, query);
    const page = createPage(rows, query.limit, entry => [
      entry.businessDate,
      entry.id,
    ]);
    const businessDates = uniq(page.items.map(entry => entry.businessDate));
    const [items, dayTotals] = await Promise.all([
      attachSources(snapshot, page.items),
      queries.listLedgerDayTotals(snapshot, query, businessDates),
    ]);
    return { ...page, items, dayTotals };
  });
}

/**
 * Lists an account's entries, newest first, subtracting each from the balance to get the one before.
 * The cursor carries that balance, so no page sums the history, and `lastEntryId`, so an entry
 * backdated between two pages cannot shift the second.
 */
export async function listAccountStatement(context, accountId, query) {
  const position = requireRecord(
    await queries.findAccountPosition(context, accountId),
    'account',
    accountId,
  );
  const [lastEntryId, closingBalanceCents] = query.cursor?.slice(2) ?? [
    position.lastEntryId,
    position.balanceCents,
  ];
  const entries = await queries.listStatementEntries(
    context,
    { accountId, lastEntryId },
    query,
  );
  let balanceCents = closingBalanceCents;
  for (const entry of entries) {
    entry.balanceCents = balanceCents;
    balanceCents -= entry.amountCents;
  }
  const page = createPage(entries, query.limit, entry => [
    entry.businessDate,
    entry.id,
    lastEntryId,
    entry.balanceCents - entry.amountCents,
  ]);
  return { ...page, items: await attachSources(context, page.items) };
}

export async function listCategoryTotals(context, period) {
  return { items: await queries.listCategoryTotals(context, period) };
}

/** Lists the recently used categories by name. A clerk gets those of expenses only. */
export async function listRecentCategories(context) {
  const endDate = getBusinessDate(
    await getCurrentBusiness(context),
    context.clock.getInstant(),
  );
  const totals = await queries.listCategoryTotals(context, {
    startDate: addDays(endDate, -CATEGORY_RETENTION_DAYS),
    endDate,
  });
  const canViewFinance = hasCapability(context.permission, 'viewFinance');
  return {
    items: totals
      .filter(({ kind }) => canViewFinance || kind === 'expense')
      .map(({ kind, category }) => ({ kind, category }))
      .sort((left, right) =>
        left.category.localeCompare(right.category, 'zh-CN'),
      ),
  };
}
