// A clerk sees a settlement's id in the consignor's balance, but may not see its figures. The token
// of its public page therefore adds a random key to the ids that a receipt's token has.
import { randomBytes } from 'node:crypto';
import {
  createReceiptToken,
  parseReceiptToken,
} from '@dawnstall/domain/receipt-token';

const ACCESS_KEY_LENGTH = 24;

export function createAccessKey() {
  return randomBytes(ACCESS_KEY_LENGTH / 2)
    .toString('hex')
    .toUpperCase();
}

export function createSettlementToken(id, { consigneeBusinessId, accessKey }) {
  return (
    createReceiptToken({ businessId: consigneeBusinessId, orderId: id }) +
    accessKey
  );
}

/** Returns `{ businessId, orderId, accessKey }`, or null for a malformed `token`. */
export function parseSettlementToken(token) {
  const ids = parseReceiptToken(token.slice(0, -ACCESS_KEY_LENGTH));
  return (
    ids && { ...ids, accessKey: token.slice(-ACCESS_KEY_LENGTH).toUpperCase() }
  );
}
