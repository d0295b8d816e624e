import { expect, onTestFinished, test } from 'vitest';
import { createMarketProvider } from '../../src/providers/market-provider.js';
import { startLocalGateway } from '../support/production-server.js';

const APPOINTMENT = {
  reference: 'reference-1',
  plate: '鲁V12345',
  certImage: Buffer.from('cert'),
  originImage: Buffer.from('origin'),
};

async function connectMarket(replyText, timeoutMs) {
  const paths = [];
  const gateway = await startLocalGateway(response => {
    paths.push(response.req.url);
    if (replyText) {
      response.end(replyText);
    }
  });
  onTestFinished(gateway.stopGateway);
  const url = `http://127.0.0.1:${gateway.port}/v1/`;
  return {
    paths,
    requests: gateway.requests,
    ...createMarketProvider({ url, secret: 'm'.repeat(32), timeoutMs }),
  };
}

test('submits an appointment with base64 images', async () => {
  const market = await connectMarket('{"providerRef":"EM-1"}');

  const reply = await market.submitAppointment(APPOINTMENT);

  expect(reply).toEqual({ providerRef: 'EM-1' });
  expect(market.paths).toEqual(['/v1/appointments']);
  expect(JSON.parse(market.requests[0].body)).toEqual({
    ...APPOINTMENT,
    certImage: 'Y2VydA==',
    originImage: 'b3JpZ2lu',
  });
});

test('cancels an appointment by reference', async () => {
  const market = await connectMarket('{}');

  await market.cancelAppointment(APPOINTMENT);

  expect(market.paths).toEqual(['/v1/appointments/cancel']);
  expect(market.requests[0].body).toBe('{"reference":"reference-1"}');
});

test.each([
  ['{}', /providerRef/],
  ['<html>', /invalid JSON/],
])('rejects the reply %s', async (replyText, expectedMessage) => {
  const market = await connectMarket(replyText);

  await expect(market.submitAppointment(APPOINTMENT)).rejects.toThrow(
    expectedMessage,
  );
});

test('times out without a reply', async () => {
  const market = await connectMarket(null, 100);

  await expect(market.submitAppointment(APPOINTMENT)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
