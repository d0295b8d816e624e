import { parseTypedNumber } from '@dawnstall/domain/decimal';
import { RuleError } from '@dawnstall/domain/errors';
import { MAX_BASIS_POINTS } from '@dawnstall/domain/limits';
import { parseTypedAmount } from '@dawnstall/domain/money';
import { t } from 'i18next';
import { z } from 'zod';
import { updateBudgets } from '../../../api/reports';
import { formatFinanceCategory } from '../../../components/finance/categories';
import { AmountField, NumberField } from '../../../components/forms/fields';
import { FormSheet } from '../../../components/forms/FormLayouts';
import {
  createFieldSchema,
  requirePositive,
} from '../../../components/forms/schemas';
import { useForm } from '../../../components/forms/useForm';
import { showToast } from '../../../components/overlays/Toast';
import { formatAmount, formatAmountInput } from '../../../utils/formatNumbers';

/** Takes one decimal place, as many as a rate is shown with. */
function parseTypedBasisPoints(percentText) {
  const basisPoints = parseTypedNumber(percentText, 1) * 10;
  if (basisPoints > MAX_BASIS_POINTS) {
    throw new RuleError(
      'loss_threshold_too_large',
      `basisPoints (${basisPoints}) exceeds ${MAX_BASIS_POINTS}`,
    );
  }
  return basisPoints;
}

/** Edits the field `limit`, which `children` draws. An empty field removes the limit. */
function LimitSheet({ initialText, parseText, createChanges, ...sheetProps }) {
  const form = useForm({
    initialValues: { limit: initialText },
    schema: z.object({
      limit: createFieldSchema(text => requirePositive(parseText(text)), {
        emptyValue: null,
      }),
    }),
    async onSubmit({ limit }) {
      await updateBudgets(createChanges(limit));
      showToast(limit ? t('budgets.saved') : t('budgets.removed'));
      sheetProps.onClose();
    },
  });
  return (
    <FormSheet form={form} submitLabel={t('common.save')} {...sheetProps} />
  );
}

export function ExpenseBudgetSheet({ expense, onClose }) {
  const { category, spentCents } = expense;
  return (
    <LimitSheet
      title={formatFinanceCategory({ kind: 'expense', category })}
      caption={t('budgets.spent', { amount: formatAmount(spentCents) })}
      initialText={formatAmountInput(expense.budgetCents)}
      parseText={parseTypedAmount}
      createChanges={budgetCents => ({ expense: { category, budgetCents } })}
      onClose={onClose}
    >
      <AmountField
        name="limit"
        label={t('budgets.monthlyBudget')}
        hint={t('budgets.budgetHint')}
        autoFocus
      />
    </LimitSheet>
  );
}

export function LossThresholdSheet({ basisPoints, onClose }) {
  return (
    <LimitSheet
      title={t('budgets.lossRate')}
      caption={t('reports.definitions.lossRate')}
      initialText={basisPoints ? String(basisPoints / 100) : ''}
      parseText={parseTypedBasisPoints}
      createChanges={lossThresholdBasisPoints => ({ lossThresholdBasisPoints })}
      onClose={onClose}
    >
      <NumberField
        name="limit"
        label={t('budgets.threshold')}
        hint={t('budgets.thresholdHint')}
        suffix="%"
        autoFocus
      />
    </LimitSheet>
  );
}
