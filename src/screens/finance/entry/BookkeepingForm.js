import { STAGES } from '@dawnstall/domain/losses';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceChips } from '../../../components/Chips';
import {
  commonFieldsSchema,
  createCommonValues,
  EntryAmountField,
  EntryDetailFields,
  OverdraftWarning,
} from '../../../components/finance/entryForm';
import { useAccountChoices } from '../../../components/finance/useAccountChoices';
import { ChoiceField } from '../../../components/forms/fields';
import { FormScreen } from '../../../components/forms/FormLayouts';
import { selectionSchema } from '../../../components/forms/schemas';
import { useForm } from '../../../components/forms/useForm';
import { useCapability } from '../../../store/session';
import { formatAmount } from '../../../utils/formatNumbers';
import { FinanceCategoryField } from './FinanceCategoryField';

const KINDS = ['expense', 'income'];
const METHODS = ['cash', 'wechat', 'alipay'];
/** The form of an expense or income entry. */
export function BookkeepingForm({ draft, saveEntry }) {
  const { t } = useTranslation();
  const canViewFinance = useCapability('viewFinance');
  const { options, findAccount, hasBalances } = useAccountChoices(
    METHODS,
    draft.id,
  );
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
  const accountWithBalance = hasBalances && findAccount(form.values.account);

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
        options={options}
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
