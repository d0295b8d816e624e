// A bank gateway that times out, fails and reports late, and knows which money it has taken.
import { delay } from 'es-toolkit';
import { createSignedHeaders } from '../src/providers/signature.js';
import { startLocalGateway } from '../test/support/production-server.js';

const sendStatus = status => response =>
  response.end(JSON.stringify({ status }));

/** New collections take these in turn. `webhooks` are the statuses that follow `sendReply`. */
const BEHAVIOURS = [
  {
    name: 'timeout, then success',
    sendReply: response =>
      new Promise(resolve => response.on('close', resolve)),
    webhooks: ['succeeded'],
  },
  {
    name: 'reset, then success',
    sendReply: response => response.destroy(),
    webhooks: ['succeeded'],
  },
  {
    name: 'repeated success',
    sendReply: sendStatus('succeeded'),
    webhooks: ['succeeded', 'succeeded'],
  },
  {
    name: 'results out of order',
    sendReply: sendStatus('pending'),
    webhooks: ['failed', 'succeeded', 'failed'],
  },
  {
    name: 'success before the reply',
    sendReply: response => setTimeout(sendStatus('pending'), 1500, response),
    webhooks: ['succeeded'],
  },
  { name: 'decline', sendReply: sendStatus('pending'), webhooks: ['failed'] },
  { name: 'no result', sendReply: sendStatus('pending'), webhooks: [] },
];
const WEBHOOK_DELAY_MS = 300;

/** Sends its webhooks through `transport`, and adds each delivery's promise to `backgroundTasks`. */
export async function startBank(
  resources,
  { secret, transport, backgroundTasks, countEvent },
) {
  const behavioursByRef = new Map();

  async function processCollection(response, providerRef) {
    const { sendReply, webhooks } = behavioursByRef.get(providerRef);
    await sendReply(response);
    for (const status of webhooks) {
      await delay(WEBHOOK_DELAY_MS);
      const body = { providerRef, status };
      await transport.sendUntilAnswered({
        path: '/hooks/collection',
        headers: createSignedHeaders(secret, JSON.stringify(body)),
        body,
      });
    }
  }

  const gateway = await startLocalGateway((response, body) => {
    const { providerRef } = JSON.parse(body);
    if (!behavioursByRef.has(providerRef)) {
      const behaviour = BEHAVIOURS[behavioursByRef.size % BEHAVIOURS.length];
      behavioursByRef.set(providerRef, behaviour);
      countEvent(`bank: ${behaviour.name}`);
    }
    backgroundTasks.push(processCollection(response, providerRef));
  });
  resources.defer(gateway.stopGateway);
  return {
    url: new URL(gateway.url).origin,
    listPaidRefs: () =>
      [...behavioursByRef]
        .filter(([, { webhooks }]) => webhooks.includes('succeeded'))
        .map(([providerRef]) => providerRef),
  };
}
