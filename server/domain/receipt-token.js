// A token is the business id and the order id in hexadecimal. The order id's 122 random bits make
// it unguessable, and the device knows both ids before the sale syncs.
const UUID_GROUPS = /(.{8})(.{4})(.{4})(.{4})(.{12})/;

/** Upper case lets a QR code use its denser alphanumeric mode. */
export function createReceiptToken({ businessId, orderId }) {
  return `${businessId}${orderId}`.replace(/-/g, '').toUpperCase();
}

/** Returns `{ businessId, orderId }`, or null for a malformed `token`. */
export function parseReceiptToken(token) {
  if (!/^[0-9a-f]{64}$/i.test(token)) {
    return null;
  }
  const [businessId, orderId] = token
    .toLowerCase()
    .match(/.{32}/g)
    .map(digits => digits.replace(UUID_GROUPS, '$1-$2-$3-$4-$5'));
  return { businessId, orderId };
}
