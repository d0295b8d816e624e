import { expect, test } from 'vitest';
import { pool } from '../support/app.js';
import { createTestMember } from '../support/businesses.js';
import {
  collectEvents,
  createSubscribedBusiness,
  joinChannel,
  startSocketServer,
  waitUntil,
} from '../support/realtime.js';
import { createProduct } from '../support/trades.js';

function terminateListenConnection() {
  return pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1`,
    [`dawnstall_listener_${process.pid}`],
  );
}

test('closes sockets on shutdown', async () => {
  const { server, subscription } = await createSubscribedBusiness();
  const closeEvent = new Promise(resolve =>
    subscription.socket.onClose(resolve),
  );

  await server.stopServer();

  expect((await closeEvent).code).toBe(1001);
});

test('rejoins and receives events after a server restart', async () => {
  const { business, server, subscription } = await createSubscribedBusiness();

  await server.stopServer();
  await startSocketServer(business, server.port);
  await waitUntil(() => subscription.replies.length === 2);
  await createProduct(business);

  expect(subscription.replies).toEqual(['ok', 'ok']);
  expect(await collectEvents(subscription)).toContainEqual({
    name: 'records_changed',
    ids: {},
  });
});

test('requests a resync and resumes after PostgreSQL drops the LISTEN connection', async () => {
  const { business, subscription } = await createSubscribedBusiness();

  await terminateListenConnection();
  await waitUntil(() => subscription.events.length > 0);
  await createProduct(business);

  const events = await collectEvents(subscription);
  expect(events.map(event => event.name)).toEqual([
    'resync_required',
    'records_changed',
  ]);
});

test('ends the channel of a member whose removal event was lost', async () => {
  const { business, server, subscription } = await createSubscribedBusiness();
  const clerk = await createTestMember(business, 'clerk');
  await collectEvents(subscription);
  const { channel, events } = await joinChannel(server, clerk);
  await pool.query(`UPDATE members SET status = 'removed' WHERE user_id = $1`, [
    clerk.user.id,
  ]);

  await terminateListenConnection();

  await waitUntil(() => channel.state === 'closed');
  expect(events).toEqual([]);
});
