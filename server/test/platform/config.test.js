import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { parseProductionConfig } from '../../src/config.js';
import { createProductionEnvironment } from '../support/production-server.js';

const ENVIRONMENT = createProductionEnvironment({
  databaseUrl: 'postgres://database.invalid/dawnstall',
  gatewayUrl: 'https://sms.invalid/send',
});
const X25519_KEY = generateKeyPairSync('x25519')
  .privateKey.export({ format: 'der', type: 'pkcs8' })
  .toString('base64');

test('listens on loopback and trusts no proxy by default', () => {
  expect(parseProductionConfig(ENVIRONMENT)).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXY_COUNT: 0,
  });
});

test.each([
  'DATABASE_URL',
  'AUTH_CODE_SECRET',
  'CHAIN_SIGNING_KEY',
  'SMS_GATEWAY_URL',
  'SMS_GATEWAY_SECRET',
])('requires %s', name => {
  expect(() =>
    parseProductionConfig({ ...ENVIRONMENT, [name]: undefined }),
  ).toThrow(name);
});

test.each([
  ['DATABASE_URL', 'mysql://user:password@database.invalid/dawnstall'],
  ['PORT', '70000'],
  ['LOG_LEVEL', 'verbose'],
  ['AUTH_CODE_SECRET', 'short-secret'],
  ['CHAIN_SIGNING_KEY', X25519_KEY],
  ['CHAIN_RETIRED_PUBLIC_KEYS', 'not-a-key'],
  ['SMS_GATEWAY_URL', 'ftp://sms.invalid'],
])('names an invalid %s without printing its value', (name, value) => {
  const parseSetting = () =>
    parseProductionConfig({ ...ENVIRONMENT, [name]: value });

  expect(parseSetting).toThrow(name);
  expect(parseSetting).not.toThrow(value);
});
