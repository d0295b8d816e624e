import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../../errors.js';

export class RateLimitError extends ApiError {
  constructor(limitName, retryAfterMs) {
    const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
    super(
      429,
      'rate_limited',
      `limit (${limitName}) reached; retry in ${retryAfterSeconds} s`,
      {
        retryAfterSeconds,
      },
    );
  }
}

/** Creates a fixed-window limit whose counters are in the database, shared by all processes. */
export function createRateLimit({ pool }, { name, maxCount, windowSeconds }) {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowSeconds,
  });
  return {
    async consumePoint(key) {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes
          ? new RateLimitError(name, rejection.msBeforeNext)
          : rejection;
      }
    },
    refundPoint: key => limiter.reward(key),
  };
}
