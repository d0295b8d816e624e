import { IMAGE_MEDIA_TYPE, MAX_IMAGE_BYTES } from '@dawnstall/domain/images';
import { uploadInputSchema, uploadKeySchema, uploadSchema } from './schemas.js';
import { createUpload, readUpload } from './service.js';

const CACHE_SECONDS = 30 * 24 * 60 * 60;

export const uploadRoutes = [
  {
    method: 'post',
    path: '/uploads',
    operationId: 'createUpload',
    summary: 'Upload a JPEG of at most 3 MB and 1600 px on its long edge',
    access: 'trade',
    multipart: { schema: uploadInputSchema, maxFileBytes: MAX_IMAGE_BYTES },
    response: uploadSchema,
    status: 201,
    isSlow: true,
    handle: (context, { body }) => createUpload(context, body),
  },
  {
    method: 'get',
    path: '/uploads/{businessId}/{id}',
    operationId: 'readUpload',
    summary:
      'Read an image, as its uploader, a member who may see its record, or a buyer of the goods that it certifies',
    access: 'user',
    params: uploadKeySchema,
    responseMediaType: IMAGE_MEDIA_TYPE,
    async handle(context, { params, honoContext }) {
      const { bytes, isCacheable } = await readUpload(context, params);
      honoContext.header(
        'Cache-Control',
        isCacheable
          ? `private, max-age=${CACHE_SECONDS}, immutable`
          : 'private, no-store',
      );
      honoContext.header('Vary', 'Authorization');
      return bytes;
    },
  },
];
