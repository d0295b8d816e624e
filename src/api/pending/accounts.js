import { DEFAULT_ACCOUNTS } from '@dawnstall/domain/payments';
import { isPostedToAccount, listPendingBalanceEntries } from './ledger';

/** Represents the account that the server creates when `method` is first used. */
export function createPendingAccount(method) {
  return {
    ...DEFAULT_ACCOUNTS[method],
    id: method,
    defaultMethod: method,
    balanceCents: 0,
    isPending: true,
  };
}

export function applyQueueToAccounts(storedAccounts, items) {
  const accounts = storedAccounts.map(account => ({ ...account }));
  for (const entry of listPendingBalanceEntries(items)) {
    const account = accounts.find(candidate =>
      isPostedToAccount(entry, candidate),
    );
    if (account) {
      account.balanceCents += entry.amountCents;
    } else if (!entry.accountId) {
      accounts.push({
        ...createPendingAccount(entry.method),
        balanceCents: entry.amountCents,
      });
    }
  }
  return accounts;
}
