import { hash } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mapValues } from 'es-toolkit';
import { parseConfig } from '../src/config.js';

const ED25519_PKCS8_PREFIX = '302e020100300506032b657004220420';

// The signing key is derived from a constant so that a development database verifies on any checkout.
const DEVELOPMENT_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/dawnstall_dev',
  LOG_LEVEL: 'warn',
  AUTH_CODE_SECRET: 'development-only-auth-code-secret',
  AUTH_CODES_PER_ADDRESS_PER_HOUR: '1000000',
  CHAIN_SIGNING_KEY: Buffer.from(
    ED25519_PKCS8_PREFIX + hash('sha256', 'development-only'),
    'hex',
  ).toString('base64'),
};

// The fakes run inside the server, so their gateways have no URL.
const FAKE_GATEWAYS = mapValues(
  {
    market: 'East Market Office',
    onboarding: 'Harvest Pay',
    bankCollection: 'Riverside Rural Bank',
    acquirerCollection: 'Harvest Pay',
  },
  (displayName, providerName) => ({
    displayName,
    secret: `development-only-${providerName}-gateway-secret`,
  }),
);

/** Every process that uses a test database gets that database's temporary upload directory. */
export function createDevConfig(overrides = {}) {
  const config = {
    ...parseConfig({
      ...DEVELOPMENT_ENVIRONMENT,
      ...process.env,
      ...overrides,
    }),
    gateways: FAKE_GATEWAYS,
  };
  const testDatabaseName = config.DATABASE_URL.match(/dawnstall_test_\d+/)?.[0];
  return testDatabaseName
    ? { ...config, UPLOAD_DIRECTORY: join(tmpdir(), testDatabaseName) }
    : config;
}
