import { ApiError } from '../errors.js';
import {
  isSignatureValid,
  SIGNATURE_HEADER,
  TIMESTAMP_HEADER,
} from '../providers/signature.js';

/** Requires the signature of one of `providerNames`, and adds that `providerName` to the context. */
export function createWebhookSignatureMiddleware(providerNames) {
  return async (honoContext, next) => {
    const context = honoContext.get('context');
    const request = {
      timestamp: honoContext.req.header(TIMESTAMP_HEADER),
      signature: honoContext.req.header(SIGNATURE_HEADER),
      body: await honoContext.req.bytes(),
    };
    const providerName = providerNames.find(name => {
      const gateway = context.config.gateways[name];
      return gateway && isSignatureValid(gateway.secret, request);
    });
    if (!providerName) {
      throw new ApiError(
        401,
        'unauthenticated',
        `${SIGNATURE_HEADER} or ${TIMESTAMP_HEADER} is missing, invalid or expired`,
      );
    }
    honoContext.set('context', { ...context, providerName });
    await next();
  };
}
