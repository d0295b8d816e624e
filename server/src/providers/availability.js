import { ApiError } from '../errors.js';

export class ProviderUnavailableError extends ApiError {
  /** `reason` is `unconfigured` or `failed`. */
  constructor(providerName, reason) {
    super(
      503,
      'provider_unavailable',
      `provider (${providerName}) is unavailable: ${reason}`,
      { providerName, reason },
    );
  }
}

/** Returns the name that users know the provider by, or null when it is unconfigured. */
export function findProviderDisplayName({ config, providers }, providerName) {
  return providers[providerName]
    ? config.gateways[providerName].displayName
    : null;
}

export function requireProvider({ providers }, providerName) {
  if (!providers[providerName]) {
    throw new ProviderUnavailableError(providerName, 'unconfigured');
  }
  return providers[providerName];
}

/**
 * Resolves to `sendRequest(provider)`. Logs any failure and throws `ProviderUnavailableError`.
 * `context` must not hold a business lock, which would block sales for as long as the call takes.
 */
export async function callProvider(context, providerName, sendRequest) {
  const provider = requireProvider(context, providerName);
  try {
    return await sendRequest(provider);
  } catch (error) {
    context.logger.warn({ err: error, providerName }, 'provider call failed');
    throw new ProviderUnavailableError(providerName, 'failed');
  }
}
