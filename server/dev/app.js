import { readdirSync } from 'node:fs';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createApp, createContext } from '../src/app.js';
import { createErrorHandler } from '../src/middleware/errors.js';
import { createSignedHeaders } from '../src/providers/signature.js';
import { renderConsole } from './console/page.js';
import { TEST_LOGINS } from './test-logins.js';

const FAKES_URL = new URL('fakes/', import.meta.url);
const fakeModules = await Promise.all(
  readdirSync(FAKES_URL)
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => import(new URL(fileName, FAKES_URL).href)),
);

/**
 * Wraps the production app with the fakes in fakes/, the `/dev` routes and the CORS headers that the
 * preview needs. Each entry of `baseDependencies.providers` replaces the fake of that name.
 */
export function createDevApp(baseDependencies, { onSmsCode } = {}) {
  const dependencies = { ...baseDependencies, providers: {} };
  const context = createContext(dependencies);
  const productionApp = createApp(dependencies);

  /** Calls a webhook with the signature of `providerName`. Resolves to `{ status, body }`. */
  async function sendWebhook(providerName, path, payload) {
    const body = JSON.stringify(payload);
    const { secret } = context.config.gateways[providerName];
    const response = await productionApp.request(path, {
      method: 'POST',
      headers: createSignedHeaders(secret, body),
      body,
    });
    return { status: response.status, body: await response.json() };
  }

  const fakes = fakeModules.map(({ createFake }) =>
    createFake({ context, sendWebhook, onSmsCode }),
  );
  Object.assign(
    dependencies.providers,
    ...fakes.map(fake => fake.providers),
    baseDependencies.providers,
  );

  const app = new Hono()
    .use(cors({ maxAge: 3600 }))
    .onError(createErrorHandler(context.logger))
    .get('/dev', async honoContext => {
      const sections = await Promise.all(
        fakes.map(fake => fake.getConsoleSection()),
      );
      return honoContext.html(renderConsole(sections.flat()));
    })
    .get('/dev/logins', honoContext => honoContext.json(TEST_LOGINS));
  fakes.forEach(fake => app.route('/', fake.routes));
  app.all('*', honoContext =>
    productionApp.fetch(honoContext.req.raw, honoContext.env),
  );
  return { app, dependencies, context, sendWebhook };
}
