import { z } from '@hono/zod-openapi';
import { errorSchema } from '../http/schemas.js';
import { limitJsonBody } from '../middleware/body-limit.js';
import { createWebhookSignatureMiddleware } from '../middleware/webhook-signature.js';
import {
  SIGNATURE_HEADER,
  TIMESTAMP_HEADER,
  TIMESTAMP_TOLERANCE_SECONDS,
} from '../providers/signature.js';
import { addOperation } from './add-operation.js';

const SIGNATURE_PARAMETERS = Object.entries({
  [TIMESTAMP_HEADER]: `Unix time in seconds, within ${TIMESTAMP_TOLERANCE_SECONDS} s of the server's clock`,
  [SIGNATURE_HEADER]:
    "Hexadecimal HMAC-SHA256 of `<timestamp>.<raw body>`, keyed with the gateway's secret",
}).map(([name, description]) => ({
  in: 'header',
  name,
  description,
  required: true,
  schema: { type: 'string' },
}));

function describeJson(description, schema) {
  return { description, content: { 'application/json': { schema } } };
}

/**
 * Adds a provider's webhook to `app` and to its OpenAPI document. `signedBy` lists the providers
 * that may call it, and `handle(context, { body })` gets the caller as `context.providerName`.
 * `access` is `public`, because the caller has no session.
 */
export function registerWebhookRoute(
  app,
  { access, signedBy, body, handle, ...operation },
) {
  addOperation(
    app,
    {
      ...operation,
      'x-access': access,
      security: [],
      parameters: SIGNATURE_PARAMETERS,
      middleware: [limitJsonBody, createWebhookSignatureMiddleware(signedBy)],
      request: { body: { ...describeJson('Event', body), required: true } },
      responses: {
        200: describeJson(
          'Applied, or ignored as a repeated or outdated event',
          z.object({}),
        ),
        401: describeJson('Invalid signature or timestamp', errorSchema),
        default: describeJson('Error', errorSchema),
      },
    },
    async honoContext => {
      const context = honoContext.get('context');
      await context.requestLimits.runWebhookHandler(context.providerName, () =>
        handle(context, { body: honoContext.req.valid('json') }),
      );
      return honoContext.json({}, 200);
    },
  );
}
