import { hash } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@dawnstall/domain/dates';
import { hasCapability } from '@dawnstall/domain/permissions';
import { createIdempotently } from '../../db/transactions.js';
import { ApiError, NotFoundError } from '../../errors.js';
import { findConsignorUploadAccess } from './consignor-queries.js';
import { readImageFile, sanitizeJpeg, writeImageFile } from './image-files.js';
import * as queries from './queries.js';
import { findCertificateAccess } from './recipient-queries.js';
import { formatImageUrl, parseImageUrl } from './schemas.js';

const MAX_DAILY_UPLOAD_COUNT = 300;
// For each member, so that one member cannot block the others for UNATTACHED_LIFETIME_MS.
const MAX_UNATTACHED_UPLOAD_COUNT = 1_000;
// As long as a session lasts, because a queued record attaches its uploads only when it syncs.
const UNATTACHED_LIFETIME_MS = 90 * DAY_MS;

async function assertUploadQuota(transaction) {
  const uploadCount = await queries.countUploadsSince(
    transaction,
    addMilliseconds(transaction.now, -DAY_MS),
  );
  if (uploadCount >= MAX_DAILY_UPLOAD_COUNT) {
    throw new ApiError(
      429,
      'upload_quota_exceeded',
      `uploadCount (${uploadCount}) has reached the quota for 24 hours`,
      { maxCount: MAX_DAILY_UPLOAD_COUNT },
    );
  }
}

async function assertUnattachedLimit(transaction) {
  const uploadCount = await queries.countUnattachedUploads(transaction);
  if (uploadCount >= MAX_UNATTACHED_UPLOAD_COUNT) {
    throw new ApiError(
      429,
      'too_many_unattached_uploads',
      `uploadCount (${uploadCount}) has reached the limit of unattached uploads`,
      { maxCount: MAX_UNATTACHED_UPLOAD_COUNT },
    );
  }
}

export async function createUpload(context, { id, file }) {
  const bytes = Buffer.from(await file.arrayBuffer());
  const sanitizedBytes = await sanitizeJpeg(bytes);
  const uploadKey = { businessId: context.businessId, id };
  const upload = { id, url: formatImageUrl(uploadKey) };
  return createIdempotently(context, {
    operation: 'createUpload',
    content: { id, fileHash: hash('sha256', bytes) },
    async create(transaction) {
      await assertUploadQuota(transaction);
      await assertUnattachedLimit(transaction);
      await queries.insertUpload(transaction, {
        id,
        expiresAt: addMilliseconds(transaction.now, UNATTACHED_LIFETIME_MS),
      });
      // The file is flushed before the row commits, so a committed upload is always readable.
      await writeImageFile(transaction, uploadKey, sanitizedBytes);
      return upload;
    },
    load: () => upload,
  });
}

function canReadUpload(context, access) {
  return (
    Boolean(access) &&
    (access.createdBy === context.userId ||
      access.capabilities.some(capability =>
        hasCapability(access.permission, capability),
      ))
  );
}

/** Tries the caller as a member, as a consignor, then as a buyer of the goods that it certifies. */
async function getUploadAccess(context, uploadKey) {
  for (const findAccess of [
    queries.findUploadAccess,
    findConsignorUploadAccess,
    findCertificateAccess,
  ]) {
    const access = await findAccess(context, uploadKey);
    if (canReadUpload(context, access)) {
      return access;
    }
  }
  throw new NotFoundError('upload', uploadKey.id);
}

export async function readUpload(context, uploadKey) {
  const access = await getUploadAccess(context, uploadKey);
  return {
    bytes: await readImageFile(context, uploadKey),
    isCacheable: access.isCacheable,
  };
}

/**
 * Links `imageUrls` to a record. `attachment` is `{ recordType, recordId, capability }`; members
 * with `capability` can then read the images. The caller must already be able to read each one, so
 * attaching cannot disclose another member's image. `isSensitive: true` forbids caching them.
 */
export async function attachUploads(transaction, imageUrls, attachment) {
  for (const uploadKey of imageUrls.map(parseImageUrl)) {
    if (
      uploadKey.businessId !== transaction.businessId ||
      !canReadUpload(
        transaction,
        await queries.findUploadAccess(transaction, uploadKey),
      )
    ) {
      throw new NotFoundError('upload', uploadKey.id);
    }
    await queries.insertAttachment(transaction, uploadKey.id, attachment);
  }
}

/** Unlinks `imageUrls` from a record. An image that no other record has is then purged. */
export async function detachUploads(transaction, imageUrls, attachment) {
  const uploadIds = imageUrls.map(imageUrl => parseImageUrl(imageUrl).id);
  await queries.deleteAttachments(transaction, uploadIds, attachment);
  await queries.expireUnattachedUploads(transaction, uploadIds);
}
