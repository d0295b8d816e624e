import { z } from '@hono/zod-openapi';
import { idSchema } from '../../http/schemas.js';

const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const IMAGE_URL = new RegExp(`^/uploads/(${UUID_PATTERN})/(${UUID_PATTERN})$`);

/** The URL is relative to the server, so stored records survive a change of its address. */
export function formatImageUrl({ businessId, id }) {
  return `/uploads/${businessId}/${id}`;
}

export function parseImageUrl(imageUrl) {
  const [, businessId, id] = imageUrl.match(IMAGE_URL);
  return { businessId, id };
}

export const imageUrlSchema = z
  .string()
  .regex(IMAGE_URL, 'expected a url returned by POST /uploads')
  .openapi('ImageUrl');

export const uploadKeySchema = z.object({ businessId: idSchema, id: idSchema });

export const uploadInputSchema = z
  .object({
    id: idSchema,
    file: z.file().openapi({ type: 'string', format: 'binary' }),
  })
  .openapi('UploadInput');

export const uploadSchema = z
  .object({ id: idSchema, url: imageUrlSchema })
  .openapi('Upload');
