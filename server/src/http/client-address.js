import { getConnInfo } from '@hono/node-server/conninfo';

/** Returns the caller's address, trusting only the `X-Forwarded-For` entries of our own proxies. */
export function getClientAddress(honoContext, trustedProxyCount) {
  const forwardedAddresses =
    honoContext.req.header('x-forwarded-for')?.split(',') ?? [];
  const addresses = [
    ...forwardedAddresses,
    getConnInfo(honoContext).remote.address,
  ];
  return (addresses.at(-1 - trustedProxyCount) ?? addresses.at(-1)).trim();
}
