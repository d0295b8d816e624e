import { Hono } from 'hono';
import { requireRecord } from '../../src/errors.js';
import { phoneInputSchema } from '../../src/http/schemas.js';
import { createFakeSmsGateway } from '../fake-sms-gateway.js';

export function createFake({ onSmsCode }) {
  const smsGateway = createFakeSmsGateway(onSmsCode);
  return {
    providers: { smsGateway },
    routes: new Hono().get('/dev/sms', honoContext => {
      const phone = phoneInputSchema.safeParse(
        honoContext.req.query('phone'),
      ).data;
      return honoContext.json({
        code: requireRecord(smsGateway.findCode(phone), 'code', phone),
      });
    }),
    getConsoleSection: () => ({
      title: 'Sign-in codes',
      description: 'The newest code of each phone that asked for one.',
      columns: ['Phone', 'Code'],
      rows: smsGateway.listRecentCodes().map(cells => ({ cells })),
    }),
  };
}
