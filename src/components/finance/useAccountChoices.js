import { uniqBy } from 'es-toolkit';
import { useAccountsQuery } from '../../api/accounts';
import { createPendingAccount } from '../../api/pending/accounts';
import { useCapability } from '../../store/session';
import { formatAccountName } from '../../utils/formatNames';

function getAccountKey(account) {
  return account.defaultMethod ?? account.id;
}

/**
 * Returns the `options` of an account field and `findAccount(value)`. The accounts of `methods` are
 * offered before they exist, and to a clerk, who cannot read the accounts and so lacks `hasBalances`.
 */
export function useAccountChoices(methods, excludedRecordId) {
  const canViewFinance = useCapability('viewFinance');
  const storedAccounts = useAccountsQuery({ excludedRecordId }).data;
  const accounts = uniqBy(
    [...(storedAccounts ?? []), ...methods.map(createPendingAccount)],
    getAccountKey,
  ).filter(({ archived }) => !archived);
  return {
    options: accounts.map(account => ({
      value: getAccountKey(account),
      label: formatAccountName(account.name),
    })),
    findAccount: key =>
      accounts.find(account => getAccountKey(account) === key),
    hasBalances: canViewFinance && Boolean(storedAccounts),
  };
}
