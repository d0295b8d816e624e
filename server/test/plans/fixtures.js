import {
  createStoreVerifiers,
  storeEnvironmentSchema,
} from '../../src/providers/stores/index.js';
import { createTestApp } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';

/** Creates a business on an app whose production verifiers `environment` configures. */
export function createVerifiedBusiness(environment) {
  const storeVerifiers = createStoreVerifiers(
    storeEnvironmentSchema.parse(environment),
  );
  return createTestBusiness({
    app: createTestApp({ providers: { storeVerifiers } }),
  });
}

export function postReceipt(business, store, proof) {
  return business.post('/subscriptions/verify', { store, proof });
}
