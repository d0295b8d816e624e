/** Logs one line for each request. Headers, query strings and bodies are never logged. */
export function createRequestLogMiddleware(logger) {
  return async (honoContext, next) => {
    const startTimeMs = performance.now();
    await next();
    const { userId, businessId } = honoContext.get('context');
    logger.info(
      {
        method: honoContext.req.method,
        path: honoContext.req.path,
        status: honoContext.res.status,
        durationMs: Math.round(performance.now() - startTimeMs),
        userId,
        businessId,
      },
      'request completed',
    );
  };
}
