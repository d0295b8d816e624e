import { assertCapability } from '../authorization.js';
import { ApiError } from '../errors.js';
import { idSchema } from '../http/schemas.js';
import { findSession } from '../modules/auth/sessions.js';

async function authorizeRequest(context, request, access) {
  const token = request.header('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const businessId = idSchema.safeParse(request.header('x-business-id')).data;
  const session = token && (await findSession(context, token, businessId));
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
  return async (honoContext, next) => {
    if (access !== 'public') {
      const context = await authorizeRequest(
        honoContext.get('context'),
        honoContext.req,
        access,
      );
      honoContext.set('context', context);
    }
    await next();
  };
}
