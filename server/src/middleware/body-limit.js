import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../errors.js';

const MAX_JSON_BYTES = 1024 * 1024;
// Allows for the boundaries, part headers and text fields around the file.
const MULTIPART_OVERHEAD_BYTES = 2048;

function createBodyLimit(maxSize, code, message) {
  const enforceBodyLimit = bodyLimit({
    maxSize,
    onError() {
      throw new ApiError(413, code, message);
    },
  });
  // bodyLimit reads `request.body`, for which the Node adapter builds a `Request` and a web stream.
  // A declared length within the limit needs neither, because Node's HTTP parser enforces it.
  return (honoContext, next) =>
    Number(honoContext.req.header('content-length')) <= maxSize
      ? next()
      : enforceBodyLimit(honoContext, next);
}

export const limitJsonBody = createBodyLimit(
  MAX_JSON_BYTES,
  'body_too_large',
  `request body exceeds ${MAX_JSON_BYTES} bytes`,
);

export function createMultipartLimit(maxFileBytes) {
  return createBodyLimit(
    maxFileBytes + MULTIPART_OVERHEAD_BYTES,
    'file_too_large',
    `file exceeds ${maxFileBytes} bytes`,
  );
}
