import { hash } from 'node:crypto';
import { hasCapability } from '@dawnstall/domain/permissions';
import { createIdempotently } from '../../db/transactions.js';
import { NotFoundError } from '../../errors.js';
import { readImageFile, sanitizeJpeg, writeImageFile } from './image-files.js';
import * as queries from './queries.js';
import { formatImageUrl, parseImageUrl } from './schemas.js';

export async function createUpload(context, { id, file }) {
  const bytes = Buffer.from(await file.arrayBuffer());
  const sanitizedBytes = await sanitizeJpeg(bytes);
  const uploadKey = { businessId: context.businessId, id };
  const upload = { id, url: formatImageUrl(uploadKey) };
  return createIdempotently(context, {
    operation: 'createUpload',
    content: { id, fileHash: hash('sha256', bytes) },
    async create(transaction) {
      await queries.insertUpload(transaction, id);
      // The file is flushed before the row commits, so a committed upload is always readable.
      await writeImageFile(transaction, uploadKey, sanitizedBytes);
      return upload;
    },
    load: () => upload,
  });
}

async function canReadUpload(context, uploadKey) {
  const access = await queries.findUploadAccess(context, uploadKey);
  return (
    Boolean(access) &&
    (access.createdBy === context.userId ||
      access.capabilities.some(capability =>
        hasCapability(access.permission, capability),
      ))
  );
}

export async function readUpload(context, uploadKey) {
  if (!(await canReadUpload(context, uploadKey))) {
    throw new NotFoundError('upload', uploadKey.id);
  }
  return readImageFile(context, uploadKey);
}

/**
 * Links `imageUrls` to a record. `attachment` is `{ recordType, recordId, capability }`; members
 * with `capability` can then read the images. The caller must already be able to read each one, so
 * attaching cannot disclose another member's image.
 */
export async function attachUploads(transaction, imageUrls, attachment) {
  for (const uploadKey of imageUrls.map(parseImageUrl)) {
    if (
      uploadKey.businessId !== transaction.businessId ||
      !(await canReadUpload(transaction, uploadKey))
    ) {
      throw new NotFoundError('upload', uploadKey.id);
    }
    await queries.insertAttachment(transaction, uploadKey.id, attachment);
  }
}
