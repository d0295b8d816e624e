import { createCollectionProvider } from './collection-provider.js';
import { createMarketProvider } from './market-provider.js';
import { createOnboardingProvider } from './onboarding-provider.js';
import { createSmsGateway } from './sms-gateway.js';
import { createStoreVerifiers } from './stores/index.js';

/** Creates the production providers. One whose gateway is unconfigured is undefined. */
export function createProviders(config) {
  const { market, onboarding, bankCollection, acquirerCollection } =
    config.gateways;
  return {
    smsGateway: createSmsGateway({
      url: config.SMS_GATEWAY_URL,
      secret: config.SMS_GATEWAY_SECRET,
    }),
    market: market && createMarketProvider(market),
    onboarding: onboarding && createOnboardingProvider(onboarding),
    bankCollection: bankCollection && createCollectionProvider(bankCollection),
    acquirerCollection:
      acquirerCollection && createCollectionProvider(acquirerCollection),
    storeVerifiers: createStoreVerifiers(config),
  };
}
