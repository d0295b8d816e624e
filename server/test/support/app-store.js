// Signs transactions and notifications as the App Store does, with a generated certificate chain.
import 'reflect-metadata';
import { randomUUID } from 'node:crypto';
import { PRO_PRODUCT_ID } from '@dawnstall/domain/plans';
import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
} from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);
const APP_FIELDS = { bundleId: 'com.dawnstall.app', environment: 'Production' };

async function createCertificate(
  name,
  { issuer, oid, isAuthority = true, notAfter = '2040-01-01' },
) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, [
    'sign',
    'verify',
  ]);
  const subject = `CN=${name}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date(notAfter),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(isAuthority),
      ...(oid ? [new Extension(oid, false, DER_NULL)] : []),
    ],
  });
  return {
    subject,
    privateKey: keys.privateKey,
    base64: certificate.toString('base64'),
  };
}

/** `overrides.leaf` and `overrides.intermediate` change those certificates. */
export async function createAppStoreSigner(overrides = {}) {
  const root = await createCertificate('Test Root', {});
  const intermediate = await createCertificate('Test Intermediate', {
    issuer: root,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await createCertificate('Test Receipt Signing', {
    issuer: intermediate,
    oid: '1.2.840.113635.100.6.11.1',
    isAuthority: false,
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ base64 }) => base64);
  const signPayload = payload =>
    new SignJWT(payload)
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.privateKey);

  async function signNotification({ status, transaction, renewal, signedAt }) {
    const signedDate = Date.parse(signedAt);
    return signPayload({
      notificationUUID: randomUUID(),
      signedDate,
      data: {
        ...APP_FIELDS,
        ...(transaction && {
          status,
          signedTransactionInfo: await signPayload({
            ...transaction,
            signedDate,
          }),
          signedRenewalInfo: await signPayload({
            autoRenewStatus: 1,
            signedDate,
            ...renewal,
          }),
        }),
      },
    });
  }

  return { rootCertificate: root.base64, signPayload, signNotification };
}

export function buildTransaction(business) {
  const transactionId = randomUUID();
  const purchaseDate = Date.parse('2027-01-08T19:00Z');
  return {
    ...APP_FIELDS,
    productId: PRO_PRODUCT_ID,
    transactionId,
    originalTransactionId: transactionId,
    appAccountToken: business.id,
    purchaseDate,
    signedDate: purchaseDate,
    expiresDate: Date.parse('2027-02-08T19:00Z'),
  };
}
