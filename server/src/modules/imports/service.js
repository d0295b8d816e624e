import { hash } from 'node:crypto';
import { RuleError } from '@dawnstall/domain/errors';
import {
  findColumnError,
  IMPORT_ROW_STATUSES,
  MAX_IMPORT_BYTES,
} from '@dawnstall/domain/imports';
import { chunk } from 'es-toolkit';
import { createIdempotently } from '../../db/transactions.js';
import { ApiError } from '../../errors.js';
import { deriveRecordId, markExistingRows } from './existing-records.js';
import { parseInChildProcess } from './parser-process.js';
import { findImportById, insertImport } from './queries.js';
import { RECORD_STORES } from './record-stores.js';

// Other requests run between batches.
const BATCH_SIZE = 500;

async function parseUpload({ businessId }, { file, kind, options }) {
  if (file.size > MAX_IMPORT_BYTES) {
    throw new ApiError(
      413,
      'file_too_large',
      `file size (${file.size}) exceeds ${MAX_IMPORT_BYTES} bytes`,
    );
  }
  const bytes = Buffer.from(await file.arrayBuffer());
  return {
    kind,
    seed: [businessId, kind, hash('sha256', bytes)].join(),
    table: await parseInChildProcess({ bytes, kind, options }),
  };
}

async function createPreview(context, { kind, seed, table }) {
  const storedRecords = await RECORD_STORES[kind].listRecords(context);
  const rows = markExistingRows(table.rows, storedRecords, seed);
  const counts = Object.fromEntries(
    IMPORT_ROW_STATUSES.map(status => [
      status,
      rows.filter(row => row.status === status).length,
    ]),
  );
  return { ...table, rows, counts };
}

export async function previewImport(context, input) {
  return createPreview(context, await parseUpload(context, input));
}

function assertImportable({ columns, rows }) {
  const columnError = findColumnError(columns);
  if (columnError) {
    throw columnError;
  }
  const { rowNumber, errors } = rows.find(row => row.status === 'error') ?? {};
  if (errors) {
    throw new RuleError(
      'import_has_errors',
      `row ${rowNumber} has error (${errors[0].code})`,
      {
        rowNumber,
        errors,
      },
    );
  }
}

/** The file is parsed before the business lock is taken, and matched with stored records under it. */
export async function createImport(context, input) {
  const { id, kind, options } = input;
  const upload = await parseUpload(context, input);
  assertImportable(upload.table);
  return createIdempotently(context, {
    operation: 'createImport',
    content: { id, options, seed: upload.seed },
    async create(transaction) {
      const { rows, counts } = await createPreview(transaction, upload);
      const batches = chunk(
        rows.filter(row => row.status === 'new'),
        BATCH_SIZE,
      );
      for (const [batchIndex, batch] of batches.entries()) {
        const records = batch.map(({ record }, index) => ({
          ...record,
          id: deriveRecordId(upload.seed, record),
          lineIndex: batchIndex * BATCH_SIZE + index,
        }));
        await RECORD_STORES[kind].createRecords(transaction, records, id);
      }
      insertImport(transaction, { id, kind, counts });
      return findImportById(transaction, id);
    },
    load: findImportById,
  });
}
