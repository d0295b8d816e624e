import sql from 'sql-template-tag';

export function findBankAccount({ db, businessId }) {
  return db.queryRow(sql`
    SELECT account_type, holder_name, account_number FROM bank_links WHERE business_id = ${businessId}`);
}

export async function upsertBankLink(
  { db, businessId, now },
  { accountType, holderName, accountNumber },
) {
  await db.queryRows(sql`
    INSERT INTO bank_links (business_id, account_type, holder_name, account_number, linked_at)
    VALUES (${businessId}, ${accountType}, ${holderName}, ${accountNumber}, ${now})
    ON CONFLICT (business_id) DO UPDATE
    SET account_type = excluded.account_type, holder_name = excluded.holder_name,
      account_number = excluded.account_number, linked_at = excluded.linked_at`);
}

export async function deleteBankLink({ db, businessId }) {
  await db.queryRows(
    sql`DELETE FROM bank_links WHERE business_id = ${businessId}`,
  );
}
