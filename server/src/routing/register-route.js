import { z } from '@hono/zod-openapi';
import { getCallerKey } from '../http/request-limits.js';
import { errorSchema } from '../http/schemas.js';
import { createAccessMiddleware } from '../middleware/access.js';
import {
  createMultipartLimit,
  limitJsonBody,
} from '../middleware/body-limit.js';
import { addOperation } from './add-operation.js';

const BUSINESS_HEADER = {
  in: 'header',
  name: 'X-Business-Id',
  required: true,
  schema: { type: 'string', format: 'uuid' },
};

const RAW_BODY_SCHEMA = { type: 'string', format: 'binary' };

function describeContent(description, schema, mediaType = 'application/json') {
  return { description, content: { [mediaType]: { schema } } };
}

function describeRequestBody({ body, multipart }) {
  const content = multipart
    ? describeContent('Request', multipart.schema, 'multipart/form-data')
    : body && describeContent('Request', body);
  return content && { ...content, required: true };
}

/**
 * Adds a route to `app` and to its OpenAPI document.
 *
 * - `access` is `public`, `user` (any signed-in user) or the capability that a member needs.
 * - `params`, `query`, `body` and `response` are zod schemas.
 * - `multipart` (`{ schema, maxFileBytes }`) replaces the JSON `body` with a form.
 * - `responseMediaType` replaces the JSON `response` with bytes or text of that type.
 * - `isSlow` marks a handler that waits for a provider, or processes a file.
 * - `handle(context, { params, query, body, honoContext })` returns the response body. It may set
 *   headers or another status on `honoContext`.
 */
export function registerRoute(app, route) {
  const {
    access,
    params,
    query,
    body,
    multipart,
    response = z.object({}),
    responseMediaType,
    status = 200,
    isSlow = false,
    handle,
    ...operation
  } = route;
  const isInsideBusiness = access !== 'public' && access !== 'user';
  addOperation(
    app,
    {
      ...operation,
      'x-access': access,
      security: access === 'public' ? [] : [{ bearerAuth: [] }],
      parameters: isInsideBusiness ? [BUSINESS_HEADER] : [],
      middleware: [
        createAccessMiddleware(access),
        ...(body ? [limitJsonBody] : []),
        ...(multipart ? [createMultipartLimit(multipart.maxFileBytes)] : []),
      ],
      request: {
        params,
        query,
        body: describeRequestBody(route),
      },
      responses: {
        [status]: responseMediaType
          ? describeContent('Success', RAW_BODY_SCHEMA, responseMediaType)
          : describeContent('Success', response),
        default: describeContent('Error', errorSchema),
      },
    },
    async honoContext => {
      honoContext.status(status);
      const context = {
        ...honoContext.get('context'),
        operationId: route.operationId,
      };
      const request = {
        params: honoContext.req.valid('param'),
        query: honoContext.req.valid('query'),
        body: honoContext.req.valid(multipart ? 'form' : 'json'),
        honoContext,
      };
      const { runHandler, runSlowHandler } = context.requestLimits;
      const runLimited = isSlow ? runSlowHandler : runHandler;
      const result = await runLimited(getCallerKey(context, honoContext), () =>
        handle(context, request),
      );
      if (responseMediaType) {
        return honoContext.body(result, {
          headers: {
            'Content-Type': responseMediaType,
            'X-Content-Type-Options': 'nosniff',
          },
        });
      }
      return honoContext.json(result ?? {});
    },
  );
}
