import { createTestApp } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import {
  createCollectableSale,
  createCollection,
} from '../support/collections.js';

/** Returns a business with a bank link and a sale of 200.00. `providers` replace the fakes. */
export async function createSeller(providers) {
  const business = await createTestBusiness({
    app: createTestApp({ providers }),
  });
  return { business, order: await createCollectableSale(business) };
}

export async function createPendingCollection(overrides) {
  const { business, order } = await createSeller();
  return {
    business,
    order,
    collection: await createCollection(business, order, overrides),
  };
}
