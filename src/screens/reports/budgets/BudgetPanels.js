import {
  isBudgetExceeded,
  isLossThresholdExceeded,
} from '@dawnstall/domain/budgets';
import { MAX_BASIS_POINTS } from '@dawnstall/domain/limits';
import { calculateLossRate } from '@dawnstall/domain/losses';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { formatFinanceCategory } from '../../../components/finance/categories';
import { ProgressPanel } from '../../../components/ProgressPanel';
import { formatAmount, formatPercent } from '../../../utils/formatNumbers';

const WARNING_FRACTION = 0.8;

function getTone(fraction, isExceeded) {
  if (isExceeded) {
    return 'error';
  }
  return fraction >= WARNING_FRACTION ? 'warning' : 'success';
}

/** Lists the categories that have a budget, the most used first. */
export function listBudgetedExpenses({ expenses }) {
  return sortBy(
    expenses.filter(expense => expense.budgetCents !== null),
    [expense => -expense.spentCents / expense.budgetCents],
  );
}

export function ExpensePanel({ expense }) {
  const { t } = useTranslation();
  const { category, budgetCents, spentCents } = expense;
  const isExceeded = isBudgetExceeded(expense);
  const fraction = spentCents / budgetCents;
  return (
    <ProgressPanel
      label={formatFinanceCategory({ kind: 'expense', category })}
      valueLabel={t(isExceeded ? 'budgets.amountOver' : 'budgets.amountLeft', {
        amount: formatAmount(Math.abs(budgetCents - spentCents)),
      })}
      fraction={fraction}
      tone={getTone(fraction, isExceeded)}
    />
  );
}

export function LossPanel({ loss }) {
  const { t } = useTranslation();
  const rate = calculateLossRate(loss) ?? 0;
  const threshold = loss.thresholdBasisPoints / MAX_BASIS_POINTS;
  const isExceeded = isLossThresholdExceeded(loss);
  return (
    <ProgressPanel
      label={t('budgets.lossRateIs', { rate: formatPercent(rate) })}
      valueLabel={t(
        isExceeded ? 'budgets.aboveThreshold' : 'budgets.withinThreshold',
        { threshold: formatPercent(threshold) },
      )}
      fraction={rate / threshold}
      tone={getTone(rate / threshold, isExceeded)}
    />
  );
}
