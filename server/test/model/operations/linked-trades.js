// The operations of a linked pair. A rule may refuse any of them, and only a server error fails.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect } from 'vitest';
import {
  postCollection,
  sendCollectionResult,
} from '../../support/collections.js';
import { postCredit, postReplacement } from '../../support/corrections.js';
import { confirmOrder, sendSale } from '../../support/linked-trades.js';
import {
  postRefund,
  postRepayment,
  postReversal,
} from '../../support/repayments.js';
import { readSuccessBody } from '../../support/requests.js';
import { buildDeposit, cancelOrder, getOrder } from '../../support/trades.js';
import { indexArbitrary, selectItem } from '../arbitraries.js';

const amountArbitrary = fc.constantFrom(700, 3000, 10_000, 16_000);
const orderParameters = { orderIndex: indexArbitrary };
const paymentParameters = { paymentIndex: indexArbitrary };

/** Resolves to the response's body, or to null for a refusal. */
async function readOptionalBody(responsePromise) {
  const { status, body } = await responsePromise;
  expect(status, body.message).toBeOneOf([200, 201, 404, 409]);
  return status < 400 ? body : null;
}

function selectSale({ seller, orderIds }, orderIndex) {
  return getOrder(seller, selectItem(orderIds, orderIndex));
}

function createPaymentId({ paymentIds }) {
  paymentIds.push(randomUUID());
  return paymentIds.at(-1);
}

function selectPaymentId({ paymentIds }, paymentIndex) {
  return selectItem(paymentIds, paymentIndex) ?? randomUUID();
}

export const operations = {
  issueSale: {
    weight: 2,
    parameters: {
      paidCents: fc.constantFrom(0, 4000),
      prepaymentCents: fc.constantFrom(0, 5000),
    },
    async run(pair, { paidCents, prepaymentCents }) {
      const sale = await sendSale(pair, {
        deposits: [buildDeposit(pair.crateType, 2)],
        payments: paidCents ? [{ amountCents: paidCents, method: 'cash' }] : [],
        prepaymentCents,
      });
      pair.orderIds.push(sale.id);
      pair.paymentIds.push(...sale.payments.map(payment => payment.id));
    },
  },

  confirmOrder: {
    weight: 3,
    parameters: orderParameters,
    run: async (pair, { orderIndex }) =>
      readOptionalBody(
        confirmOrder(pair.recipient, await selectSale(pair, orderIndex)),
      ),
  },

  cancelOrder: {
    parameters: orderParameters,
    run: async (pair, { orderIndex }) =>
      readOptionalBody(
        cancelOrder(pair.seller, await selectSale(pair, orderIndex)),
      ),
  },

  replaceOrder: {
    weight: 2,
    parameters: { ...orderParameters, qty: fc.constantFrom('2', '12') },
    async run(pair, { orderIndex, qty }) {
      const sale = await selectSale(pair, orderIndex);
      const replacement = await readOptionalBody(
        postReplacement(pair.seller, sale, { line: { qty } }),
      );
      if (replacement) {
        pair.orderIds[pair.orderIds.indexOf(sale.id)] = replacement.id;
      }
    },
  },

  returnGoods: {
    weight: 2,
    parameters: { ...orderParameters, qty: fc.constantFrom('2', '7') },
    run: async (pair, { orderIndex, qty }) =>
      readOptionalBody(
        postCredit(pair.seller, await selectSale(pair, orderIndex), { qty }),
      ),
  },

  returnCrates: {
    parameters: { count: fc.constantFrom(1, 3) },
    run: ({ seller, counterparty, crateType }, { count }) =>
      readOptionalBody(
        seller.post('/crate-returns', {
          id: randomUUID(),
          counterpartyId: counterparty.id,
          crateTypeId: crateType.id,
          count,
        }),
      ),
  },

  waiveOrder: {
    parameters: orderParameters,
    async run(pair, { orderIndex }) {
      const { id, dueCents } = await selectSale(pair, orderIndex);
      await readOptionalBody(
        postRepayment(pair.seller, pair.counterparty, {
          itemIds: [id],
          waiverCents: Math.max(1, dueCents),
        }),
      );
    },
  },

  recordRepayment: {
    weight: 3,
    parameters: {
      amountCents: amountArbitrary,
      prepaymentCents: fc.constantFrom(0, 0, 700),
    },
    run: (pair, tender) =>
      readOptionalBody(
        postRepayment(pair.seller, pair.counterparty, {
          ...tender,
          id: createPaymentId(pair),
        }),
      ),
  },

  reportRepayment: {
    weight: 2,
    parameters: {
      amountCents: amountArbitrary,
      prepaymentCents: fc.constantFrom(0, 0, 700),
    },
    run: (pair, tender) =>
      readOptionalBody(
        postRepayment(
          pair.recipient,
          { id: pair.order.counterpartyId },
          { ...tender, side: 'payable', id: createPaymentId(pair) },
        ),
      ),
  },

  acceptReport: {
    weight: 3,
    parameters: paymentParameters,
    run: (pair, { paymentIndex }) =>
      readOptionalBody(
        pair.seller.post(
          `/payments/${selectPaymentId(pair, paymentIndex)}/accept`,
          {},
        ),
      ),
  },

  requestCollection: {
    parameters: orderParameters,
    async run(pair, { orderIndex }) {
      const collection = await readOptionalBody(
        postCollection(pair.seller, await selectSale(pair, orderIndex)),
      );
      if (collection) {
        pair.collections.push(collection);
      }
    },
  },

  completeCollections: {
    parameters: { status: fc.constantFrom('succeeded', 'succeeded', 'failed') },
    async run({ seller, collections }, { status }) {
      for (const collection of collections.splice(0)) {
        await readSuccessBody(sendCollectionResult(seller, collection, status));
      }
    },
  },

  refundPrepayment: {
    weight: 3,
    parameters: { amountCents: fc.constantFrom(700, 3000) },
    run: (pair, tender) =>
      readOptionalBody(
        postRefund(pair.seller, pair.counterparty, {
          ...tender,
          id: createPaymentId(pair),
        }),
      ),
  },

  reversePayment: {
    weight: 2,
    parameters: paymentParameters,
    run: (pair, { paymentIndex }) =>
      readOptionalBody(
        postReversal(pair.seller, { id: selectPaymentId(pair, paymentIndex) }),
      ),
  },
};
