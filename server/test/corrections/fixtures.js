import { test as baseTest } from 'vitest';
import { createTestBusiness } from '../support/businesses.js';
import { assertLedgerInvariants } from '../support/invariants.js';
import {
  createCounterparty,
  createCrateType,
  createSale,
  createStockedProduct,
} from '../support/trades.js';

/**
 * `product` has 100 kg on hand at 1.00. `issueOrder` sells 10 kg of it to `counterparty` for 100.00,
 * unless its options say otherwise. The invariants of `business` are checked after each test.
 */
export const test = baseTest.extend({
  role: 'distributor',
  business: async ({ role }, use) => {
    const business = await createTestBusiness({ role });
    await use(business);
    await assertLedgerInvariants(business);
  },
  product: async ({ business }, use) =>
    use(await createStockedProduct(business)),
  counterparty: async ({ business }, use) =>
    use(await createCounterparty(business)),
  crateType: async ({ business }, use) => use(await createCrateType(business)),
  issueOrder: ({ business, product, counterparty }, use) =>
    use(options =>
      createSale(business, {
        product,
        counterparty,
        qty: '10',
        unitPriceCents: 1000,
        ...options,
      }),
    ),
});

export function buildCashPayments(amountCents) {
  return [{ amountCents, method: 'cash' }];
}
