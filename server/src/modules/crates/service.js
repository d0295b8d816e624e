import { randomUUID } from 'node:crypto';
import {
  createIdempotently,
  runBusinessTransaction,
} from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import { listCrateBalanceRows } from './deposit-queries.js';
import * as queries from './queries.js';

export async function getCrateType(context, id) {
  const crateType = await queries.findCrateTypeById(context, id);
  return requireRecord(crateType, 'crateType', id);
}

export async function listCrateTypes(context, query) {
  const rows = await queries.listCrateTypes(context, query);
  return createPage(rows, query.limit, row => [row.sequenceNumber]);
}

export function createCrateType(context, input) {
  return createIdempotently(context, {
    operation: 'createCrateType',
    content: input,
    create: transaction => queries.insertCrateType(transaction, input),
    load: getCrateType,
  });
}

export function updateCrateType(context, id, changes) {
  return runBusinessTransaction(context, async transaction =>
    queries.updateCrateType(transaction, {
      ...(await getCrateType(transaction, id)),
      ...changes,
    }),
  );
}

/** Deletes the crate type, or archives it when a record refers to it. */
export function removeCrateType(context, id) {
  return runBusinessTransaction(context, async transaction => {
    await updateCrateType(transaction, id, { archived: true });
    const isDeleted = await queries.deleteUnreferencedCrateType(
      transaction,
      id,
    );
    return { outcome: isDeleted ? 'deleted' : 'archived' };
  });
}

/**
 * Returns another business's `deposits` as inputs with this one's crate types, matched by name. A
 * missing type is created archived, because an active one would make this business lend crates.
 */
export async function mapDeposits(transaction, deposits) {
  const depositInputs = [];
  for (const { crateTypeName: name, count, unitPriceCents } of deposits) {
    const crateType =
      (await queries.findCrateTypeByName(transaction, name)) ??
      (await queries.insertCrateType(transaction, {
        id: randomUUID(),
        name,
        depositCents: unitPriceCents,
        archived: true,
      }));
    depositInputs.push({ crateTypeId: crateType.id, count, unitPriceCents });
  }
  return depositInputs;
}

export async function listCrateBalances(context, query) {
  const rows = await listCrateBalanceRows(context, query);
  return createPage(rows, query.limit, row => [
    row.counterpartyId,
    row.crateTypeId,
  ]);
}
