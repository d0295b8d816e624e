import { expect, inject } from 'vitest';
import { createDevApp } from '../../dev/app.js';
import { createDevConfig } from '../../dev/config.js';
import { createPool } from '../../src/db/database.js';
import { errorSchema } from '../../src/http/schemas.js';
import { createLogger } from '../../src/logger.js';
import { routes } from '../../src/routes.js';

/** 04:00 on 9 January 2027 in Shanghai. */
export const TEST_INSTANT = '2027-01-08T20:00:00.000Z';

function createTestConfig(environment) {
  return createDevConfig({
    DATABASE_URL: inject('databaseUrl'),
    ...environment,
  });
}

/** Serves every test file of this worker, and closes with the worker. */
export const pool = createPool(createTestConfig(), createLogger('error'));

function findResponseSchema(method, url) {
  const [path] = url.split('?');
  return routes.find(
    route =>
      route.method === method.toLowerCase() &&
      new RegExp(`^${route.path.replace(/{\w+}/g, '[^/]+')}$`).test(path),
  )?.response;
}

/** The server does not validate its responses, so every test does. Undeclared fields fail too. */
function assertMatchesSchema(method, url, { status, body }) {
  const schema = status < 400 ? findResponseSchema(method, url) : errorSchema;
  expect(body).toEqual(schema ? schema.parse(body) : {});
}

/**
 * Creates the HTTP app on the test database, with the fakes, their `/dev` routes and a settable
 * clock. Each entry of `providers` replaces a fake; `undefined` leaves that provider unconfigured.
 */
export function createTestApp({
  environment,
  providers,
  logger = createLogger('error'),
} = {}) {
  let currentInstant = TEST_INSTANT;
  const clock = {
    getInstant: () => currentInstant,
    setInstant(instant) {
      currentInstant = new Date(instant).toISOString();
    },
  };
  const config = createTestConfig(environment);
  const { app, context, sendWebhook } = createDevApp({
    pool,
    config,
    providers,
    clock,
    logger,
  });

  function fetchResponse(url, init) {
    return app.request(url, init, {
      incoming: { socket: { remoteAddress: '127.0.0.1' } },
    });
  }

  /** Returns `get`, `post`, `patch` and `delete`, which resolve to `{ status, headers, body }`. */
  function createClient(headers = {}) {
    const createSender = method => async (url, requestBody) => {
      const response = await fetchResponse(url, {
        method,
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(requestBody),
      });
      const result = {
        status: response.status,
        headers: response.headers,
        body: await response.json(),
      };
      if (!url.startsWith('/dev/')) {
        assertMatchesSchema(method, url, result);
      }
      return result;
    };
    return {
      headers,
      get: createSender('GET'),
      post: createSender('POST'),
      patch: createSender('PATCH'),
      delete: createSender('DELETE'),
    };
  }

  return {
    clock,
    context,
    providers: context.providers,
    smsGateway: context.providers.smsGateway,
    sendWebhook,
    fetchResponse,
    createClient,
    ...createClient(),
  };
}
