import { routePath } from 'hono/route';

/**
 * Logs one line for each request. Headers, query strings and bodies are never logged. Neither are
 * path parameters, because an order id leads to the order's public receipt.
 */
export function createRequestLogMiddleware(logger) {
  return async (honoContext, next) => {
    const startTimeMs = performance.now();
    await next();
    const { userId, businessId } = honoContext.get('context');
    logger.info(
      {
        method: honoContext.req.method,
        path: routePath(honoContext, -1),
        status: honoContext.res.status,
        durationMs: Math.round(performance.now() - startTimeMs),
        userId,
        businessId,
      },
      'request completed',
    );
  };
}
