import { fork } from 'node:child_process';
import { once } from 'node:events';
import { beforeAll, expect, inject, test } from 'vitest';
import { createTestApp } from '../support/app.js';
import { createTestBusiness, createTestMember } from '../support/businesses.js';
import {
  collectEvents,
  joinChannel,
  startSocketServer,
  waitUntil,
} from '../support/realtime.js';
import { createProduct } from '../support/trades.js';

let secondServer;

beforeAll(async () => {
  const childProcess = fork(
    new URL('second-server.js', import.meta.url),
    [inject('databaseUrl')],
    { execArgv: [] },
  );
  [secondServer] = await once(childProcess, 'message');
  return async () => {
    childProcess.disconnect();
    await once(childProcess, 'exit');
  };
}, 60_000);

/** The second process checks sessions against the system clock. */
function createBusinessAtSystemTime() {
  const app = createTestApp();
  app.clock.setInstant(Date.now());
  return createTestBusiness({ app });
}

test('delivers an event to a client of another process', async () => {
  const business = await createBusinessAtSystemTime();
  const subscription = await joinChannel(secondServer, business);
  await collectEvents(subscription);

  await createProduct(business);

  expect(await collectEvents(subscription)).toEqual([
    { name: 'records_changed', ids: {} },
  ]);
});

test("ends a removed member's channels on every process", async () => {
  const business = await createBusinessAtSystemTime();
  const clerk = await createTestMember(business, 'clerk');
  const subscriptions = [
    await joinChannel(await startSocketServer(business), clerk),
    await joinChannel(secondServer, clerk),
  ];

  await business.delete(`/members/${clerk.memberId}`);

  await waitUntil(() =>
    subscriptions.every(({ channel }) => channel.state === 'closed'),
  );
  expect(subscriptions.map(({ events }) => events.at(-1).name)).toEqual([
    'member_removed',
    'member_removed',
  ]);
});
