import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestApp, pool } from '../support/app.js';
import { createTestUser } from '../support/businesses.js';
import { describeRefusal } from '../support/requests.js';

test('stores only the hash of a token', async () => {
  const user = await createTestUser();
  const token = user.headers.Authorization.replace('Bearer ', '');

  const { rows } = await pool.query(
    'SELECT token_hash FROM sessions WHERE user_id = $1',
    [user.id],
  );

  expect(rows).toEqual([{ token_hash: hash('sha256', token) }]);
});

test('refuses a token after sign-out', async () => {
  const user = await createTestUser();

  await user.delete('/auth/session');

  expect(describeRefusal(await user.get('/profile'))).toBe(
    '401 unauthenticated',
  );
});

test("keeps the user's other session after sign-out", async () => {
  const user = await createTestUser();
  const { app, phone } = user;
  await app.post('/auth/code', { phone });
  const { body } = await app.post('/auth/verify', {
    phone,
    code: app.smsGateway.findCode(phone),
  });
  const otherDevice = app.createClient({
    Authorization: `Bearer ${body.token}`,
  });

  await user.delete('/auth/session');

  expect((await otherDevice.get('/profile')).status).toBe(200);
});

test('expires a session that is unused for 90 days', async () => {
  const user = await createTestUser();

  user.app.clock.setInstant('2027-04-08T20:00Z');

  expect((await user.get('/profile')).status).toBe(401);
});

test('renews a session when the profile is read', async () => {
  const user = await createTestUser();
  user.app.clock.setInstant('2027-04-01T00:00Z');
  await user.get('/profile');

  user.app.clock.setInstant('2027-06-01T00:00Z');

  expect((await user.get('/profile')).status).toBe(200);
});

test.each(['', 'Bearer', 'Bearer unknown', 'Basic abc'])(
  'refuses the Authorization value "%s"',
  async Authorization => {
    const response = await createTestApp()
      .createClient({ Authorization })
      .get('/profile');

    expect(describeRefusal(response)).toBe('401 unauthenticated');
  },
);

test('identifies each of several concurrent requests by its own token', async () => {
  const app = createTestApp();
  const users = [await createTestUser(app), await createTestUser(app)];
  const unknownClient = app.createClient({ Authorization: 'Bearer unknown' });

  const responses = await Promise.all(
    [users[0], unknownClient, users[1]].map(client => client.get('/profile')),
  );

  expect(responses.map(({ body }) => body.user?.id)).toEqual([
    users[0].id,
    undefined,
    users[1].id,
  ]);
});
