import { X509Certificate } from 'node:crypto';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';

// The DER content of 1.2.840.113635.100.6.11.1 and 1.2.840.113635.100.6.2.1.
const RECEIPT_SIGNING_OID = '2a864886f76364060b01';
const INTERMEDIATE_OID = '2a864886f76364060201';
const EXTENSIONS_TAG = 0xa3;
const LONG_LENGTH_FLAG = 0x80;

/** Splits DER `bytes` into its consecutive `{ tag, content }` elements. */
function parseDerElements(bytes) {
  if (bytes.length === 0) {
    return [];
  }
  const lengthByteCount = Math.max(bytes[1] - LONG_LENGTH_FLAG, 0);
  const start = 2 + lengthByteCount;
  const end =
    start + (lengthByteCount ? bytes.readUIntBE(2, lengthByteCount) : bytes[1]);
  return [
    { tag: bytes[0], content: bytes.subarray(start, end) },
    ...parseDerElements(bytes.subarray(end)),
  ];
}

function readFirstContent(bytes) {
  return parseDerElements(bytes)[0].content;
}

/** `X509Certificate` does not expose private extensions. */
function listExtensionOids(certificate) {
  const fields = readFirstContent(readFirstContent(certificate.raw));
  return parseDerElements(fields)
    .filter(field => field.tag === EXTENSIONS_TAG)
    .flatMap(field => parseDerElements(readFirstContent(field.content)))
    .map(extension => readFirstContent(extension.content).toString('hex'));
}

function assertCertificate(certificate, { issuer, oid, signedDate }) {
  const name = `certificate (${certificate.serialNumber})`;
  if (
    !issuer.ca ||
    !certificate.checkIssued(issuer) ||
    !certificate.verify(issuer.publicKey)
  ) {
    throw new Error(`${name} does not chain to the configured root`);
  }
  if (!listExtensionOids(certificate).includes(oid)) {
    throw new Error(`${name} lacks the App Store extension`);
  }
  const isCurrent =
    signedDate >= certificate.validFromDate.getTime() &&
    signedDate <= certificate.validToDate.getTime();
  if (!isCurrent) {
    throw new Error(`${name} is not valid at signedDate (${signedDate})`);
  }
}

/** Returns the payload of an App Store `jws`. The root that its own header carries is ignored. */
export async function verifySignedPayload(jws, rootCertificate) {
  const { x5c } = decodeProtectedHeader(jws);
  if (x5c?.length !== 3) {
    throw new Error('x5c does not hold 3 certificates');
  }
  const [leaf, intermediate] = x5c.map(
    base64 => new X509Certificate(Buffer.from(base64, 'base64')),
  );
  const payload = decodeJwt(jws);
  const { signedDate } = payload;
  assertCertificate(intermediate, {
    issuer: rootCertificate,
    oid: INTERMEDIATE_OID,
    signedDate,
  });
  assertCertificate(leaf, {
    issuer: intermediate,
    oid: RECEIPT_SIGNING_OID,
    signedDate,
  });
  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  return payload;
}
