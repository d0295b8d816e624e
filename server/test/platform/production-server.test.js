import { expect, onTestFinished, test } from 'vitest';
import { createPrivateDatabase } from '../support/private-database.js';
import {
  createProductionEnvironment,
  startLocalGateway,
  startProductionServer,
} from '../support/production-server.js';
import { generatePhone } from '../support/requests.js';

async function startDeployment() {
  const gateway = await startLocalGateway();
  onTestFinished(gateway.stopGateway);
  const environment = createProductionEnvironment({
    databaseUrl: await createPrivateDatabase(),
    gatewayUrl: gateway.url,
  });
  const server = await startProductionServer({
    ...environment,
    LOG_LEVEL: 'debug',
    AUTH_CODES_PER_ADDRESS_PER_HOUR: '1000000',
  });
  onTestFinished(server.stopServer);
  return { gateway, environment, ...server };
}

function postJson(url, body) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

test('logs a sign-in without its phone, code, token or any secret', async () => {
  const { serverUrl, gateway, environment, stopServer } =
    await startDeployment();
  const phone = generatePhone();
  await postJson(`${serverUrl}/auth/code`, { phone });
  const { code } = JSON.parse(gateway.requests[0].body);
  const { token } = await (
    await postJson(`${serverUrl}/auth/verify`, { phone, code })
  ).json();
  await fetch(`${serverUrl}/profile?token=${token}`, {
    headers: { Authorization: `Bearer ${token}` },
  });

  const { output } = await stopServer();

  expect(output).toContain('"path":"/profile","status":200');
  expect(
    [phone.slice(3), `"${code}`, token, ...Object.values(environment)].filter(
      secret => output.includes(secret),
    ),
  ).toEqual([]);
});

test('exits with code 0 on SIGTERM', async () => {
  const { serverUrl, stopServer } = await startDeployment();
  await fetch(`${serverUrl}/health`);

  expect(await stopServer()).toEqual({
    exitCode: 0,
    output: expect.stringContaining('server stopped'),
  });
});

test('prints one line without the password when the database is unreachable', async () => {
  const { port, url, stopGateway } = await startLocalGateway();
  await stopGateway();

  const startup = startProductionServer(
    createProductionEnvironment({
      databaseUrl: `postgres://user:secret@127.0.0.1:${port}/dawnstall`,
      gatewayUrl: url,
    }),
  );

  await expect(startup).rejects.toHaveProperty(
    'message',
    `exit code 1: Cannot connect to PostgreSQL at 127.0.0.1:${port} (connect ECONNREFUSED 127.0.0.1:${port}). ` +
      'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.\n',
  );
});
