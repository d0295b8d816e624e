import { DEFAULT_ACCOUNTS } from '@dawnstall/domain/payments';
import { listPendingOrders } from './orders';

export function applyQueueToAccounts(storedAccounts, items) {
  const accounts = storedAccounts.map(account => ({ ...account }));
  for (const { method, amountCents } of listPendingOrders(items).flatMap(
    order => order.payments,
  )) {
    const account = accounts.find(
      ({ defaultMethod }) => defaultMethod === method,
    );
    if (account) {
      account.balanceCents += amountCents;
    } else {
      // The server creates this account when the sale syncs.
      accounts.push({
        ...DEFAULT_ACCOUNTS[method],
        id: method,
        defaultMethod: method,
        balanceCents: amountCents,
        isPending: true,
      });
    }
  }
  return accounts;
}
