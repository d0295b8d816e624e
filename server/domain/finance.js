import { RuleError } from './errors.js';

export const FINANCE_ENTRY_KINDS = ['expense', 'income', 'transfer'];
export const MAX_ENTRY_IMAGES = 6;
export const DEFAULT_CATEGORY = 'other';

/** Keys that the app translates. Any other `category` is the business's own text. */
export const BUILT_IN_FINANCE_CATEGORIES = {
  expense: [
    'freight',
    'labour',
    'rent',
    'packaging',
    'marketFees',
    'coldStorage',
    'utilities',
    'meals',
    DEFAULT_CATEGORY,
  ],
  income: ['scrap', 'serviceFees', 'subsidy', DEFAULT_CATEGORY],
};

/** Returns the account entries that a finance entry posts, each with a signed `amountCents`. */
export function listEntryPostings({
  kind,
  amountCents,
  fromAccountId,
  toAccountId,
}) {
  const outflow = { kind, accountId: fromAccountId, amountCents: -amountCents };
  const inflow = { kind, accountId: toAccountId, amountCents };
  if (kind === 'transfer') {
    return [
      { ...outflow, kind: 'transfer_out' },
      { ...inflow, kind: 'transfer_in' },
    ];
  }
  return [kind === 'expense' ? outflow : inflow];
}

export function isCashOverdraft(account, amountCents) {
  return account.kind === 'cash' && amountCents > account.balanceCents;
}

export function assertNoCashOverdraft(account, amountCents) {
  if (isCashOverdraft(account, amountCents)) {
    throw new RuleError(
      'cash_overdraft',
      `amountCents (${amountCents}) exceeds balanceCents (${account.balanceCents}) of cash account (${account.id})`,
      { balanceCents: account.balanceCents },
    );
  }
}
