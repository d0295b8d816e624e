// Keeps one caller from taking every pooled connection of this process. See docs/limits.md.
import { getClientAddress } from './client-address.js';
import { createConcurrencyLimit } from './concurrency-limit.js';

const MAX_REQUESTS_PER_TOKEN = 16;
const MAX_QUEUE_SIZE = 200;
// A whole market can share one address.
const MAX_ADDRESS_QUEUE_SIZE = 2_000;

export function createRequestLimits(config) {
  const queueTimeoutMs = config.REQUEST_QUEUE_TIMEOUT_MS;
  const handlerOptions = {
    concurrency: Math.ceil(config.DATABASE_POOL_SIZE / 4),
    maxQueueSize: MAX_QUEUE_SIZE,
    queueTimeoutMs,
  };
  return {
    /** Keyed by bearer token. It spans the whole request, so it also bounds the buffered bodies. */
    runRequest: createConcurrencyLimit({
      name: 'requests_per_token',
      concurrency: MAX_REQUESTS_PER_TOKEN,
      maxQueueSize: MAX_QUEUE_SIZE,
      queueTimeoutMs,
    }),
    /** Keyed by client address, because an invalid token identifies nobody. */
    runSessionLookup: createConcurrencyLimit({
      name: 'session_lookups_per_address',
      concurrency: Math.ceil(config.DATABASE_POOL_SIZE / 2),
      maxQueueSize: MAX_ADDRESS_QUEUE_SIZE,
      queueTimeoutMs,
    }),
    /** Keyed by `getCallerKey`. It starts after validation, so a slow body holds no slot. */
    runHandler: createConcurrencyLimit({
      ...handlerOptions,
      name: 'handlers_per_caller',
    }),
    /** `runHandler` for a route with `isSlow`, so that its waits hold none of the slots for sales. */
    runSlowHandler: createConcurrencyLimit({
      ...handlerOptions,
      name: 'slow_handlers_per_caller',
    }),
    /** Keyed by provider. A gateway may treat any 4xx status as final, so the refusal is a 503. */
    runWebhookHandler: createConcurrencyLimit({
      ...handlerOptions,
      name: 'webhooks_per_provider',
      refusalStatus: 503,
    }),
  };
}

/** Uses only verified identities, so that nobody can fill another business's queue. */
export function getCallerKey(context, honoContext) {
  const { businessId, userId, operationId, config } = context;
  if (businessId) {
    return `business:${businessId}`;
  }
  return userId
    ? `user:${userId}`
    : `${operationId}:${getClientAddress(honoContext, config.TRUSTED_PROXY_COUNT)}`;
}
