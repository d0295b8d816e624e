import { InputError } from '@dawnstall/domain/errors';
import {
  assertNoCashOverdraft,
  DEFAULT_CATEGORY,
  isCashOverdraft,
  listEntryPostings,
} from '@dawnstall/domain/finance';
import { assertCapability, redactFinanceFields } from '../../authorization.js';
import { createRecordMetadata, getBusinessDate } from '../../business-time.js';
import {
  createIdempotently,
  runBusinessTransaction,
} from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { resolvePaymentAccount } from '../ledger/accounts.js';
import { findFollowingClose, postAccountEntry } from '../ledger/entries.js';
import { attachUploads } from '../uploads/service.js';
import * as queries from './queries.js';

export async function getFinanceEntry(context, id) {
  const [entry] = await queries.listFinanceEntriesById(context, [id]);
  return redactFinanceFields(
    context,
    requireRecord(entry, 'financeEntry', id),
    ['overdrawsCash'],
  );
}

/** `recordedDate` is the business date of `occurredAt`, so an entry that syncs late is not backdated. */
function assertDateAllowed(transaction, date, recordedDate) {
  const today = getBusinessDate(transaction.business, transaction.now);
  if (date > today) {
    throw new InputError(
      'entry_date_in_future',
      `date (${date}) is after the current business date (${today})`,
    );
  }
  if (date < recordedDate) {
    assertCapability(transaction, 'manageRecords');
  }
}

/** Returns when the entry's money moved. A backdated entry has a date but no time on it. */
function getEntryTiming({ business }, { date, occurredAt }) {
  return date < getBusinessDate(business, occurredAt)
    ? { backdatedTo: date }
    : { occurredAt };
}

/** Returns the entry's account ids and `overdrawsCash`. Only a transfer is refused for an overdraft. */
async function resolveEntryAccounts(transaction, input, timing) {
  const { kind, amountCents, method = 'cash' } = input;
  const resolveAccount = accountId =>
    resolvePaymentAccount(transaction, { accountId, method });
  const fromAccount =
    kind === 'income' ? null : await resolveAccount(input.fromAccountId);
  const toAccount =
    kind === 'expense' ? null : await resolveAccount(input.toAccountId);
  // A transfer from before a count is offset, so it cannot overdraw the counted cash.
  if (
    kind === 'transfer' &&
    !(await findFollowingClose(transaction, fromAccount.id, timing))
  ) {
    assertNoCashOverdraft(fromAccount, amountCents);
  }
  return {
    fromAccountId: fromAccount?.id,
    toAccountId: toAccount?.id,
    overdrawsCash:
      kind === 'expense' && isCashOverdraft(fromAccount, amountCents),
  };
}

async function postFinanceEntry(transaction, input) {
  const metadata = createRecordMetadata(transaction, input.occurredAt);
  assertDateAllowed(transaction, input.date, metadata.businessDate);
  const timing = getEntryTiming(transaction, { ...input, ...metadata });
  const entry = {
    ...input,
    ...metadata,
    ...(await resolveEntryAccounts(transaction, input, timing)),
    businessDate: input.date,
    category:
      input.category ?? (input.kind === 'transfer' ? null : DEFAULT_CATEGORY),
    note: input.note || null,
  };
  await attachUploads(transaction, entry.imageUrls, {
    recordType: 'financeEntry',
    recordId: entry.id,
    capability: 'viewFinance',
  });
  await queries.insertFinanceEntry(transaction, entry);
  for (const posting of listEntryPostings(entry)) {
    await postAccountEntry(
      transaction,
      {
        ...entry,
        ...posting,
        sourceId: entry.id,
      },
      timing,
    );
  }
  return getFinanceEntry(transaction, entry.id);
}

export function createFinanceEntry(context, input) {
  if (input.kind !== 'expense') {
    assertCapability(context, 'viewFinance');
  }
  return createIdempotently(context, {
    operation: 'createFinanceEntry',
    content: input,
    create: transaction => postFinanceEntry(transaction, input),
    load: getFinanceEntry,
  });
}

/** Posts reversing account entries on the current business date. Voiding again changes nothing. */
export function voidFinanceEntry(context, id) {
  return runBusinessTransaction(context, async transaction => {
    const entry = await getFinanceEntry(transaction, id);
    if (entry.voidedAt) {
      return entry;
    }
    for (const { accountId, amountCents } of listEntryPostings(entry)) {
      await postAccountEntry(
        transaction,
        {
          ...createRecordMetadata(transaction),
          kind: 'void',
          sourceId: id,
          accountId,
          amountCents: -amountCents,
        },
        getEntryTiming(transaction, entry),
      );
    }
    await queries.markFinanceEntryVoided(transaction, id);
    return { ...entry, voidedAt: transaction.now };
  });
}
