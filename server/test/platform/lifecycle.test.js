import { once } from 'node:events';
import { Hono } from 'hono';
import { expect, inject, test } from 'vitest';
import { createDevConfig } from '../../dev/config.js';
import { createApp } from '../../src/app.js';
import { createPool } from '../../src/db/database.js';
import { startServer } from '../../src/lifecycle.js';
import { createLogger } from '../../src/logger.js';
import { createTestApp } from '../support/app.js';

function createDependencies() {
  const config = createDevConfig({
    DATABASE_URL: inject('databaseUrl'),
    HOST: '127.0.0.1',
    PORT: '0',
  });
  const logger = createLogger('silent');
  return { config, logger, pool: createPool(config, logger), providers: {} };
}

test('lets a request in progress use the database during shutdown', async () => {
  const dependencies = createDependencies();
  const events = new EventTarget();
  const app = new Hono().get('/', async honoContext => {
    events.dispatchEvent(new Event('request'));
    await once(events, 'shutdown');
    const { rows } = await dependencies.pool.query('SELECT 1 AS value');
    return honoContext.json(rows);
  });
  const { port, stopServer } = await startServer(app, dependencies);
  const responsePromise = fetch(`http://127.0.0.1:${port}/`);
  await once(events, 'request');

  const shutdown = stopServer();
  events.dispatchEvent(new Event('shutdown'));

  expect(await (await responsePromise).json()).toEqual([{ value: 1 }]);
  await shutdown;
  expect(dependencies.pool.ended).toBe(true);
});

test('reports health while the database answers', async () => {
  expect((await createTestApp().get('/health')).body).toEqual({ status: 'ok' });
});

test('fails the health check without a database', async () => {
  const dependencies = createDependencies();
  await dependencies.pool.end();

  const response = await createApp(dependencies).request('/health');

  expect(response.status).toBe(503);
});
