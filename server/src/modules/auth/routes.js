import { z } from '@hono/zod-openapi';
import { getClientAddress } from '../../http/client-address.js';
import { phoneInputSchema } from '../../http/schemas.js';
import { sendAuthCode } from './codes.js';
import { revokeSession } from './sessions.js';

export const authRoutes = [
  {
    method: 'post',
    path: '/auth/code',
    operationId: 'sendAuthCode',
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: z.object({ phone: phoneInputSchema }),
    handle: (context, { body, honoContext }) =>
      sendAuthCode(context, {
        phone: body.phone,
        clientAddress: getClientAddress(
          honoContext,
          context.config.TRUSTED_PROXY_COUNT,
        ),
      }),
  },
  {
    method: 'delete',
    path: '/auth/session',
    operationId: 'revokeSession',
    summary: 'Revoke the bearer token',
    access: 'user',
    handle: revokeSession,
  },
];
