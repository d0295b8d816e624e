import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createApp } from '../src/app.js';
import { phoneInputSchema } from '../src/http/schemas.js';
import { TEST_LOGINS } from './test-logins.js';

/** Wraps the production app with the `/dev` routes and the CORS headers that the preview needs. */
export function createDevApp(dependencies) {
  const app = createApp(dependencies);
  return new Hono()
    .use(cors({ maxAge: 3600 }))
    .get('/dev/logins', honoContext => honoContext.json(TEST_LOGINS))
    .get('/dev/sms', honoContext => {
      const phone = phoneInputSchema.safeParse(
        honoContext.req.query('phone'),
      ).data;
      const code = dependencies.providers.smsGateway.findCode(phone);
      return code
        ? honoContext.json({ code })
        : honoContext.json(
            {
              code: 'not_found',
              message: `phone (${phone}) has no code`,
              details: {},
            },
            404,
          );
    })
    .all('*', honoContext => app.fetch(honoContext.req.raw, honoContext.env));
}
