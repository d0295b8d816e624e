import { DAY_MS } from '@dawnstall/domain/dates';
import { queryDatabase } from './query-database.js';

/** Stores an export in a state that no job changes. A completed one has no file. */
export function insertExport(
  business,
  {
    status,
    failureReason,
    writtenRowCount = 0,
    totalRowCount,
    sizeBytes = 100,
  },
) {
  return queryDatabase(
    `INSERT INTO exports (business_id, id, language, file_name, status, failure_reason,
       written_row_count, total_row_count, size_bytes, created_by, created_at, expires_at)
     SELECT id, gen_random_uuid(), 'en', 'Books.xlsx', $2, $3, $4, $5, $6, owner_id, $7, $8
     FROM businesses WHERE id = $1`,
    [
      business.id,
      status,
      failureReason,
      writtenRowCount,
      totalRowCount,
      sizeBytes,
      new Date(),
      new Date(Date.now() + DAY_MS),
    ],
  );
}
