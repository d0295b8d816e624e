import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { InputError } from '@dawnstall/domain/errors';
import {
  MAX_IMAGE_BYTES,
  MAX_IMAGE_EDGE_PIXELS,
} from '@dawnstall/domain/images';
import { limitAsync } from 'es-toolkit';
import sharp from 'sharp';
import { ApiError } from '../../errors.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const JPEG_QUALITY = 85;
// Leaves two of libuv's four threads to file access and DNS lookups.
const ENCODING_CONCURRENCY = 2;

const encodeJpeg = limitAsync(
  image => image.autoOrient().jpeg({ quality: JPEG_QUALITY }).toBuffer(),
  ENCODING_CONCURRENCY,
);

function rejectInvalidImage() {
  throw new InputError('image_invalid', 'file is not a complete JPEG image');
}

/** Validates `bytes` and re-encodes them upright, which drops EXIF, GPS and any appended data. */
export async function sanitizeJpeg(bytes) {
  if (bytes.length > MAX_IMAGE_BYTES) {
    throw new ApiError(
      413,
      'file_too_large',
      `file (${bytes.length} bytes) exceeds ${MAX_IMAGE_BYTES} bytes`,
    );
  }
  // Checked first, so that no other format's decoder reads the input.
  if (!JPEG_SIGNATURE.equals(bytes.subarray(0, JPEG_SIGNATURE.length))) {
    rejectInvalidImage();
  }
  const image = sharp(bytes);
  const { width, height } = await image.metadata().catch(rejectInvalidImage);
  if (Math.max(width, height) > MAX_IMAGE_EDGE_PIXELS) {
    throw new InputError(
      'image_dimensions_exceeded',
      `long edge of file (${width}x${height}) exceeds ${MAX_IMAGE_EDGE_PIXELS} px`,
    );
  }
  return encodeJpeg(image).catch(rejectInvalidImage);
}

function getImagePath({ config }, { businessId, id }) {
  return join(config.UPLOAD_DIRECTORY, businessId, `${id}.jpg`);
}

/** Throws a 507, and leaves no partial file, when the directory is full or unwritable. */
export async function writeImageFile(context, uploadKey, bytes) {
  const path = getImagePath(context, uploadKey);
  try {
    await mkdir(dirname(path), { recursive: true, mode: 0o700 });
    await writeFile(path, bytes, { mode: 0o600, flush: true });
  } catch (error) {
    context.logger.error({ err: error }, 'cannot write to UPLOAD_DIRECTORY');
    await Promise.allSettled([removeImageFile(context, uploadKey)]);
    throw new ApiError(
      507,
      'upload_storage_unavailable',
      `upload directory is full or unwritable (${error.code})`,
    );
  }
}

export function readImageFile(context, uploadKey) {
  return readFile(getImagePath(context, uploadKey));
}

export function removeImageFile(context, uploadKey) {
  return rm(getImagePath(context, uploadKey), { force: true });
}
