import { calculateDifferenceCents } from '@dawnstall/domain/day-closes';
import { sumBy } from '@dawnstall/domain/decimal';
import { RuleError } from '@dawnstall/domain/errors';
import { hasCapability } from '@dawnstall/domain/permissions';
import { omit } from 'es-toolkit';
import { createRecordMetadata } from '../../business-time.js';
import { createIdempotently, readSnapshot } from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import { getCurrentDate } from '../businesses/service.js';
import { postAccountEntry } from '../ledger/entries.js';
import * as queries from './queries.js';
import { listCashFlows, listTakings } from './takings-queries.js';

function serializeDayClose(row) {
  return {
    ...omit(row, ['lastEntryId']),
    differenceCents: calculateDifferenceCents(row),
  };
}

function serializeTakingsRow(row) {
  return omit(row, ['afterCountCents']);
}

async function getCashFlows(context, position) {
  const rows = await listCashFlows(context, position);
  return Object.fromEntries(rows.map(row => [row.kind, row.totalCents]));
}

export async function getTakings(context, { date }) {
  const businessDate = date ?? (await getCurrentDate(context));
  const rows = await listTakings(context, { businessDate });
  const canViewFinance = hasCapability(context.permission, 'viewFinance');
  return {
    businessDate,
    items: rows
      .filter(row => canViewFinance || row.member?.userId === context.userId)
      .map(serializeTakingsRow),
  };
}

export async function listDayCloses(context, query) {
  const rows = await queries.listDayCloses(context, query);
  return createPage(rows.map(serializeDayClose), query.limit, dayClose => [
    dayClose.businessDate,
    dayClose.sequenceNumber,
  ]);
}

export function previewDayClose(context) {
  return readSnapshot(context, async snapshot => {
    const [businessDate, drawer, { items }] = await Promise.all([
      getCurrentDate(snapshot),
      queries.getDrawerPosition(snapshot),
      listDayCloses(snapshot, { limit: 1 }),
    ]);
    return {
      businessDate,
      accountId: drawer.accountId,
      expectedCents: drawer.expectedCents,
      cashFlows: await getCashFlows(snapshot, { ...drawer, businessDate }),
      lastClose: items[0],
    };
  });
}

export function getDayClose(context, id) {
  return readSnapshot(context, async snapshot => {
    const row = requireRecord(
      await queries.findDayCloseById(snapshot, id),
      'dayClose',
      id,
    );
    const [cashFlows, takings] = await Promise.all([
      getCashFlows(snapshot, row),
      listTakings(snapshot, {
        businessDate: row.businessDate,
        countedAt: row.occurredAt,
      }),
    ]);
    return {
      ...serializeDayClose(row),
      cashFlows,
      takings: takings.map(serializeTakingsRow),
      takenAfterCountCents: sumBy(takings, item => item.afterCountCents),
    };
  });
}

async function postDayClose(transaction, { expectedCents, ...input }) {
  const drawer = await queries.getDrawerPosition(transaction);
  if (expectedCents !== undefined && expectedCents !== drawer.expectedCents) {
    throw new RuleError(
      'expected_cash_changed',
      `expectedCents (${expectedCents}) differs from balanceCents (${drawer.expectedCents}) of account (${drawer.accountId})`,
      { expectedCents: drawer.expectedCents },
    );
  }
  const dayClose = {
    ...input,
    ...drawer,
    ...createRecordMetadata(transaction),
  };
  await queries.insertDayClose(transaction, dayClose);
  const amountCents = calculateDifferenceCents(dayClose);
  if (amountCents !== 0) {
    postAccountEntry(transaction, {
      ...dayClose,
      kind: 'cash_difference',
      sourceId: dayClose.id,
      amountCents,
    });
  }
  return getDayClose(transaction, dayClose.id);
}

export function createDayClose(context, input) {
  return createIdempotently(context, {
    operation: 'createDayClose',
    // A retry after a lost response may carry the balance that the first attempt left.
    content: omit(input, ['expectedCents']),
    create: transaction => postDayClose(transaction, input),
    load: getDayClose,
  });
}
