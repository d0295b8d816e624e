import { expect, test } from 'vitest';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import {
  collectEvents,
  createSubscribedBusiness,
  joinChannel,
  waitUntil,
} from '../support/realtime.js';
import { createProduct } from '../support/trades.js';

test('accepts the join of a clerk', async () => {
  const { business, server } = await createSubscribedBusiness();

  const { replies } = await joinChannel(
    server,
    await createTestMember(business, 'clerk'),
  );

  expect(replies).toEqual(['ok']);
});

test("refuses a join to another business's channel", async () => {
  const { business, server, subscription } = await createSubscribedBusiness();

  const { replies, events } = await joinChannel(
    server,
    await createTestBusiness(),
    { topic: `trade:${business.id}` },
  );
  await createProduct(business);
  await collectEvents(subscription);

  expect(replies[0]).toBe('not_a_member');
  expect(events).toEqual([]);
});

test.each(['trade:1', 'trade:', 'lobby'])(
  'refuses the topic %s',
  async topic => {
    const { subscription } = await createSubscribedBusiness({ topic });

    expect(subscription.replies[0]).toBe('unknown_topic');
  },
);

test("ends only the removed member's channel", async () => {
  const { business, server, subscription } = await createSubscribedBusiness();
  const clerk = await createTestMember(business, 'clerk');
  await collectEvents(subscription);
  const { channel, events } = await joinChannel(server, clerk);

  await business.delete(`/members/${clerk.memberId}`);
  await waitUntil(() => channel.state === 'closed');
  await createProduct(business);

  expect(await collectEvents(subscription)).toHaveLength(2);
  expect(events.map(event => event.name)).toEqual(['member_removed']);
});

test('closes the socket when its session is revoked', async () => {
  const { business, subscription } = await createSubscribedBusiness();
  const closeEvent = new Promise(resolve =>
    subscription.socket.onClose(resolve),
  );

  await business.delete('/auth/session');

  expect((await closeEvent).reason).toBe('unauthenticated');
});

test('does not broadcast an event that a client pushes', async () => {
  const { subscription } = await createSubscribedBusiness();

  const response = await new Promise(resolve =>
    subscription.channel.push('order_issued', {}).receive('error', resolve),
  );

  expect(response).toEqual({ reason: 'unknown_event' });
  expect(await collectEvents(subscription)).toEqual([]);
});

test('stops delivering after the client leaves', async () => {
  const { business, server, subscription } = await createSubscribedBusiness();
  const { socket, channel, events } = await joinChannel(server, business);

  channel.leave();
  await new Promise(resolve => socket.ping(resolve));
  await createProduct(business);
  await collectEvents(subscription);

  expect(events).toEqual([]);
});
