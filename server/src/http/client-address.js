import { isIP } from 'node:net';

/** Returns the caller's address, trusting only the `X-Forwarded-For` entries of our own proxies. */
export function resolveClientAddress(
  { peerAddress, forwardedFor },
  trustedProxyCount,
) {
  const address = [...(forwardedFor?.split(',') ?? []), peerAddress]
    .at(-1 - trustedProxyCount)
    ?.trim();
  return isIP(address) ? address : peerAddress;
}

/** Returns undefined for a request that was dispatched inside the process, without a socket. */
export function getClientAddress({ env, req }, trustedProxyCount) {
  return resolveClientAddress(
    {
      peerAddress: env?.incoming?.socket.remoteAddress,
      forwardedFor: req.header('x-forwarded-for'),
    },
    trustedProxyCount,
  );
}
