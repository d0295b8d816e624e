import { OpenAPIHono } from '@hono/zod-openapi';
import { createDatabase } from './db/database.js';
import { addEventPublishing } from './events.js';
import { createRequestLimits } from './http/request-limits.js';
import { idSchema } from './http/schemas.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errors.js';
import { createRequestLogMiddleware } from './middleware/request-log.js';
import { createChainSigner } from './modules/hash-chain/signer.js';
import { getEventPublisher } from './realtime/publisher.js';
import { routes } from './routes.js';
import { registerRoute } from './routing/register-route.js';
import { registerWebhookRoute } from './routing/register-webhook-route.js';

function createRouter() {
  const router = new OpenAPIHono();
  routes.forEach(route =>
    route.signedBy
      ? registerWebhookRoute(router, route)
      : registerRoute(router, route),
  );
  return router;
}

export function createOpenApiDocument(version) {
  const router = createRouter();
  router.openAPIRegistry.registerComponent('securitySchemes', 'bearerAuth', {
    type: 'http',
    scheme: 'bearer',
  });
  return router.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Dawnstall API', version },
  });
}

/** Returns the first argument of every service function, before a caller's identity is added. */
export function createContext({ pool, config, providers, clock, logger }) {
  const chainSigner = createChainSigner(
    config.CHAIN_SIGNING_KEY,
    config.CHAIN_RETIRED_PUBLIC_KEYS,
  );
  const eventPublisher = getEventPublisher({ pool, logger });
  return {
    db: addEventPublishing(createDatabase(pool), eventPublisher),
    pool,
    config,
    providers,
    clock,
    logger,
    chainSigner,
    eventPublisher,
  };
}

export function createApp(dependencies) {
  const context = {
    ...createContext(dependencies),
    requestLimits: createRequestLimits(dependencies.config),
  };
  return new OpenAPIHono()
    .use((honoContext, next) => {
      const clientId = honoContext.req.header('x-client-id');
      honoContext.set('context', {
        ...context,
        clientId: clientId && idSchema.safeParse(clientId).data,
      });
      return next();
    })
    .use(createRequestLogMiddleware(context.logger))
    .onError(createErrorHandler(context.logger))
    .notFound(rejectUnknownRoute)
    .route('/', createRouter());
}
