import { bodyLimit } from 'hono/body-limit';
import { ApiError } from '../errors.js';

const MAX_JSON_BYTES = 1024 * 1024;
// Allows for the boundaries, part headers and text fields around the file.
const MULTIPART_OVERHEAD_BYTES = 2048;

function createBodyLimit(maxSize, code, message) {
  const limitStreamedBody = bodyLimit({
    maxSize,
    onError(honoContext) {
      // The rest of the body stays unread, so the connection cannot carry another request.
      honoContext.header('Connection', 'close');
      throw new ApiError(413, code, message);
    },
  });
  // bodyLimit opens `request.body` as a web stream, which is slow and keeps Node from discarding a
  // refused body. A declared length needs no stream, because Node's HTTP parser enforces it.
  return (honoContext, next) => {
    const contentLength = honoContext.req.header('content-length');
    if (contentLength === undefined) {
      return limitStreamedBody(honoContext, next);
    }
    if (Number(contentLength) > maxSize) {
      throw new ApiError(413, code, message);
    }
    return next();
  };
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
