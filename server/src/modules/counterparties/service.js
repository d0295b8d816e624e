import { randomUUID } from 'node:crypto';
import { RuleError } from '@dawnstall/domain/errors';
import { assertCapability } from '../../authorization.js';
import { listChanges } from '../../change-feed/service.js';
import {
  createIdempotently,
  runBusinessTransaction,
} from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import * as queries from './queries.js';

export { insertCounterparties } from './queries.js';

const RESTRICTED_FIELDS = ['archived', 'creditLimitCents', 'paymentTermDays'];

function assertChangesPermitted(context, changes, counterparty = {}) {
  const isRestricted = RESTRICTED_FIELDS.some(
    name => name in changes && changes[name] !== (counterparty[name] ?? null),
  );
  if (isRestricted) {
    assertCapability(context, 'manageRecords');
  }
}

export async function getCounterparty(context, id) {
  return requireRecord(
    await queries.findCounterpartyById(context, id),
    'counterparty',
    id,
  );
}

const COUNTERPARTY_FEED = {
  collection: 'counterparties',
  selectEntryLog: queries.selectEntryLog,
  // A link also ends when the other business closes, which takes no lock on this one.
  readScope: queries.readLinkDigest,
  listRecords: queries.listCounterpartiesByIds,
};

export function listCounterpartyChanges(context, version) {
  return listChanges(context, COUNTERPARTY_FEED, version);
}

export async function listCounterparties(context, query) {
  const rows = await queries.listCounterparties(context, query);
  return createPage(rows, query.limit, counterparty => [
    counterparty.searchKey,
    counterparty.id,
  ]);
}

/** A counterparty deleted since its creation is restored archived, because a queued sale may refer to it. */
async function getOrRestoreCounterparty(transaction, input) {
  if (!(await queries.findCounterpartyById(transaction, input.id))) {
    await queries.insertCounterparty(transaction, { ...input, archived: true });
  }
  return getCounterparty(transaction, input.id);
}

export function createCounterparty(context, input) {
  assertChangesPermitted(context, input);
  return createIdempotently(context, {
    operation: 'createCounterparty',
    content: input,
    async create(transaction) {
      await queries.insertCounterparty(transaction, input);
      return getCounterparty(transaction, input.id);
    },
    load: transaction => getOrRestoreCounterparty(transaction, input),
  });
}

/** The app shows the walk-in counterparty under a translated name. */
export function createWalkInCounterparty(transaction) {
  return queries.insertCounterparty(transaction, {
    id: randomUUID(),
    name: 'Walk-in customer',
    isWalkIn: true,
  });
}

export async function getEditableCounterparty(transaction, id) {
  const counterparty = await getCounterparty(transaction, id);
  if (counterparty.isWalkIn) {
    throw new RuleError(
      'walk_in_fixed',
      `counterparty (${id}) is the built-in walk-in`,
    );
  }
  return counterparty;
}

export function updateCounterparty(context, id, changes) {
  return runBusinessTransaction(context, async transaction => {
    const counterparty = await getEditableCounterparty(transaction, id);
    assertChangesPermitted(transaction, changes, counterparty);
    await queries.updateCounterparty(transaction, {
      ...counterparty,
      ...changes,
    });
    return getCounterparty(transaction, id);
  });
}

/** Deletes the counterparty, or archives it when a record refers to it. */
export function removeCounterparty(context, id) {
  return runBusinessTransaction(context, async transaction => {
    const counterparty = await getEditableCounterparty(transaction, id);
    if (await queries.deleteUnreferencedCounterparty(transaction, id)) {
      return { outcome: 'deleted' };
    }
    await queries.updateCounterparty(transaction, {
      ...counterparty,
      archived: true,
    });
    return { outcome: 'archived' };
  });
}
