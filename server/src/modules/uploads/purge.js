import { runBusinessTransaction } from '../../db/transactions.js';
import { removeImageFile } from './image-files.js';
import { deleteExpiredUpload, listExpiredUploads } from './queries.js';

const BATCH_SIZE = 500;

/** The lock excludes a concurrent attachment, and a failed removal keeps the row for a retry. */
function purgeUpload(context, uploadKey) {
  return runBusinessTransaction(
    { ...context, businessId: uploadKey.businessId },
    async transaction => {
      if (await deleteExpiredUpload(transaction, uploadKey.id)) {
        await removeImageFile(transaction, uploadKey);
      }
    },
  );
}

export const uploadPurgeJob = {
  name: 'upload-purge',
  intervalMs: 60_000,
  async run(context) {
    for (const uploadKey of await listExpiredUploads(context, BATCH_SIZE)) {
      await purgeUpload(context, uploadKey);
    }
  },
};
