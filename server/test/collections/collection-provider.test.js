import { expect, onTestFinished, test, vi } from 'vitest';
import { createCollectionProvider } from '../../src/providers/collection-provider.js';
import { isSignatureValid } from '../../src/providers/signature.js';
import { startLocalGateway } from '../support/production-server.js';

const SECRET = 'b'.repeat(32);
const DETAILS = {
  providerRef: 'REF1',
  orderNumber: 'S270109-001',
  expiresAt: '2027-01-08T20:30:00.000Z',
  payee: { businessId: 'business-1', name: '陈记蔬菜', merchantNo: 'M100' },
};

/** The gateway never answers when `reply` is null. */
async function startProvider(reply, { status = 200, timeoutMs } = {}) {
  const sendReply = vi.fn(
    response => reply && response.writeHead(status).end(JSON.stringify(reply)),
  );
  const { port, requests, stopGateway } = await startLocalGateway(sendReply);
  onTestFinished(stopGateway);
  const provider = createCollectionProvider({
    url: `http://127.0.0.1:${port}/bank`,
    secret: SECRET,
    timeoutMs,
  });
  return {
    provider,
    requestCollection: () =>
      provider.createCollection('trade-1', 43500, DETAILS),
    getRequest() {
      const { url, headers } = sendReply.mock.lastCall[0].req;
      return { url, headers, body: requests[0].body };
    },
  };
}

test('posts the documented request', async () => {
  const { requestCollection, getRequest } = await startProvider({
    status: 'pending',
  });

  await requestCollection();

  expect(getRequest().url).toBe('/bank/collections');
  expect(JSON.parse(getRequest().body)).toEqual({
    ...DETAILS,
    tradeId: 'trade-1',
    amountCents: 43500,
    currency: 'CNY',
  });
});

test('signs the request', async () => {
  const { requestCollection, getRequest } = await startProvider({
    status: 'pending',
  });

  await requestCollection();

  const { headers, body } = getRequest();
  expect(
    isSignatureValid(SECRET, {
      timestamp: headers['x-dawnstall-timestamp'],
      signature: headers['x-dawnstall-signature'],
      body,
    }),
  ).toBe(true);
});

test.each([
  { status: 'pending', paymentUrl: 'https://bank.example/pay/REF1' },
  { status: 'failed', message: '账户已冻结' },
])('returns a reply with status $status', async reply => {
  const { requestCollection } = await startProvider(reply);

  expect(await requestCollection()).toEqual(reply);
});

test('accepts a reply with an empty message', async () => {
  const { requestCollection } = await startProvider({
    status: 'pending',
    message: '',
  });

  expect(await requestCollection()).toEqual({
    status: 'pending',
    message: null,
  });
});

test.each([
  ['an unknown status', { status: 'paid' }, {}, /status/],
  [
    'a paymentUrl without HTTPS',
    { status: 'pending', paymentUrl: 'tel:95588' },
    {},
    /paymentUrl/,
  ],
  ['an HTTP error', {}, { status: 502 }, /502/],
  ['a timeout', null, { timeoutMs: 100 }, /timeout/],
])('rejects on %s', async (description, reply, options, expectedMessage) => {
  const { requestCollection } = await startProvider(reply, options);

  await expect(requestCollection()).rejects.toThrow(expectedMessage);
});

test('closes a collection by providerRef', async () => {
  const { provider, getRequest } = await startProvider({});

  await provider.closeCollection('REF1');

  expect(getRequest()).toMatchObject({
    url: '/bank/collections/close',
    body: '{"providerRef":"REF1"}',
  });
});
