import sql from 'sql-template-tag';

export async function eraseCounterpartyPhones({ db, businessId }) {
  await db.queryRows(
    sql`UPDATE counterparties SET phone = NULL WHERE business_id = ${businessId}`,
  );
}
