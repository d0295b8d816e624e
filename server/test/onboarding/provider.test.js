import { createHmac } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { createOnboardingProvider } from '../../src/providers/onboarding-provider.js';
import { startLocalGateway } from '../support/production-server.js';

const SECRET = 'onboarding-secret';

/** Submits to a local gateway that answers with `sendReply(response)`. Resolves to its request. */
async function submitToGateway(sendReply, timeoutMs) {
  let path;
  const { port, requests, stopGateway } = await startLocalGateway(response => {
    path = response.req.url;
    sendReply(response);
  });
  onTestFinished(stopGateway);
  const url = `http://127.0.0.1:${port}/v1`;
  await createOnboardingProvider({ url, secret: SECRET, timeoutMs }).submit(
    [{ type: 'id_front', image: Buffer.from('jpeg') }],
    { submissionId: 's1' },
  );
  return { ...requests[0], path };
}

const sendAcknowledgement = response => response.end('{"submissionId":"s1"}');

test('posts the application with Base64 images', async () => {
  const { path, body } = await submitToGateway(sendAcknowledgement);

  expect(path).toBe('/v1/submissions');
  expect(JSON.parse(body)).toEqual({
    submissionId: 's1',
    documents: [{ type: 'id_front', image: 'anBlZw==' }],
  });
});

test('signs the request', async () => {
  const { headers, body } = await submitToGateway(sendAcknowledgement);

  expect(headers['x-dawnstall-signature']).toBe(
    createHmac('sha256', SECRET)
      .update(`${headers['x-dawnstall-timestamp']}.${body}`)
      .digest('hex'),
  );
});

test.each([
  ['status 500', response => response.writeHead(500).end(), /status 500/],
  [
    'a reply about another submission',
    response => response.end('{"submissionId":"s2"}'),
    /submissionId/,
  ],
])('rejects %s', async (_name, sendReply, expectedMessage) => {
  await expect(submitToGateway(sendReply)).rejects.toThrow(expectedMessage);
});

test('rejects after timeoutMs', async () => {
  await expect(submitToGateway(() => {}, 50)).rejects.toThrow(/timeout/);
});

test('omits a reply that is not JSON from the error message', async () => {
  await expect(
    submitToGateway(response => response.end('ID 370783198001010016')),
  ).rejects.toThrow(/^gateway \([\d.:]+\) answered with invalid JSON$/);
});
