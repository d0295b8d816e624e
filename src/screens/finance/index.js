import { AccountDetailScreen } from './accounts/AccountDetailScreen';
import { AccountFormScreen } from './accounts/AccountFormScreen';
import { FinanceEntryDetailScreen } from './entry/FinanceEntryDetailScreen';
import { FinanceEntryFormScreen } from './entry/FinanceEntryFormScreen';

export const financeScreens = {
  AccountDetail: AccountDetailScreen,
  AccountForm: AccountFormScreen,
  FinanceEntryDetail: FinanceEntryDetailScreen,
  FinanceEntryForm: FinanceEntryFormScreen,
};
