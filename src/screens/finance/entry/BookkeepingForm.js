import { isCashOverdraft } from '@dawnstall/domain/finance';
import { STAGES } from '@dawnstall/domain/losses';
import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccountsQuery } from '../../../api/accounts';
import { createPendingAccount } from '../../../api/pending/accounts';
import { ChoiceChips } from '../../../components/Chips';
import { ChoiceField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormLayouts';
import { selectionSchema } from '../../../components/forms/schemas';
import { useForm } from '../../../components/forms/useForm';
import { Notice } from '../../../components/Notice';
import { useCapability } from '../../../store/session';
import { formatAccountName } from '../../../utils/formatNames';
import { formatAmount } from '../../../utils/formatNumbers';
import {
  commonFieldsSchema,
  createCommonValues,
  EntryAmountField,
  EntryDetailFields,
} from './entryForm';
import { FinanceCategoryField } from './FinanceCategoryField';

const KINDS = ['expense', 'income'];
// Offered before their accounts exist, and to a clerk, who cannot read the accounts.
const METHOD_ACCOUNTS = ['cash', 'wechat', 'alipay'].map(createPendingAccount);

function getAccountKey(account) {
  return account.defaultMethod ?? account.id;
}

function OverdraftWarning({ account, typedAmount }) {
  const { t } = useTranslation();
  const amountCents =
    commonFieldsSchema.shape.amountCents.safeParse(typedAmount).data;
  return amountCents && isCashOverdraft(account, amountCents) ? (
    <Notice
      tone="warning"
      message={t('finance.overdraftWarning', {
        name: formatAccountName(account.name),
        amount: formatAmount(account.balanceCents - amountCents),
      })}
    />
  ) : null;
}

/** The form of an expense or income entry. */
export function BookkeepingForm({ draft, saveEntry }) {
  const { t } = useTranslation();
  const canViewFinance = useCapability('viewFinance');
  const storedAccounts = useAccountsQuery({ excludedRecordId: draft.id }).data;
  const accounts = uniqBy(
    [...(storedAccounts ?? []), ...METHOD_ACCOUNTS],
    getAccountKey,
  ).filter(({ archived }) => !archived);
  const findAccount = key =>
    accounts.find(candidate => getAccountKey(candidate) === key);
  const form = useForm({
    initialValues: {
      ...createCommonValues(draft),
      kind: draft.kind,
      category: draft.category ?? null,
      stage: draft.stage ?? null,
      account:
        draft.fromAccountId ?? draft.toAccountId ?? draft.method ?? 'cash',
    },
    schema: commonFieldsSchema.extend({
      kind: z.enum(KINDS),
      category: selectionSchema,
      stage: z.enum(STAGES).nullable(),
      account: z.preprocess(findAccount, selectionSchema),
    }),
    onSubmit({ account, ...fields }) {
      const side = fields.kind === 'expense' ? 'from' : 'to';
      const accountFields = account.defaultMethod
        ? { method: account.defaultMethod }
        : { [`${side}AccountId`]: account.id };
      return saveEntry(
        { ...fields, ...accountFields },
        { [`${side}AccountName`]: account.name },
      );
    },
  });
  const { kind, stage, amountCents } = form.values;
  const isExpense = kind === 'expense';
  const accountWithBalance =
    canViewFinance && storedAccounts && findAccount(form.values.account);

  function changeKind(newKind) {
    if (newKind !== kind) {
      form.setValues({
        ...form.values,
        kind: newKind,
        category: null,
        stage: null,
      });
    }
  }

  return (
    <FormScreen
      form={form}
      title={canViewFinance ? t('finance.newEntry') : t('finance.newExpense')}
      submitLabel={t('common.save')}
    >
      {canViewFinance && (
        <ChoiceChips
          label={t('finance.kind')}
          options={KINDS.map(value => ({
            value,
            label: t(`finance.kinds.${value}`),
          }))}
          value={kind}
          onChange={changeKind}
          isStretched
        />
      )}
      <EntryAmountField autoFocus={!draft.id} />
      {isExpense && accountWithBalance && (
        <OverdraftWarning
          account={accountWithBalance}
          typedAmount={amountCents}
        />
      )}
      <FinanceCategoryField kind={kind} />
      <ChoiceField
        name="account"
        label={t(`finance.accountRoles.${kind}`)}
        hint={
          accountWithBalance &&
          t('finance.balanceOf', {
            amount: formatAmount(accountWithBalance.balanceCents),
          })
        }
        options={accounts.map(account => ({
          value: getAccountKey(account),
          label: formatAccountName(account.name),
        }))}
      />
      <EntryDetailFields />
      {isExpense && (
        <ChoiceField
          name="stage"
          label={t('finance.stage')}
          hint={t('finance.stageHint')}
          isStretched
          options={STAGES.map(value => ({
            value,
            label: t(`losses.stages.${value}`),
          }))}
          onChange={value =>
            form.setFieldValue('stage', value === stage ? null : value)
          }
        />
      )}
    </FormScreen>
  );
}
