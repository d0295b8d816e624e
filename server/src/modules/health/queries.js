import sql from 'sql-template-tag';

export function pingDatabase({ db }) {
  return db.queryRow(sql`SELECT 1`);
}
