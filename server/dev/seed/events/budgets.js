import { updateBudgets } from '../../../src/modules/budgets/service.js';

const BUDGET_CENTS_BY_CATEGORY = {
  freight: 300_000,
  labour: 200_000,
  rent: 200_000,
  packaging: 15_000,
};

async function setBudgets(context) {
  for (const [category, budgetCents] of Object.entries(
    BUDGET_CENTS_BY_CATEGORY,
  )) {
    await updateBudgets(context, { expense: { category, budgetCents } });
  }
  await updateBudgets(context, { lossThresholdBasisPoints: 300 });
}

export function listEvents({ businesses, dayIndex }) {
  return dayIndex === 0
    ? [businesses.distributor, businesses.supplier].map(({ context }) => ({
        hour: 1,
        run: () => setBudgets(context),
      }))
    : [];
}
