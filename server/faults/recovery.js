// Checks that processes which outlive a database crash resume all their work. Each check throws on timeout.
import { Socket } from 'phoenix';
import { createHttpClient } from '../test/support/http-businesses.js';
import { createCounterparty } from '../test/support/trades.js';
import { restartDatabase } from './faults.js';
import { waitUntil } from './wait.js';

/** Joins the business's channel on one process. Returns a client of it, with the `eventNames` received. */
async function connectToServer(sockets, { serverUrl }, business) {
  const socket = new Socket(`${serverUrl.replace('http', 'ws')}/socket`, {
    authToken: business.token,
  });
  const eventNames = new Set();
  socket.onMessage(({ event }) => eventNames.add(event));
  socket.connect();
  sockets.defer(() => socket.disconnect());
  const channel = socket.channel(`trade:${business.id}`);
  channel.join();
  await waitUntil('the channel was joined', () => channel.state === 'joined');
  return { ...createHttpClient(business.headers, serverUrl), eventNames };
}

function waitForEvent(clients, name) {
  return waitUntil(`every server process sent event (${name})`, () =>
    clients.every(({ eventNames }) => eventNames.has(name)),
  );
}

/** Ends the 30-minute lifetime of the collections without a result, and lets the job expire them. */
async function waitForExpiryJob({ queryRows, countEvent }) {
  const pendingPayments = "SELECT id FROM payments WHERE status = 'pending'";
  const collections = await queryRows(`
    UPDATE payment_collections SET expires_at = now() WHERE id IN (${pendingPayments}) RETURNING id`);
  await waitUntil(
    'the job expired every pending collection',
    async () => (await queryRows(pendingPayments)).length === 0,
  );
  collections.forEach(() => countEvent('job: collection expired'));
}

export async function assertRecovery(deployment, business, outageMs) {
  const sockets = new DisposableStack();
  try {
    const clients = await Promise.all(
      deployment.servers.map(server =>
        connectToServer(sockets, server, business),
      ),
    );
    await restartDatabase(deployment, 'immediate', outageMs);
    for (const client of clients) {
      await waitUntil(
        'GET /health answered 200',
        async () => (await client.get('/health')).status === 200,
      );
    }
    await waitForEvent(clients, 'resync_required');
    clients.forEach(({ eventNames }) => eventNames.clear());
    await createCounterparty(clients[0], { name: 'New customer' });
    await waitForEvent(clients, 'records_changed');
    await waitForExpiryJob(deployment);
  } finally {
    sockets.dispose();
  }
}
