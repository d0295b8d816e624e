import { hash } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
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

/** Every process that uses a test database gets that database's temporary upload directory. */
export function createDevConfig(overrides = {}) {
  const config = parseConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    ...process.env,
    ...overrides,
  });
  const testDatabaseName = config.DATABASE_URL.match(/dawnstall_test_\d+/)?.[0];
  return testDatabaseName
    ? { ...config, UPLOAD_DIRECTORY: join(tmpdir(), testDatabaseName) }
    : config;
}
