import { createHmac, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createApp, createOpenApiDocument } from '../../src/app.js';
import { createSignedHeaders } from '../../src/providers/signature.js';
import { routes } from '../../src/routes.js';
import { createTestApp } from '../support/app.js';

const app = createTestApp();
const { market, onboarding } = app.context.config.gateways;
const webhookRoutes = routes.filter(route => route.signedBy);
// The reference is unknown, so a request that passes verification gets 404.
const BODY = JSON.stringify(
  {
    reference: randomUUID(),
    sequence: 1,
    status: 'rejected',
    reviewNote: '已过期',
  },
  null,
  2,
);

async function getResponseStatus(headers, body = BODY) {
  return (
    await app.fetchResponse('/hooks/market', { method: 'POST', headers, body })
  ).status;
}

const signBody = (offsetMs = 0) =>
  createSignedHeaders(market.secret, BODY, Date.now() + offsetMs);

test('verifies the documented signature over the raw body', async () => {
  const timestamp = String(Math.floor(Date.now() / 1000) - 200);

  const status = await getResponseStatus({
    'Content-Type': 'application/json',
    'X-Dawnstall-Timestamp': timestamp,
    'X-Dawnstall-Signature': createHmac('sha256', market.secret)
      .update(`${timestamp}.${BODY}`)
      .digest('hex'),
  });

  expect(status).toBe(404);
});

test.each([
  [
    "another provider's secret",
    () => createSignedHeaders(onboarding.secret, BODY),
  ],
  [
    'the signature of another body',
    () => createSignedHeaders(market.secret, `${BODY} `),
  ],
  ['an old timestamp', () => signBody(-360_000)],
  ['a future timestamp', () => signBody(360_000)],
  [
    'a replaced timestamp',
    () => ({
      ...signBody(-360_000),
      'X-Dawnstall-Timestamp': signBody()['X-Dawnstall-Timestamp'],
    }),
  ],
  [
    'a malformed signature',
    () => ({ ...signBody(), 'X-Dawnstall-Signature': 'abc' }),
  ],
])('refuses %s', async (_description, createHeaders) => {
  expect(await getResponseStatus(createHeaders())).toBe(401);
});

test('refuses an oversized body', async () => {
  expect(await getResponseStatus(signBody(), 'x'.repeat(1024 * 1024 + 1))).toBe(
    413,
  );
});

test('refuses the webhook of an unconfigured gateway', async () => {
  const unconfiguredApp = createApp({
    ...app.context,
    config: { ...app.context.config, gateways: {} },
  });

  const response = await unconfiguredApp.request('/hooks/market', {
    method: 'POST',
    headers: signBody(),
    body: BODY,
  });

  expect(response.status).toBe(401);
});

test.each(webhookRoutes)(
  'requires a signature for $path before validating the body',
  async ({ path }) => {
    expect((await app.post(path, {})).status).toBe(401);
  },
);

test('describes the signature headers in OpenAPI', () => {
  const { parameters } = createOpenApiDocument('1').paths['/hooks/market'].post;

  expect(parameters.map(parameter => parameter.name)).toEqual([
    'X-Dawnstall-Timestamp',
    'X-Dawnstall-Signature',
  ]);
});
