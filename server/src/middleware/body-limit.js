import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../errors.js';

const MAX_JSON_BYTES = 1024 * 1024;

export const limitJsonBody = bodyLimit({
  maxSize: MAX_JSON_BYTES,
  onError() {
    throw new ApiError(
      413,
      'body_too_large',
      `request body exceeds ${MAX_JSON_BYTES} bytes`,
    );
  },
});
