import { createReadStream } from 'node:fs';
import { access } from 'node:fs/promises';
import { RuleError } from '@dawnstall/domain/errors';
import { isExportActive, MAX_EXPORTS_PER_DAY } from '@dawnstall/domain/exports';
import { getBusinessDate } from '../../business-time.js';
import { createIdempotently } from '../../db/transactions.js';
import { NotFoundError, requireRecord } from '../../errors.js';
import { createXlsxFileName } from '../../xlsx/response.js';
import { RateLimitError } from '../auth/rate-limits.js';
import {
  calculateExpiry,
  getExportPath,
  removeExportFile,
} from './export-files.js';
import * as queries from './queries.js';
import { getLabels } from './sheets.js';

async function getExport(context, id) {
  return requireRecord(await queries.findExportById(context, id), 'export', id);
}

async function assertWithinLimits(transaction) {
  const records = await queries.listUnexpiredExports(transaction);
  const activeExport = records.find(isExportActive);
  if (activeExport) {
    throw new RuleError(
      'export_in_progress',
      `export (${activeExport.id}) is ${activeExport.status}`,
    );
  }
  const countedExports = records.filter(record => !record.failureReason);
  if (countedExports.length >= MAX_EXPORTS_PER_DAY) {
    throw new RateLimitError(
      'exports-per-business',
      Date.parse(countedExports.at(-1).expiresAt) - Date.parse(transaction.now),
    );
  }
}

export function createExport(context, input) {
  return createIdempotently(context, {
    operation: 'createExport',
    content: input,
    load: getExport,
    async create(transaction) {
      await assertWithinLimits(transaction);
      const { businessName } = await queries.findBusiness(transaction);
      const { startDate, endDate, language } = input;
      return queries.insertExport(transaction, {
        ...input,
        fileName: createXlsxFileName([
          getLabels(language).titles.business,
          businessName,
          ...(startDate
            ? [startDate, endDate]
            : [getBusinessDate(transaction.business, transaction.now)]),
        ]),
        expiresAt: calculateExpiry(transaction.now),
      });
    },
  });
}

/** A failure is listed only until the next export is requested. */
export async function listExports(context) {
  const records = await queries.listUnexpiredExports(context);
  return {
    items: records.filter(({ status }, index) =>
      status === 'failed' ? index === 0 : status !== 'deleted',
    ),
    nextCursor: null,
  };
}

/** A running export stops at its next progress update, in whichever process it runs. */
export async function deleteExport(context, id) {
  const exportKey = await queries.markExportDeleted(context, id);
  await removeExportFile(context, requireRecord(exportKey, 'export', id));
}

/** Opens the file at the first read, so that a HEAD request, which reads nothing, leaks no descriptor. */
async function* readChunks(path) {
  yield* createReadStream(path);
}

export async function openExportFile(context, id) {
  const { status, fileName, sizeBytes } = await getExport(context, id);
  if (status === 'deleted') {
    throw new NotFoundError('export', id);
  }
  if (status !== 'completed') {
    throw new RuleError('export_not_ready', `export (${id}) is ${status}`);
  }
  const path = getExportPath(context, { businessId: context.businessId, id });
  await access(path).catch(error => {
    throw error.code === 'ENOENT' ? new NotFoundError('export', id) : error;
  });
  return { fileName, sizeBytes, stream: ReadableStream.from(readChunks(path)) };
}
