import { z } from '@hono/zod-openapi';
import { createAccessMiddleware } from '../middleware/access.js';
import { limitJsonBody } from '../middleware/body-limit.js';
import { errorSchema } from './schemas.js';

const BUSINESS_HEADER = {
  in: 'header',
  name: 'X-Business-Id',
  required: true,
  schema: { type: 'string', format: 'uuid' },
};

function describeJson(description, schema) {
  return { description, content: { 'application/json': { schema } } };
}

/**
 * Adds a JSON route to `app` and to its OpenAPI document.
 *
 * - `access` is `public`, `user` (any signed-in user) or the capability that a member needs.
 * - `params`, `query`, `body` and `response` are zod schemas.
 * - `handle(context, { params, query, body, honoContext })` returns the response body.
 */
export function registerRoute(app, route) {
  const {
    access,
    params,
    query,
    body,
    response = z.object({}),
    status = 200,
    handle,
    ...operation
  } = route;
  const isInsideBusiness = access !== 'public' && access !== 'user';
  app.openapi(
    {
      ...operation,
      'x-access': access,
      security: access === 'public' ? [] : [{ bearerAuth: [] }],
      parameters: isInsideBusiness ? [BUSINESS_HEADER] : [],
      middleware: [
        createAccessMiddleware(access),
        ...(body ? [limitJsonBody] : []),
      ],
      request: {
        params,
        query,
        body: body && { ...describeJson('Request', body), required: true },
      },
      responses: {
        [status]: describeJson('Success', response),
        default: describeJson('Error', errorSchema),
      },
    },
    async honoContext => {
      const result = await handle(honoContext.get('context'), {
        params: honoContext.req.valid('param'),
        query: honoContext.req.valid('query'),
        body: honoContext.req.valid('json'),
        honoContext,
      });
      return honoContext.json(result ?? {}, status);
    },
  );
}
