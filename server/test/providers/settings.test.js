import { X509Certificate } from 'node:crypto';
import { rootCertificates } from 'node:tls';
import { expect, test } from 'vitest';
import { parseProductionConfig } from '../../src/config.js';
import { findProviderDisplayName } from '../../src/providers/availability.js';
import { createProviders } from '../../src/providers/index.js';
import { createProductionEnvironment } from '../support/production-server.js';

const ENVIRONMENT = createProductionEnvironment({
  databaseUrl: 'postgres://database.invalid/dawnstall',
  gatewayUrl: 'https://sms.invalid',
});

function createGatewaySettings(prefix) {
  return {
    [`${prefix}_URL`]: 'https://gateway.invalid',
    [`${prefix}_SECRET`]: 's'.repeat(32),
    [`${prefix}_NAME`]: 'Test gateway',
  };
}

function readDisplayName(settings, providerName) {
  const config = parseProductionConfig({ ...ENVIRONMENT, ...settings });
  return findProviderDisplayName(
    { config, providers: createProviders(config) },
    providerName,
  );
}

test.each([
  ['market', 'MARKET_GATEWAY'],
  ['onboarding', 'ONBOARDING_GATEWAY'],
  ['bankCollection', 'BANK_GATEWAY'],
  ['acquirerCollection', 'ACQUIRER_GATEWAY'],
])(
  'creates the %s provider only with the %s settings',
  (providerName, prefix) => {
    expect(readDisplayName({}, providerName)).toBeNull();
    expect(readDisplayName(createGatewaySettings(prefix), providerName)).toBe(
      'Test gateway',
    );
  },
);

test.each([
  'MARKET_GATEWAY_URL',
  'MARKET_GATEWAY_SECRET',
  'MARKET_GATEWAY_NAME',
])('refuses a gateway without %s', name => {
  const environment = {
    ...ENVIRONMENT,
    ...createGatewaySettings('MARKET_GATEWAY'),
    [name]: undefined,
  };

  expect(() => parseProductionConfig(environment)).toThrow(name);
});

test('refuses a secret that two gateways share', () => {
  const environment = {
    ...ENVIRONMENT,
    ...createGatewaySettings('BANK_GATEWAY'),
    ...createGatewaySettings('ACQUIRER_GATEWAY'),
  };

  expect(() => parseProductionConfig(environment)).toThrow(
    'ACQUIRER_GATEWAY_SECRET',
  );
});

test('creates a verifier only for a configured store', () => {
  const config = parseProductionConfig({
    ...ENVIRONMENT,
    APP_STORE_ROOT_CERTIFICATE: new X509Certificate(
      rootCertificates[0],
    ).raw.toString('base64'),
  });

  expect(Object.keys(createProviders(config).storeVerifiers)).toEqual([
    'app_store',
  ]);
});
