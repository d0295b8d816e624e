// Factories that need only an HTTP client, so the app's tests use them too.
import { randomUUID } from 'node:crypto';
import { calculateBusinessDate } from '@dawnstall/domain/dates';
import { readSuccessBody } from './requests.js';

/** Returns the current date of a business with the default time zone and cutoff. */
export function getToday(business) {
  return calculateBusinessDate(
    business.app?.clock.getInstant() ?? new Date().toISOString(),
    {
      utcOffsetMinutes: 480,
      dayCutoffMinutes: 0,
    },
  );
}

export function createAccount(business, overrides) {
  return readSuccessBody(
    business.post('/accounts', {
      id: randomUUID(),
      name: 'Rural Bank',
      kind: 'bank',
      ...overrides,
    }),
  );
}

export async function listAccounts(business) {
  return (await readSuccessBody(business.get('/accounts'))).items;
}

export async function getBalancesByName(business) {
  return Object.fromEntries(
    (await listAccounts(business)).map(account => [
      account.name,
      account.balanceCents,
    ]),
  );
}

/** Returns the cash account that a business starts with. */
export async function setOpeningCash(business, openingBalanceCents) {
  const [cashAccount] = await listAccounts(business);
  return readSuccessBody(
    business.patch(`/accounts/${cashAccount.id}`, { openingBalanceCents }),
  );
}

export function postFinanceEntry(business, overrides) {
  return business.post('/finance-entries', {
    id: randomUUID(),
    kind: 'expense',
    amountCents: 10000,
    date: getToday(business),
    ...overrides,
  });
}

export function createFinanceEntry(business, overrides) {
  return readSuccessBody(postFinanceEntry(business, overrides));
}

export function postTransfer(
  business,
  { fromAccount, toAccount, ...overrides },
) {
  return postFinanceEntry(business, {
    kind: 'transfer',
    fromAccountId: fromAccount.id,
    toAccountId: toAccount.id,
    ...overrides,
  });
}

export function voidFinanceEntry(business, entry) {
  return business.post(`/finance-entries/${entry.id}/void`);
}

export function getLedger(business, query = {}) {
  return readSuccessBody(business.get(`/ledger?${new URLSearchParams(query)}`));
}
