// A proxy reuses its connections, so the request after an oversized one can be another user's.
import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { noop } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { createTestApp } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import { startLimitedServer } from './fixtures.js';

const OVERSIZED_BODY = Buffer.alloc(1024 * 1024 + 1);

/** Resolves to the status once the request has released its connection. */
async function sendRequest(url, { body, ...options }) {
  const request = createRequest(url, options).on('error', noop).end(body);
  const [response] = await once(request, 'response');
  response.resume();
  await once(request, 'close');
  return response.statusCode;
}

test('answers the next request on the connection of a body with an oversized Content-Length', async () => {
  const { url } = await startLimitedServer(await createTestBusiness());
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  await sendRequest(`${url}/auth/code`, {
    agent,
    method: 'POST',
    body: OVERSIZED_BODY,
  });

  const status = await sendRequest(`${url}/health`, { agent });

  expect(status).toBe(200);
});

test('closes the connection of an oversized body without Content-Length', async () => {
  const response = await createTestApp().fetchResponse('/auth/code', {
    method: 'POST',
    body: ReadableStream.from([OVERSIZED_BODY]),
    duplex: 'half',
  });

  expect(response.status).toBe(413);
  expect(response.headers.get('Connection')).toBe('close');
});
