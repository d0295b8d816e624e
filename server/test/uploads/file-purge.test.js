import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY_MS } from '@dawnstall/domain/dates';
import { beforeEach, expect, test } from 'vitest';
import { runBusinessTransaction } from '../../src/db/transactions.js';
import { insertUpload } from '../../src/modules/uploads/queries.js';
import { jobs } from '../../src/scheduled-jobs.js';
import { pool, TEST_INSTANT } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import { createOwnerContext } from '../support/contexts.js';
import { waitUntil } from '../support/realtime.js';
import { createUpload } from '../support/uploads.js';

let business;
beforeEach(async () => {
  business = await createTestBusiness();
});

function runScheduledJob(name) {
  return jobs
    .find(job => job.name === name)
    .run(business.app.context, new AbortController().signal);
}

function getFilePath(id, businessId = business.id) {
  const { UPLOAD_DIRECTORY } = business.app.context.config;
  return join(UPLOAD_DIRECTORY, businessId, `${id}.jpg`);
}

async function writeAgedFile(path, ageDays) {
  const modifiedAt = new Date(Date.parse(TEST_INSTANT) - ageDays * DAY_MS);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, 'image');
  await utimes(path, modifiedAt, modifiedAt);
  return path;
}

test('deletes the file of an expired upload', async () => {
  business.app.clock.setInstant(Date.parse(TEST_INSTANT) - 90 * DAY_MS);
  const { id } = await createUpload(business);
  business.app.clock.setInstant(TEST_INSTANT);

  await runScheduledJob('upload-purge');

  expect(existsSync(getFilePath(id))).toBe(false);
});

test.each([
  ['keeps', 6, true],
  ['deletes', 7, false],
])('%s a file without a row after %i days', async (_, ageDays, isKept) => {
  const path = await writeAgedFile(getFilePath(randomUUID()), ageDays);

  await runScheduledJob('orphan-purge');

  expect(existsSync(path)).toBe(isKept);
});

test.each([
  ['has a row', async () => getFilePath((await createUpload(business)).id)],
  ["is another database's", () => getFilePath(randomUUID(), randomUUID())],
  ['is not named by an id', () => getFilePath('logo')],
])('keeps an old file that %s', async (_, getPath) => {
  const path = await writeAgedFile(await getPath(), 400);

  await runScheduledJob('orphan-purge');

  expect(existsSync(path)).toBe(true);
});

test('keeps an orphaned file whose upload is repeated during the purge', async () => {
  const id = randomUUID();
  const path = await writeAgedFile(getFilePath(id), 7);
  let purge;

  await runBusinessTransaction(
    createOwnerContext(business),
    async transaction => {
      await insertUpload(transaction, { id, expiresAt: null });
      const { pid } = await transaction.db.queryRow({
        text: 'SELECT pg_backend_pid() AS pid',
      });
      purge = runScheduledJob('orphan-purge');
      await waitUntil(async () => {
        const { rowCount } = await pool.query(
          'SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid))',
          [pid],
        );
        return rowCount > 0;
      });
    },
  );
  await purge;

  expect(existsSync(path)).toBe(true);
});
