import { BUILT_IN_FINANCE_CATEGORIES } from '@dawnstall/domain/finance';
import { getMonthPeriod } from '@dawnstall/domain/periods';
import { pick, uniq } from 'es-toolkit';
import { readSnapshot, runBusinessTransaction } from '../../db/transactions.js';
import { listCategoryTotals } from '../finance/queries.js';
import { getLossSummary } from '../inventory/losses.js';
import * as queries from './queries.js';

async function listExpenseProgress(context, month) {
  const [budgets, totals] = await Promise.all([
    queries.listExpenseBudgets(context),
    listCategoryTotals(context, month),
  ]);
  const budgetCentsByCategory = new Map(
    budgets.map(budget => [budget.category, budget.amountCents]),
  );
  const spentCentsByCategory = new Map(
    totals
      .filter(total => total.kind === 'expense')
      .map(total => [total.category, total.totalCents]),
  );
  return uniq([
    ...spentCentsByCategory.keys(),
    ...budgetCentsByCategory.keys(),
    ...BUILT_IN_FINANCE_CATEGORIES.expense,
  ]).map(category => ({
    category,
    budgetCents: budgetCentsByCategory.get(category) ?? null,
    spentCents: spentCentsByCategory.get(category) ?? 0,
  }));
}

export function getBudgets(context) {
  return readSnapshot(context, async snapshot => {
    const [summary, threshold] = await Promise.all([
      getLossSummary(snapshot),
      queries.findLossThreshold(snapshot),
    ]);
    const month = getMonthPeriod(summary.endDate);
    return {
      month,
      expenses: await listExpenseProgress(snapshot, month),
      loss: {
        ...pick(summary, [
          'startDate',
          'endDate',
          'lossCents',
          'soldCostCents',
        ]),
        thresholdBasisPoints: threshold?.basisPoints ?? null,
      },
    };
  });
}

export function updateBudgets(context, { expense, lossThresholdBasisPoints }) {
  return runBusinessTransaction(context, transaction => {
    if (expense?.budgetCents === null) {
      queries.deleteExpenseBudget(transaction, expense.category);
    } else if (expense) {
      queries.upsertExpenseBudget(transaction, expense);
    }
    if (lossThresholdBasisPoints !== undefined) {
      queries.upsertLossThreshold(transaction, lossThresholdBasisPoints);
    }
    return getBudgets(transaction);
  });
}
