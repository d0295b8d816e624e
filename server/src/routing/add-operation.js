import { createRoute, z } from '@hono/zod-openapi';
import { once } from 'es-toolkit';
import { validator } from 'hono/validator';
import { ApiError } from '../errors.js';
import { parseInput } from '../middleware/errors.js';

const BODY_FORMATS_BY_MEDIA_TYPE = {
  'application/json': {
    target: 'json',
    contentTypePattern: /^application\/([\w.-]+\+)?json\s*(;|$)/i,
  },
  'multipart/form-data': {
    target: 'form',
    contentTypePattern: /^multipart\/form-data\s*;/i,
  },
};

function createParser(target, schema) {
  const getCompiledSchema = once(() => z.compile(schema));
  return value => parseInput(target, getCompiledSchema(), value);
}

function createBodyValidator({ content }) {
  const [[mediaType, { schema }]] = Object.entries(content);
  const { target, contentTypePattern } = BODY_FORMATS_BY_MEDIA_TYPE[mediaType];
  const parseBody = createParser(target, schema);
  return validator(target, (body, { req }) => {
    // Hono reads a body of another media type as an empty object.
    const contentType = req.header('content-type') ?? '';
    if (!contentTypePattern.test(contentType)) {
      throw new ApiError(
        400,
        'invalid_input',
        `Content-Type (${contentType}) is not ${mediaType}`,
      );
    }
    return parseBody(body);
  });
}

/**
 * Adds `operation` to `app` and to its OpenAPI document. `app.openapi` would parse each request
 * asynchronously, for which zod cannot use a compiled schema.
 */
export function addOperation(app, { middleware, ...operation }, handler) {
  const { query, params, body } = operation.request;
  const validators = [
    query && validator('query', createParser('query', query)),
    params && validator('param', createParser('param', params)),
    body && createBodyValidator(body),
  ].filter(Boolean);
  app.openAPIRegistry.registerPath(operation);
  app.on(
    operation.method,
    createRoute(operation).getRoutingPath(),
    ...middleware,
    ...validators,
    handler,
  );
}
