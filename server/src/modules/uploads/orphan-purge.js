// A process that dies between writing an image and committing its row leaves a file without a row.
import { glob, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { DAY_MS } from '@dawnstall/domain/dates';
import { filterAsync } from 'es-toolkit';
import { runBusinessTransaction } from '../../db/transactions.js';
import { idSchema } from '../../http/schemas.js';
import { removeImageFile } from './image-files.js';
import { listUnknownUploads } from './queries.js';

// Leaves time to notice a server that was started on an outdated copy of the database.
const MIN_AGE_MS = 7 * DAY_MS;

/** Lists the entries of `directory` that are named by an id and `extension`, as ids. */
async function listEntryIds(directory, extension = '') {
  const names = await Array.fromAsync(
    glob(`*${extension}`, { cwd: directory }),
  );
  return names
    .map(name => basename(name, extension))
    .filter(id => idSchema.safeParse(id).success);
}

async function purgeBusinessFiles(context) {
  const { config, clock, businessId } = context;
  const directory = join(config.UPLOAD_DIRECTORY, businessId);
  const candidates = await filterAsync(
    await listUnknownUploads(context, await listEntryIds(directory, '.jpg')),
    async ({ id }) => {
      // The upload purge may have deleted the file since it was listed.
      const file = await stat(join(directory, `${id}.jpg`)).catch(() => null);
      return (
        file && Date.parse(clock.getInstant()) - file.mtimeMs >= MIN_AGE_MS
      );
    },
  );
  if (candidates.length === 0) {
    return;
  }
  // An upload holds the business lock from its file to its commit, so only this second check is final.
  await runBusinessTransaction(context, async transaction => {
    const orphans = await listUnknownUploads(
      transaction,
      candidates.map(({ id }) => id),
    );
    for (const { id } of orphans) {
      await removeImageFile(transaction, { businessId, id });
    }
  });
}

export const orphanPurgeJob = {
  name: 'orphan-purge',
  intervalMs: DAY_MS,
  async run(context, signal) {
    for (const businessId of await listEntryIds(
      context.config.UPLOAD_DIRECTORY,
    )) {
      if (signal.aborted) {
        return;
      }
      await purgeBusinessFiles({ ...context, businessId });
    }
  },
};
