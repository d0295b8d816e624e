import { createHmac } from 'node:crypto';
import { addMilliseconds } from '@dawnstall/domain/dates';
import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createTestApp, pool } from '../support/app.js';
import {
  describeRefusal,
  generatePhone,
  listStatuses,
  readSuccessBody,
} from '../support/requests.js';

function createSignInClient(options) {
  const app = createTestApp({ logger: createLogger('silent'), ...options });
  const phone = generatePhone();
  const getCode = () => app.smsGateway.findCode(phone);
  const verifyCode = (code = getCode()) =>
    app.post('/auth/verify', { phone, code });
  return {
    app,
    phone,
    getCode,
    verifyCode,
    requestCode: () => app.post('/auth/code', { phone }),
    verifyIncorrectCode: () =>
      verifyCode(getCode() === '000000' ? '000001' : '000000'),
    advanceClock: seconds =>
      app.clock.setInstant(
        addMilliseconds(app.clock.getInstant(), seconds * 1000),
      ),
  };
}

async function startSignIn(options) {
  const client = createSignInClient(options);
  await readSuccessBody(client.requestCode());
  return client;
}

/** Requests a code for a new phone with each `X-Forwarded-For` value, at a limit of one an hour. */
async function requestThroughProxy(forwardedValues) {
  const app = createTestApp({
    environment: {
      TRUSTED_PROXY_COUNT: '1',
      AUTH_CODES_PER_ADDRESS_PER_HOUR: '1',
    },
  });
  return listStatuses(
    forwardedValues.map(value =>
      app
        .createClient({ 'X-Forwarded-For': value })
        .post('/auth/code', { phone: generatePhone() }),
    ),
  );
}

test("reports isNew on a phone's first sign-in", async () => {
  const client = await startSignIn();

  const { body } = await client.verifyCode();

  expect(body).toMatchObject({
    isNew: true,
    user: { phone: client.phone },
    businesses: [],
  });
});

test('returns the same user on a later sign-in', async () => {
  const client = await startSignIn();
  const { user } = await readSuccessBody(client.verifyCode());
  await client.requestCode();

  const { body } = await client.verifyCode();

  expect(body).toMatchObject({ isNew: false, user });
});

test('treats the national and international forms as one phone', async () => {
  const { app, phone, getCode } = await startSignIn();

  const { status } = await app.post('/auth/verify', {
    phone: phone.replace(/^\+86(\d{3})/, '$1 '),
    code: getCode(),
  });

  expect(status).toBe(200);
});

test('refuses a code that was already used', async () => {
  const client = await startSignIn();
  await client.verifyCode();

  expect(describeRefusal(await client.verifyCode())).toBe('401 code_expired');
});

test('accepts one of two concurrent uses of a code', async () => {
  const client = await startSignIn();

  expect(
    await listStatuses([client.verifyCode(), client.verifyCode()]),
  ).toEqual([200, 401]);
});

test('refuses an incorrect code', async () => {
  const client = await startSignIn();

  expect(describeRefusal(await client.verifyIncorrectCode())).toBe(
    '401 code_incorrect',
  );
});

test.each([
  [4, 200],
  [5, 401],
])(
  'answers the correct code after %i incorrect ones with %i',
  async (attemptCount, expectedStatus) => {
    const client = await startSignIn();
    await Promise.all(range(attemptCount).map(client.verifyIncorrectCode));

    expect((await client.verifyCode()).status).toBe(expectedStatus);
  },
);

test('gives a new code five new attempts', async () => {
  const client = await startSignIn();
  await Promise.all(range(5).map(client.verifyIncorrectCode));
  client.advanceClock(60);
  await client.requestCode();

  expect((await client.verifyCode()).status).toBe(200);
});

test.each([
  [300, 200],
  [301, 401],
])(
  'answers a code that is %i s old with %i',
  async (ageSeconds, expectedStatus) => {
    const client = await startSignIn();
    client.advanceClock(ageSeconds);

    expect((await client.verifyCode()).status).toBe(expectedStatus);
  },
);

test('reports the remaining wait for an early resend', async () => {
  const client = await startSignIn();
  client.advanceClock(45);

  const { status, headers, body } = await client.requestCode();

  expect([status, headers.get('Retry-After'), body.details]).toEqual([
    429,
    '15',
    { retryAfterSeconds: 15 },
  ]);
});

test('sends one code for two concurrent requests', async () => {
  const client = createSignInClient();

  expect(
    await listStatuses([client.requestCode(), client.requestCode()]),
  ).toEqual([200, 429]);
});

test("refuses a phone's eleventh code of the day", async () => {
  const client = createSignInClient();
  for (let codeCount = 0; codeCount < 10; codeCount++) {
    await readSuccessBody(client.requestCode());
    client.advanceClock(60);
  }

  expect(describeRefusal(await client.requestCode())).toBe('429 rate_limited');
});

test('does not count early resends against the daily limit', async () => {
  const client = await startSignIn();
  await Promise.all(range(10).map(client.requestCode));
  client.advanceClock(60);

  expect((await client.requestCode()).status).toBe(200);
});

test('limits each client address separately', async () => {
  expect(
    await requestThroughProxy(['192.0.2.1', '192.0.2.1', '192.0.2.2']),
  ).toEqual([200, 200, 429]);
});

test('ignores X-Forwarded-For entries that the client supplied', async () => {
  expect(
    await requestThroughProxy(['192.0.2.3, 192.0.2.5', '192.0.2.4, 192.0.2.5']),
  ).toEqual([200, 429]);
});

test('uses the peer address when X-Forwarded-For is not an address', async () => {
  const app = createTestApp({ environment: { TRUSTED_PROXY_COUNT: '1' } });

  const { status } = await app
    .createClient({ 'X-Forwarded-For': 'x'.repeat(300) })
    .post('/auth/code', { phone: generatePhone() });

  expect(status).toBe(200);
});

test('stores the code as a keyed hash', async () => {
  const secret = 's'.repeat(32);
  const { phone, getCode } = await startSignIn({
    environment: { AUTH_CODE_SECRET: secret },
  });

  const { rows } = await pool.query(
    'SELECT code_hash FROM auth_codes WHERE phone = $1',
    [phone],
  );

  expect(rows).toEqual([
    {
      code_hash: createHmac('sha256', secret)
        .update(`${phone}:${getCode()}`)
        .digest('hex'),
    },
  ]);
});

test('reports a gateway failure', async () => {
  const client = createSignInClient();
  vi.spyOn(client.app.smsGateway, 'sendCode').mockRejectedValue(
    new Error('timeout'),
  );

  expect(describeRefusal(await client.requestCode())).toBe(
    '502 sms_unavailable',
  );
});

test('counts gateway failures against neither the resend wait nor the daily limit', async () => {
  const client = createSignInClient();
  const sendCode = vi
    .spyOn(client.app.smsGateway, 'sendCode')
    .mockRejectedValue(new Error('timeout'));
  for (let failureCount = 0; failureCount < 10; failureCount++) {
    await client.requestCode();
  }
  sendCode.mockRestore();

  expect((await client.requestCode()).status).toBe(200);
});
