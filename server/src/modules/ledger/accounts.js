import { randomUUID } from 'node:crypto';
import { RuleError } from '@dawnstall/domain/errors';
import { DEFAULT_ACCOUNTS } from '@dawnstall/domain/payments';
import {
  createIdempotently,
  runBusinessTransaction,
} from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import * as queries from './queries.js';

// The earliest supported date, so that an opening balance precedes backdated entries too.
const OPENING_BALANCE_DATE = '2000-01-01';

async function getAccount(context, id) {
  return requireRecord(
    await queries.findAccountById(context, id),
    'account',
    id,
  );
}

export async function listAccounts(context, query) {
  const rows = await queries.listAccounts(context, query);
  return createPage(rows, query.limit, account => [account.sequenceNumber]);
}

/** Returns the named account, or else the method's default one, which its use creates or restores. */
export async function resolvePaymentAccount(
  transaction,
  { accountId, method },
) {
  if (accountId) {
    return getAccount(transaction, accountId);
  }
  const account = await queries.findDefaultAccount(transaction, method);
  if (!account) {
    return queries.insertAccount(transaction, {
      id: randomUUID(),
      ...DEFAULT_ACCOUNTS[method],
      defaultMethod: method,
    });
  }
  return account.archived
    ? applyAccountChanges(transaction, account, { archived: false })
    : account;
}

/** A changed `openingBalanceCents` posts the difference, so its earlier values stay visible. */
async function applyAccountChanges(transaction, account, changes) {
  const updatedAccount = { ...account, ...changes };
  await queries.updateAccount(transaction, updatedAccount);
  const differenceCents =
    updatedAccount.openingBalanceCents - account.openingBalanceCents;
  if (differenceCents !== 0) {
    await queries.postAccountEntry(
      transaction,
      {
        accountId: account.id,
        kind: 'opening_balance',
        sourceId: account.id,
        amountCents: differenceCents,
        occurredAt: transaction.now,
        businessDate: OPENING_BALANCE_DATE,
      },
      { backdatedTo: OPENING_BALANCE_DATE },
    );
  }
  return getAccount(transaction, account.id);
}

function assertAccountRemovable({ id, defaultMethod }) {
  if (defaultMethod === 'cash') {
    throw new RuleError(
      'cash_account_fixed',
      `account (${id}) is the default cash account`,
    );
  }
}

export function createAccount(context, input) {
  return createIdempotently(context, {
    operation: 'createAccount',
    content: input,
    async create(transaction) {
      const account = await queries.insertAccount(transaction, input);
      return applyAccountChanges(transaction, account, {
        openingBalanceCents: input.openingBalanceCents,
      });
    },
    load: getAccount,
  });
}

export function updateAccount(context, id, changes) {
  return runBusinessTransaction(context, async transaction => {
    const account = await getAccount(transaction, id);
    if (changes.archived) {
      assertAccountRemovable(account);
    }
    return applyAccountChanges(transaction, account, changes);
  });
}

/** Deletes the account, or archives it when a record refers to it. */
export function removeAccount(context, id) {
  return runBusinessTransaction(context, async transaction => {
    const account = await getAccount(transaction, id);
    assertAccountRemovable(account);
    if (await queries.deleteUnreferencedAccount(transaction, id)) {
      return { outcome: 'deleted' };
    }
    await queries.updateAccount(transaction, { ...account, archived: true });
    return { outcome: 'archived' };
  });
}
