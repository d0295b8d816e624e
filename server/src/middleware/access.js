import { assertCapability } from '../authorization.js';
import { ApiError } from '../errors.js';
import { getClientAddress } from '../http/client-address.js';
import { idSchema } from '../http/schemas.js';
import { findSession } from '../modules/auth/sessions.js';

async function authorizeRequest(honoContext, token, access) {
  const context = honoContext.get('context');
  const businessId = idSchema.safeParse(
    honoContext.req.header('x-business-id'),
  ).data;
  const session =
    token &&
    (await context.requestLimits.runSessionLookup(
      getClientAddress(honoContext, context.config.TRUSTED_PROXY_COUNT),
      () => findSession(context, token, businessId),
    ));
  if (!session) {
    throw new ApiError(
      401,
      'unauthenticated',
      'Authorization has no valid bearer token',
    );
  }
  const { userId, tokenHash, permission } = session;
  if (access === 'user') {
    return { ...context, userId, tokenHash };
  }
  if (!businessId) {
    throw new ApiError(
      400,
      'invalid_input',
      'X-Business-Id is missing or is not a UUID',
    );
  }
  if (!permission) {
    throw new ApiError(
      403,
      'not_a_member',
      `user is not a member of business (${businessId})`,
    );
  }
  assertCapability(session, access);
  return { ...context, userId, businessId, permission };
}

/** Enforces a route's `access`, and adds the caller's identity to the request's context. */
export function createAccessMiddleware(access) {
  return (honoContext, next) => {
    if (access === 'public') {
      return next();
    }
    const token = honoContext.req
      .header('authorization')
      ?.match(/^Bearer (\S+)$/i)?.[1];
    const { requestLimits } = honoContext.get('context');
    return requestLimits.runRequest(token, async () => {
      const context = await authorizeRequest(honoContext, token, access);
      honoContext.set('context', context);
      await next();
    });
  };
}
