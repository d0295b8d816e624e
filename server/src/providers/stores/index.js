import { createPrivateKey, X509Certificate } from 'node:crypto';
import { z } from 'zod';
import { createAppStoreVerifier } from './app-store.js';
import { createGooglePlayVerifier } from './google-play.js';

const APPLICATION_ID = 'com.dawnstall.app';

function createParsedSchema(parseText, message) {
  return z.string().transform((text, refinementContext) => {
    try {
      return parseText(text);
    } catch {
      refinementContext.addIssue(message);
      return z.NEVER;
    }
  });
}

function parseServiceAccount(json) {
  const key = JSON.parse(json);
  return {
    email: z.string().parse(key.client_email),
    tokenUrl: z.url().parse(key.token_uri),
    privateKey: createPrivateKey(key.private_key),
  };
}

export const storeEnvironmentSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string().min(1).default(APPLICATION_ID),
  APP_STORE_ROOT_CERTIFICATE: createParsedSchema(
    base64 => new X509Certificate(Buffer.from(base64, 'base64')),
    'expected an X.509 certificate as base64 DER',
  ).optional(),
  GOOGLE_PLAY_PACKAGE_NAME: z.string().min(1).default(APPLICATION_ID),
  GOOGLE_PLAY_SERVICE_ACCOUNT: createParsedSchema(
    parseServiceAccount,
    'expected the JSON key of a service account',
  ).optional(),
  GOOGLE_PLAY_API_URL: z
    .url({ protocol: /^https?$/ })
    .default('https://androidpublisher.googleapis.com'),
});

/**
 * Returns the verifier of each configured store, by store name. `verifyReceipt(proof, now)`
 * resolves to a report: `{ storeKey, storeTxId, productId, accountId, status, expiresAt, willRenew,
 * purchasedAt, observedAt }`. `willRenew` is null when the proof has no renewal state.
 */
export function createStoreVerifiers(config) {
  return {
    ...(config.APP_STORE_ROOT_CERTIFICATE && {
      app_store: createAppStoreVerifier({
        bundleId: config.APP_STORE_BUNDLE_ID,
        rootCertificate: config.APP_STORE_ROOT_CERTIFICATE,
      }),
    }),
    ...(config.GOOGLE_PLAY_SERVICE_ACCOUNT && {
      google_play: createGooglePlayVerifier({
        apiUrl: config.GOOGLE_PLAY_API_URL,
        packageName: config.GOOGLE_PLAY_PACKAGE_NAME,
        serviceAccount: config.GOOGLE_PLAY_SERVICE_ACCOUNT,
      }),
    }),
  };
}
