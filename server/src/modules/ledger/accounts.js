import { randomUUID } from 'node:crypto';
import { DEFAULT_ACCOUNTS } from '@dawnstall/domain/payments';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import * as queries from './queries.js';

export async function getAccount(context, id) {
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

/** Returns the named account, or else the method's default one, which is created on first use. */
export async function resolvePaymentAccount(
  transaction,
  { accountId, method },
) {
  if (accountId) {
    return getAccount(transaction, accountId);
  }
  return (
    (await queries.findDefaultAccount(transaction, method)) ??
    queries.insertAccount(transaction, {
      id: randomUUID(),
      ...DEFAULT_ACCOUNTS[method],
      defaultMethod: method,
    })
  );
}
