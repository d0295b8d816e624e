import { createMarketProvider } from './market-provider.js';
import { createSmsGateway } from './sms-gateway.js';

/** Creates the production providers. One whose gateway is unconfigured is undefined. */
export function createProviders(config) {
  const { market } = config.gateways;
  return {
    smsGateway: createSmsGateway({
      url: config.SMS_GATEWAY_URL,
      secret: config.SMS_GATEWAY_SECRET,
    }),
    market: market && createMarketProvider(market),
  };
}
