import { StartupError } from '../../errors.js';
import { insertSigningKey, lockSigningKeys } from './signing-key-queries.js';

/**
 * Records the configured signing key. Throws if an earlier one is no longer configured, because
 * every revision that it signed would be reported as altered.
 */
export function registerSigningKey(context) {
  const { hasKey, currentKeyId, currentPublicKey } = context.chainSigner;
  return context.db.runTransaction(async db => {
    const transaction = { ...context, db };
    const keys = await lockSigningKeys(transaction);
    const missingKey = keys.find(({ keyId }) => !hasKey(keyId));
    if (missingKey) {
      throw new StartupError(
        `Signing key (${missingKey.keyId}), first used on this database at ${missingKey.createdAt}, is not configured. ` +
          'Set it as CHAIN_SIGNING_KEY, or add its public key to CHAIN_RETIRED_PUBLIC_KEYS.',
      );
    }
    await insertSigningKey(transaction, {
      keyId: currentKeyId,
      publicKey: currentPublicKey
        .export({ format: 'der', type: 'spki' })
        .toString('base64'),
    });
  });
}
