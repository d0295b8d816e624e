import { hash } from 'node:crypto';
import { createNameIndex } from './parsing/name-index.js';

const DERIVED_ID = /^.{14}8/;

/**
 * Returns a version 8 UUID that depends only on `seed` and the record's identity, so that a file
 * imported again finds its records even after they were renamed.
 */
export function deriveRecordId(seed, { name, phone }) {
  return hash('sha256', JSON.stringify([seed, name, phone])).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}

/** Changes the status of each `new` row that one of `storedRecords` matches to `existing`. */
export function markExistingRows(rows, storedRecords, seed) {
  const nameIndex = createNameIndex();
  storedRecords.forEach(stored => nameIndex.addValue(stored, stored));
  const importedById = new Map(
    storedRecords
      .filter(({ id }) => DERIVED_ID.test(id))
      .map(stored => [stored.id, stored]),
  );
  const findImported = record =>
    importedById.size > 0
      ? importedById.get(deriveRecordId(seed, record))
      : undefined;
  const matches = rows.map(
    ({ record }) =>
      record && (nameIndex.findValue(record) ?? findImported(record)),
  );
  // Two shops can share a phone, so it identifies only a record that no row has matched by name.
  const matchedRecords = new Set(matches);
  const storedByPhone = new Map(
    storedRecords
      .filter(stored => stored.phone && !matchedRecords.has(stored))
      .map(stored => [stored.phone, stored]),
  );
  return rows.map((row, index) => {
    const match = matches[index] ?? storedByPhone.get(row.record?.phone);
    return match
      ? {
          ...row,
          status: 'existing',
          existing: { name: match.name, archived: match.archived },
        }
      : row;
  });
}
