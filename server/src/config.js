import { createPrivateKey, createPublicKey } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { mapValues, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { StartupError } from './errors.js';
import { storeEnvironmentSchema } from './providers/stores/index.js';

const DEFAULT_UPLOAD_DIRECTORY = fileURLToPath(
  new URL('../data/uploads', import.meta.url),
);

function createKeySchema(createKey, type) {
  return z
    .string()
    .transform(base64 => {
      try {
        return createKey({
          key: Buffer.from(base64, 'base64'),
          format: 'der',
          type,
        });
      } catch {
        return null;
      }
    })
    .refine(key => key?.asymmetricKeyType === 'ed25519', {
      error: `expected an Ed25519 key as base64 ${type} DER`,
    });
}

const secretSchema = z.string().min(32);
const integerSchema = z.coerce.number().int();

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: integerSchema.min(2).default(16),
  HOST: z.string().default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65535).default(3000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).default(0),
  REQUEST_QUEUE_TIMEOUT_MS: integerSchema.min(1).max(600_000).default(10_000),
  REQUEST_RECEIVE_TIMEOUT_MS: integerSchema
    .min(1)
    .max(600_000)
    .default(120_000),
  UPLOAD_DIRECTORY: z.string().min(1).default(DEFAULT_UPLOAD_DIRECTORY),
  AUTH_CODE_SECRET: secretSchema,
  AUTH_CODES_PER_ADDRESS_PER_HOUR: integerSchema.min(1).default(200),
  CHAIN_SIGNING_KEY: createKeySchema(createPrivateKey, 'pkcs8'),
  CHAIN_RETIRED_PUBLIC_KEYS: z
    .string()
    .transform(list => list.split(',').filter(Boolean))
    .pipe(z.array(createKeySchema(createPublicKey, 'spki')))
    .default([]),
});

/** The prefix of each optional gateway's `_URL`, `_SECRET` and `_NAME` settings, by provider name. */
const GATEWAY_PREFIXES = {
  market: 'MARKET_GATEWAY',
  onboarding: 'ONBOARDING_GATEWAY',
  bankCollection: 'BANK_GATEWAY',
  acquirerCollection: 'ACQUIRER_GATEWAY',
};

const gatewayUrlSchema = z.url({ protocol: /^https?$/ });

function createGatewayShape(prefix) {
  return {
    [`${prefix}_URL`]: gatewayUrlSchema.optional(),
    [`${prefix}_SECRET`]: secretSchema.optional(),
    [`${prefix}_NAME`]: z.string().trim().min(1).max(40).optional(),
  };
}

function validateGateways(settings, refinement) {
  const addIssue = (name, message) =>
    refinement.addIssue({ code: 'custom', path: [name], message });
  const secrets = new Set([settings.SMS_GATEWAY_SECRET]);
  for (const prefix of Object.values(GATEWAY_PREFIXES)) {
    const names = Object.keys(createGatewayShape(prefix));
    const missingNames = names.filter(name => !settings[name]);
    if (missingNames.length < names.length) {
      missingNames.forEach(name =>
        addIssue(name, `required with the other ${prefix} settings`),
      );
    }
    // The secret identifies the sender of a webhook.
    const secret = settings[`${prefix}_SECRET`];
    if (secret && secrets.has(secret)) {
      addIssue(`${prefix}_SECRET`, 'expected a secret of this gateway alone');
    }
    secrets.add(secret);
  }
}

function addGateways(settings) {
  const gateways = mapValues(GATEWAY_PREFIXES, prefix => ({
    url: settings[`${prefix}_URL`],
    secret: settings[`${prefix}_SECRET`],
    displayName: settings[`${prefix}_NAME`],
  }));
  return { ...settings, gateways: pickBy(gateways, gateway => gateway.url) };
}

const productionEnvironmentSchema = environmentSchema
  .extend({
    SMS_GATEWAY_URL: gatewayUrlSchema,
    SMS_GATEWAY_SECRET: secretSchema,
  })
  .extend(
    Object.assign(...Object.values(GATEWAY_PREFIXES).map(createGatewayShape)),
  )
  .extend(storeEnvironmentSchema.shape)
  .superRefine(validateGateways)
  .transform(addGateways);

/** An empty variable counts as unset. */
function parseEnvironment(schema, environment) {
  const result = schema.safeParse(pickBy(environment, value => value !== ''));
  if (!result.success) {
    const descriptions = result.error.issues.map(
      issue => `${issue.path[0]} (${issue.message})`,
    );
    throw new StartupError(`Invalid configuration: ${descriptions.join('; ')}`);
  }
  return result.data;
}

/** Validates the settings that every entry point needs. */
export function parseConfig(environment) {
  return parseEnvironment(environmentSchema, environment);
}

/** Validates those settings together with the gateways that the real providers call. */
export function parseProductionConfig(environment) {
  return parseEnvironment(productionEnvironmentSchema, environment);
}
