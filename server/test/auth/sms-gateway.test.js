import { createHmac } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { createSmsGateway } from '../../src/providers/sms-gateway.js';
import { startLocalGateway } from '../support/production-server.js';

const SECRET = 'g'.repeat(32);
const MESSAGE = {
  phone: '+8613800000009',
  code: '012345',
  expiresInSeconds: 300,
};

async function connectGateway(sendResponse, timeoutMs) {
  const { url, requests, stopGateway } = await startLocalGateway(sendResponse);
  onTestFinished(stopGateway);
  return { requests, ...createSmsGateway({ url, secret: SECRET, timeoutMs }) };
}

test('posts the message as JSON', async () => {
  const gateway = await connectGateway();

  await gateway.sendCode(MESSAGE);

  expect(gateway.requests).toMatchObject([
    {
      headers: { 'content-type': 'application/json' },
      body: '{"phone":"+8613800000009","code":"012345","expiresInSeconds":300}',
    },
  ]);
});

test('signs the timestamp and the body', async () => {
  const gateway = await connectGateway();

  await gateway.sendCode(MESSAGE);

  const [{ headers, body }] = gateway.requests;
  expect(headers['x-dawnstall-timestamp']).toMatch(/^\d{10}$/);
  expect(headers['x-dawnstall-signature']).toBe(
    createHmac('sha256', SECRET)
      .update(`${headers['x-dawnstall-timestamp']}.${body}`)
      .digest('hex'),
  );
});

test("reports a refusal without the gateway's response body", async () => {
  const gateway = await connectGateway(response =>
    response.writeHead(500).end(MESSAGE.code),
  );

  await expect(gateway.sendCode(MESSAGE)).rejects.toThrow(
    /^gateway \(127.0.0.1:\d+\) answered with status 500$/,
  );
});

test('does not follow a redirect', async () => {
  const gateway = await connectGateway(response =>
    response.writeHead(307, { Location: '/other' }).end(),
  );

  await expect(gateway.sendCode(MESSAGE)).rejects.toThrow();
  expect(gateway.requests).toHaveLength(1);
});

test.each([
  ['sends no response', () => {}],
  ['never ends its response', response => response.write('{')],
])('times out when the gateway %s', async (_description, sendResponse) => {
  const gateway = await connectGateway(sendResponse, 100);

  await expect(gateway.sendCode(MESSAGE)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
