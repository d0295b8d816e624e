import { createPublicKey, hash, sign, verify } from 'node:crypto';

function deriveKeyId(publicKey) {
  return hash(
    'sha256',
    publicKey.export({ format: 'der', type: 'spki' }),
  ).slice(0, 16);
}

/** Signs with the Ed25519 `privateKey`, and verifies with it or any of `retiredPublicKeys`. */
export function createChainSigner(privateKey, retiredPublicKeys) {
  const currentPublicKey = createPublicKey(privateKey);
  const currentKeyId = deriveKeyId(currentPublicKey);
  const publicKeysById = new Map(
    [currentPublicKey, ...retiredPublicKeys].map(publicKey => [
      deriveKeyId(publicKey),
      publicKey,
    ]),
  );
  return {
    currentKeyId,
    currentPublicKey,
    hasKey: keyId => publicKeysById.has(keyId),
    signHash(revisionHash) {
      const signature = sign(
        null,
        Buffer.from(revisionHash),
        privateKey,
      ).toString('base64');
      return { keyId: currentKeyId, signature };
    },
    hasValidSignature(revision) {
      const publicKey = publicKeysById.get(revision.keyId);
      const signature = Buffer.from(revision.signature, 'base64');
      return (
        Boolean(publicKey) &&
        verify(null, Buffer.from(revision.hash), publicKey, signature)
      );
    },
  };
}
