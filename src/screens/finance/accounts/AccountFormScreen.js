import { ACCOUNT_KINDS } from '@dawnstall/domain/payments';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createAccount,
  removeAccount,
  updateAccount,
  useAccountsQuery,
} from '../../../api/accounts';
import {
  AmountField,
  ChoiceField,
  TextField,
} from '../../../components/forms/fields';
import { RecordFormScreen } from '../../../components/forms/RecordFormScreen';
import {
  createAmountSchema,
  createUniqueNameSchema,
} from '../../../components/forms/schemas';
import { useForm, useRecordId } from '../../../components/forms/useForm';
import { showToast } from '../../../components/overlays/Toast';
import { PendingFormScreen } from '../../../components/QueryView';
import { formatAccountName } from '../../../utils/formatNames';
import { formatAmountInput } from '../../../utils/formatNumbers';

function createFormValues({
  name = '',
  kind = 'bank',
  openingBalanceCents,
  archived = false,
} = {}) {
  return {
    name,
    kind,
    openingBalanceCents: formatAmountInput(openingBalanceCents),
    archived,
  };
}

function AccountForm({ navigation, route, storedAccounts }) {
  const { t } = useTranslation();
  const id = useRecordId(route.params?.recordId);
  const accounts = storedAccounts.map(account => ({
    ...account,
    name: formatAccountName(account.name),
  }));
  const [account] = useState(() =>
    accounts.find(candidate => candidate.id === id),
  );
  const form = useForm({
    initialValues: createFormValues(account),
    schema: z.object({
      name: createUniqueNameSchema(accounts, id),
      kind: z.enum(ACCOUNT_KINDS),
      openingBalanceCents: createAmountSchema({ emptyValue: 0 }),
      archived: z.boolean(),
    }),
    onSubmit: saveAccount,
  });

  async function saveAccount({ name, kind, openingBalanceCents, archived }) {
    if (account) {
      // An unchanged default name is not sent, so that it stays translated in every language.
      await updateAccount(id, {
        name: name === account.name ? undefined : name,
        openingBalanceCents,
        archived,
      });
    } else {
      await createAccount({ id, name, kind, openingBalanceCents });
    }
    showToast(t('common.savedRecord', { name }));
    navigation.goBack();
  }

  return (
    <RecordFormScreen
      form={form}
      title={account ? t('finance.editAccount') : t('finance.addAccount')}
      record={account?.defaultMethod === 'cash' ? undefined : account}
      removeRecord={removeAccount}
      onRemoved={navigation.popToTop}
    >
      <TextField
        name="name"
        label={t('finance.accountName')}
        placeholder={t('finance.accountNamePlaceholder')}
        autoFocus={!account}
      />
      {!account && (
        <ChoiceField
          name="kind"
          label={t('finance.kind')}
          options={ACCOUNT_KINDS.map(value => ({
            value,
            label: t(`finance.accountKinds.${value}`),
          }))}
          isStretched
        />
      )}
      <AmountField
        name="openingBalanceCents"
        label={t('finance.openingBalance')}
        hint={t('finance.openingBalanceHint')}
      />
    </RecordFormScreen>
  );
}

export function AccountFormScreen(props) {
  const { t } = useTranslation();
  const query = useAccountsQuery();
  return query.data ? (
    <AccountForm storedAccounts={query.data} {...props} />
  ) : (
    <PendingFormScreen title={t('finance.account')} query={query} />
  );
}
