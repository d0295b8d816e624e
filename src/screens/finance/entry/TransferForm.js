import { RuleError } from '@dawnstall/domain/errors';
import { assertNoCashOverdraft } from '@dawnstall/domain/finance';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccountsQuery } from '../../../api/accounts';
import { Chip } from '../../../components/Chips';
import {
  commonFieldsSchema,
  createCommonValues,
  EntryAmountField,
  EntryDetailFields,
  parseEntryAmount,
} from '../../../components/finance/entryForm';
import { ChoiceField, useFormField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormLayouts';
import {
  createFieldSchema,
  selectionSchema,
} from '../../../components/forms/schemas';
import { useForm } from '../../../components/forms/useForm';
import { Notice } from '../../../components/Notice';
import { PendingFormScreen } from '../../../components/QueryView';
import { useIsOnline } from '../../../store/connection';
import { formatAccountName } from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';

function AccountField({ accounts, ...fieldProps }) {
  const { t } = useTranslation();
  const { value } = useFormField(fieldProps.name);
  const account = accounts.find(({ id }) => id === value);
  return (
    <ChoiceField
      hint={
        account &&
        t('finance.balanceOf', { amount: formatAmount(account.balanceCents) })
      }
      options={accounts.map(({ id, name }) => ({
        value: id,
        label: formatAccountName(name),
      }))}
      {...fieldProps}
    />
  );
}

/** The form holds account ids, which the schema turns into the accounts. */
function createTransferSchema(values, accounts) {
  const findAccount = id => accounts.find(account => account.id === id);
  const fromAccount = findAccount(values.fromAccount);
  return commonFieldsSchema.extend({
    amountCents: createFieldSchema(typedText => {
      const amountCents = parseEntryAmount(typedText);
      if (fromAccount) {
        assertNoCashOverdraft(fromAccount, amountCents);
      }
      return amountCents;
    }),
    fromAccount: z.preprocess(findAccount, selectionSchema),
    toAccount: z.preprocess(findAccount, selectionSchema),
  });
}

function LoadedTransferForm({ allAccounts, draft, saveEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const accounts = allAccounts.filter(
    ({ id, archived, isPending }) =>
      !isPending && (!archived || id === draft.fromAccountId),
  );
  const fromAccountId = draft.fromAccountId ?? accounts[0]?.id ?? null;
  const destinations = accounts.filter(({ id }) => id !== fromAccountId);
  const form = useForm({
    initialValues: {
      ...createCommonValues(draft),
      fromAccount: fromAccountId,
      toAccount:
        draft.toAccountId ??
        (destinations.length === 1 ? destinations[0].id : null),
    },
    schema: values => createTransferSchema(values, accounts),
    onSubmit({ fromAccount, toAccount, ...fields }) {
      if (!isOnline) {
        throw new RuleError(
          'connection_failed',
          'a transfer needs a connection',
        );
      }
      return saveEntry(
        {
          ...fields,
          kind: 'transfer',
          fromAccountId: fromAccount.id,
          toAccountId: toAccount.id,
        },
        { fromAccountName: fromAccount.name, toAccountName: toAccount.name },
      );
    },
  });

  /** Choosing the destination as the source swaps the two. */
  function changeFromAccount(accountId) {
    const { fromAccount, toAccount } = form.values;
    form.setValues({
      ...form.values,
      fromAccount: accountId,
      toAccount: accountId === toAccount ? fromAccount : toAccount,
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('finance.newTransfer')}
      submitLabel={t('common.save')}
    >
      {!isOnline && (
        <Notice tone="warning" message={t('finance.transferOffline')} />
      )}
      <EntryAmountField autoFocus={!draft.id} />
      <AccountField
        name="fromAccount"
        label={t('finance.fromAccount')}
        accounts={accounts}
        onChange={changeFromAccount}
      />
      <AccountField
        name="toAccount"
        label={t('finance.toAccount')}
        accounts={accounts.filter(({ id }) => id !== form.values.fromAccount)}
      >
        <Chip
          label={t('finance.addAccount')}
          icon={Plus}
          onPress={() => navigation.navigate('AccountForm')}
        />
      </AccountField>
      <EntryDetailFields />
    </FormScreen>
  );
}

export function TransferForm(props) {
  const { t } = useTranslation();
  const query = useAccountsQuery({ excludedRecordId: props.draft.id });
  return query.data ? (
    <LoadedTransferForm allAccounts={query.data} {...props} />
  ) : (
    <PendingFormScreen title={t('finance.newTransfer')} query={query} />
  );
}
