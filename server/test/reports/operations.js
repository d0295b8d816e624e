// Operations that the reference model lacks. They use products and a counterparty of their own, and
// no cash, so the model's expectations still hold.
import { LOSS_REASONS, STAGES } from '@dawnstall/domain/losses';
import fc from 'fast-check';
import { expect } from 'vitest';
import {
  indexArbitrary,
  positiveCentsArbitrary,
  selectItem,
} from '../model/arbitraries.js';
import { createBusinessModel } from '../model/business-model.js';
import { createTestMember } from '../support/businesses.js';
import {
  createCharge,
  createConsignment,
  postConsignedLoss,
  postSettlement,
  previewSettlement,
  sellConsigned,
} from '../support/consignments.js';
import { postCredit } from '../support/corrections.js';
import { advanceHours } from '../support/day-closes.js';
import { createFinanceEntry } from '../support/finance.js';
import { createPurchase } from '../support/purchases.js';
import { createLoss } from '../support/stock.js';
import {
  cancelOrder,
  createCounterparty,
  createProduct,
  createSale,
} from '../support/trades.js';

const lineParameters = {
  qty: fc.constantFrom('3', '7.25', '40'),
  unit: fc.constantFrom('kg', 'jin'),
  unitPriceCents: fc.integer({ min: 1, max: 900 }),
};

export async function createReportModel() {
  const model = await createBusinessModel();
  const { business } = model;
  const partner = await createCounterparty(business, { name: 'Old Wang' });
  return {
    ...model,
    partner,
    clerk: await createTestMember(business, 'clerk'),
    offInventoryProduct: await createProduct(business, { offInventory: true }),
    perishableProduct: await createProduct(business, { name: 'Spinach' }),
    consignment: await createConsignment(business, {
      consignor: partner,
      qty: '9000',
    }),
    partnerOrders: [],
    settlements: [],
  };
}

async function expectSuccessOrRefusal(responsePromise) {
  expect([200, 201, 409]).toContain((await responsePromise).status);
}

export const operations = {
  advanceDay: {
    weight: 3,
    parameters: {},
    run: ({ business }) => advanceHours(business, 24),
  },

  tradeOffInventory: {
    weight: 3,
    parameters: {
      ...lineParameters,
      direction: fc.constantFrom('sale', 'purchase'),
    },
    async run({ clerk, partner, offInventoryProduct, partnerOrders }, options) {
      partnerOrders.push(
        await createSale(clerk, {
          ...options,
          counterparty: partner,
          product: offInventoryProduct,
        }),
      );
    },
  },

  sellConsigned: {
    weight: 3,
    parameters: lineParameters,
    async run({ clerk, partner, consignment, partnerOrders }, options) {
      partnerOrders.push(
        await sellConsigned(clerk, consignment, {
          ...options,
          counterparty: partner,
        }),
      );
    },
  },

  creditOrCancelPartnerOrder: {
    weight: 3,
    parameters: {
      orderIndex: indexArbitrary,
      credit: fc.constantFrom(
        { qty: '1' },
        { kind: 'return_as_waste', qty: '1' },
        { kind: 'allowance', amountCents: 3 },
        null,
      ),
    },
    async run({ business, partnerOrders }, { orderIndex, credit }) {
      const order = selectItem(partnerOrders, orderIndex);
      if (order) {
        await expectSuccessOrRefusal(
          credit
            ? postCredit(business, order, credit)
            : cancelOrder(business, order),
        );
      }
    },
  },

  chargeAndLoseConsigned: {
    parameters: { amountCents: positiveCentsArbitrary },
    async run({ business, consignment }, { amountCents }) {
      await createCharge(business, consignment, {
        amountCents,
        method: 'wechat',
      });
      await expectSuccessOrRefusal(postConsignedLoss(business, consignment));
    },
  },

  settleConsignment: {
    weight: 2,
    parameters: {},
    async run({ business, consignment, settlements }) {
      const preview = await previewSettlement(business, consignment);
      const { status, body } = await postSettlement(business, preview);
      if (status === 201) {
        settlements.push(body);
      } else {
        expect(body.code).toBe('nothing_to_settle');
      }
    },
  },

  buyAndLose: {
    weight: 2,
    parameters: {
      reason: fc.constantFrom(...LOSS_REASONS),
      stage: fc.constantFrom(...STAGES),
    },
    async run({ business, partner, perishableProduct: product }, options) {
      await createPurchase(business, {
        counterparty: partner,
        product,
        qty: '8',
      });
      await createLoss(business, product, options);
    },
  },

  recordCategorizedExpense: {
    weight: 2,
    parameters: {
      amountCents: positiveCentsArbitrary,
      category: fc.constantFrom('freight', 'Ice'),
      stage: fc.constantFrom(null, ...STAGES),
    },
    run: ({ business }, options) =>
      createFinanceEntry(business, { ...options, method: 'wechat' }),
  },
};
