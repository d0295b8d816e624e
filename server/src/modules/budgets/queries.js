import sql from 'sql-template-tag';

export function listExpenseBudgets({ db, businessId }) {
  return db.queryRows(sql`
    SELECT category, amount_cents FROM expense_budgets
    WHERE business_id = ${businessId} ORDER BY category`);
}

export function upsertExpenseBudget({ db, businessId }, budget) {
  db.enqueueWrite(sql`
    INSERT INTO expense_budgets (business_id, category, amount_cents)
    VALUES (${businessId}, ${budget.category}, ${budget.budgetCents})
    ON CONFLICT (business_id, category) DO UPDATE SET amount_cents = excluded.amount_cents`);
}

export function deleteExpenseBudget({ db, businessId }, category) {
  db.enqueueWrite(sql`
    DELETE FROM expense_budgets WHERE business_id = ${businessId} AND category = ${category}`);
}

export function findLossThreshold({ db, businessId }) {
  return db.queryRow(
    sql`SELECT basis_points FROM loss_thresholds WHERE business_id = ${businessId}`,
  );
}

export function upsertLossThreshold({ db, businessId }, basisPoints) {
  db.enqueueWrite(sql`
    INSERT INTO loss_thresholds (business_id, basis_points) VALUES (${businessId}, ${basisPoints})
    ON CONFLICT (business_id) DO UPDATE SET basis_points = excluded.basis_points`);
}
