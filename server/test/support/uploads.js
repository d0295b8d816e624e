import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { readSuccessBody } from './requests.js';

/** Returns a sharp pipeline of one colour. */
export function createImage({ width = 40, height = 30 } = {}) {
  return sharp({
    create: { width, height, channels: 3, background: 'tomato' },
  });
}

/** Sends `POST /uploads` as the member that `business` acts as. Resolves to `{ status, body }`. */
export async function postUpload(business, { id = randomUUID(), bytes } = {}) {
  const content = bytes ?? (await createImage().jpeg().toBuffer());
  const form = new FormData();
  form.append('id', id);
  form.append('file', new File([content], 'photo.jpg', { type: 'image/jpeg' }));
  const response = await business.app.fetchResponse('/uploads', {
    method: 'POST',
    headers: business.headers,
    body: form,
  });
  return { status: response.status, body: await response.json() };
}

/** Resolves to `{ id, url }`. */
export function createUpload(business, overrides) {
  return readSuccessBody(postUpload(business, overrides));
}
