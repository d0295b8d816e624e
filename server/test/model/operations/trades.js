import fc from 'fast-check';
import { expect } from 'vitest';
import {
  describeRefusal,
  listAllItems,
  readSuccessBody,
} from '../../support/requests.js';
import { cancelOrder, postPayment } from '../../support/trades.js';
import { indexArbitrary, methodArbitrary, selectItem } from '../arbitraries.js';
import {
  applyCancellation,
  applyOrder,
  applyPayment,
  buildOrder,
  calculatePrepaymentCents,
  deriveStatus,
  hasShortage,
  orderParameters,
  postOrder,
} from '../order-model.js';

export const operations = {
  issueSale: {
    weight: 4,
    parameters: {
      ...orderParameters,
      allowNegativeStock: fc.boolean(),
      prepaymentCents: fc.constantFrom(0, 500, 100_000),
    },
    async run(model, { allowNegativeStock, prepaymentCents, ...parameters }) {
      const order = buildOrder(model, 'sale', parameters);
      const response = await postOrder(model, order, {
        allowNegativeStock,
        prepaymentCents,
      });
      if (hasShortage(order) && !allowNegativeStock) {
        expect(describeRefusal(response)).toBe('409 stock_shortage');
        return;
      }
      await applyOrder(
        model,
        order,
        response,
        Math.min(prepaymentCents, calculatePrepaymentCents(model, order)),
      );
    },
  },

  issuePurchase: {
    weight: 3,
    parameters: orderParameters,
    async run(model, parameters) {
      const order = buildOrder(model, 'purchase', parameters);
      await applyOrder(model, order, await postOrder(model, order));
    },
  },

  payOrder: {
    weight: 2,
    parameters: {
      orderIndex: indexArbitrary,
      duePercent: fc.constantFrom(30, 100, 101),
      method: methodArbitrary,
    },
    async run(model, { orderIndex, duePercent, method }) {
      const order = selectItem(model.orders, orderIndex);
      if (!order) {
        return;
      }
      const dueCents = order.totalCents - order.paidCents - order.creditedCents;
      const amountCents = Math.max(1, Math.ceil((dueCents * duePercent) / 100));
      const response = await postPayment(model.business, order, {
        amountCents,
        method,
      });
      if (order.isCancelled || amountCents > dueCents) {
        expect(response.status).toBe(409);
        return;
      }
      await readSuccessBody(response);
      applyPayment(model, order, { amountCents, method });
    },
  },

  /** May select a cancelled order, which changes nothing. */
  cancelOrder: {
    weight: 4,
    parameters: { orderIndex: indexArbitrary },
    async run(model, { orderIndex }) {
      const order = selectItem(model.orders, orderIndex);
      if (!order) {
        return;
      }
      const { status } = await cancelOrder(model.business, order);
      expect(status).toBe(order.paidCents > 0 || order.hasCredit ? 409 : 200);
      if (status === 200 && !order.isCancelled) {
        applyCancellation(order);
      }
    },
  },
};

export async function assertMatchesModel({ business, counterparties, orders }) {
  for (const { id, receivableCents, payableCents } of counterparties) {
    expect(
      await readSuccessBody(business.get(`/counterparties/${id}`)),
    ).toMatchObject({
      receivableCents,
      payableCents,
      balanceCents: receivableCents - payableCents,
    });
  }
  const serverOrders = await listAllItems(business, '/orders');
  expect(serverOrders.toReversed()).toMatchObject(
    orders.map(order => ({
      id: order.id,
      totalCents: order.totalCents,
      paidCents: order.paidCents,
      creditedCents: order.creditedCents,
      status: deriveStatus(order),
    })),
  );
}
