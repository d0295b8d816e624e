import { randomUUID } from 'node:crypto';
import { getExportPath } from '../../src/modules/exports/export-files.js';
import { runExport } from '../../src/modules/exports/jobs.js';
import { listAllItems, readSuccessBody } from './requests.js';
import { readWorkbook } from './workbooks.js';

export function postExport(business, input) {
  return business.post('/exports', {
    id: randomUUID(),
    language: 'en',
    ...input,
  });
}

/** Queues an export. Returns its key, with the `path` of its file. */
export async function createExport(business, input) {
  const { id } = await readSuccessBody(postExport(business, input));
  const exportKey = { businessId: business.id, id };
  return { ...exportKey, path: getExportPath(business.app.context, exportKey) };
}

export function listExports(business) {
  return listAllItems(business, '/exports');
}

/** Deletes the business's exports, and queues a new one. */
export async function replaceExport(business) {
  for (const { id } of await listExports(business)) {
    await readSuccessBody(business.delete(`/exports/${id}`));
  }
  return createExport(business);
}

export function runQueuedExport({ app }, exportKey, options) {
  return runExport(app.context, exportKey, {
    jobName: randomUUID(),
    signal: new AbortController().signal,
    ...options,
  });
}

export async function createCompletedExport(business, input) {
  const exportKey = await createExport(business, input);
  await runQueuedExport(business, exportKey);
  return exportKey;
}

export function fetchDownload({ app, headers }, path, query) {
  const search = new URLSearchParams({ language: 'en', ...query });
  return app.fetchResponse(`${path}?${search}`, { headers });
}

export async function downloadWorkbook(business, path, query) {
  const response = await fetchDownload(business, path, query);
  if (!response.ok) {
    throw new Error(`GET ${path} failed: ${await response.text()}`);
  }
  return readWorkbook(await response.arrayBuffer());
}

export async function exportBusiness(business, input) {
  const { id } = await createCompletedExport(business, input);
  return downloadWorkbook(business, `/exports/${id}/file`);
}

/** Returns the rows of a summary sheet in English as one object. */
export function readSummary({ Summary }) {
  return Object.fromEntries(Summary.map(({ Item, Value }) => [Item, Value]));
}

export function getFileName({ headers }) {
  return decodeURIComponent(headers.get('Content-Disposition').split("''")[1]);
}
