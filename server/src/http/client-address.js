import { isIP } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';

/** Returns the caller's address, trusting only the `X-Forwarded-For` entries of our own proxies. */
export function getClientAddress(honoContext, trustedProxyCount) {
  const peerAddress = getConnInfo(honoContext).remote.address;
  const forwardedAddresses =
    honoContext.req.header('x-forwarded-for')?.split(',') ?? [];
  const address = [...forwardedAddresses, peerAddress]
    .at(-1 - trustedProxyCount)
    ?.trim();
  return isIP(address) ? address : peerAddress;
}
