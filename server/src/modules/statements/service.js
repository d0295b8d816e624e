import { RuleError } from '@dawnstall/domain/errors';
import { sumBy } from 'es-toolkit';
import { readSnapshot } from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import { getCounterparty } from '../counterparties/service.js';
import { findLink } from '../links/counterparty-queries.js';
import * as queries from './queries.js';
import {
  calculateCategoryTotals,
  calculateSubtotals,
  sumAmounts,
} from './totals.js';

/** Works back from the current balance, so that it reads no entry from before `startDate`. */
async function readSummary(snapshot, counterparty, filter) {
  const { side, startDate, endDate } = filter;
  const [rows, issuer, crates] = await Promise.all([
    queries.listDailyTotalsSinceStart(snapshot, filter),
    queries.findIssuer(snapshot),
    queries.listClosingCrates(snapshot, filter),
  ]);
  const periodRows = rows.filter(row => row.businessDate <= endDate);
  const broughtForwardCents = counterparty[`${side}Cents`] - sumAmounts(rows);
  return {
    maxEntryId: rows.reduce((maxId, row) => Math.max(maxId, row.maxEntryId), 0),
    summary: {
      side,
      startDate,
      endDate,
      generatedAt: snapshot.clock.getInstant(),
      issuer,
      counterpartyName: counterparty.name,
      broughtForwardCents,
      totals: calculateCategoryTotals(periodRows),
      closingCents: broughtForwardCents + sumAmounts(periodRows),
      entryCount: sumBy(periodRows, row => row.entryCount),
      ...calculateSubtotals(periodRows, broughtForwardCents),
      crates,
    },
  };
}

/** The cursor carries `maxEntryId`, so that later pages omit entries posted after the first. */
async function readEntryPage(
  snapshot,
  filter,
  { maxEntryId, initialCents, sortKey },
) {
  const rows = await queries.listStatementEntries(snapshot, {
    ...filter,
    maxEntryId,
    sortKey,
  });
  let balanceCents = initialCents;
  const entries = rows.map(row => {
    balanceCents += row.amountCents;
    return { ...row, balanceCents };
  });
  return createPage(entries, filter.limit, entry => [
    entry.businessDate,
    entry.id,
    entry.balanceCents,
    maxEntryId,
  ]);
}

async function readStatement(snapshot, counterparty, query) {
  const filter = { ...query, counterpartyId: counterparty.id };
  if (query.cursor) {
    const [businessDate, id, initialCents, maxEntryId] = query.cursor;
    return readEntryPage(snapshot, filter, {
      maxEntryId,
      initialCents,
      sortKey: [businessDate, id],
    });
  }
  const { summary, maxEntryId } = await readSummary(
    snapshot,
    counterparty,
    filter,
  );
  const page = await readEntryPage(snapshot, filter, {
    maxEntryId,
    initialCents: summary.broughtForwardCents,
    sortKey: [query.startDate, 0],
  });
  return { ...page, summary };
}

export function getStatement(context, counterpartyId, query) {
  return readSnapshot(context, async snapshot => {
    const counterparty = await getCounterparty(snapshot, counterpartyId);
    if (counterparty.isWalkIn) {
      throw new RuleError(
        'walk_in_has_no_statement',
        `counterparty (${counterpartyId}) is the built-in walk-in`,
      );
    }
    return readStatement(snapshot, counterparty, query);
  });
}

/** Returns `snapshot` as the business linked to `counterpartyId`, and its record of the caller. */
export async function getSellerLedger(snapshot, counterpartyId) {
  const link = requireRecord(
    await findLink(snapshot, counterpartyId),
    'link',
    counterpartyId,
  );
  const sellerSnapshot = { ...snapshot, businessId: link.linkedBusinessId };
  return {
    sellerSnapshot,
    customer: await getCounterparty(sellerSnapshot, link.linkedCounterpartyId),
  };
}

export function getSellerStatement(context, counterpartyId, query) {
  return readSnapshot(context, async snapshot => {
    const { sellerSnapshot, customer } = await getSellerLedger(
      snapshot,
      counterpartyId,
    );
    // The name under which the seller files its customer is private.
    const { name } = await queries.findIssuer(snapshot);
    return readStatement(
      sellerSnapshot,
      { ...customer, name },
      { ...query, side: 'receivable' },
    );
  });
}
