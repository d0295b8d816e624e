import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import {
  describeRefusal,
  listAllItems,
  readSuccessBody,
} from '../../support/requests.js';
import { cancelOrder, postPayment, postSale } from '../../support/trades.js';
import {
  indexArbitrary,
  methodArbitrary,
  qtyArbitrary,
  selectItem,
} from '../arbitraries.js';
import { formatQty, scaleValue, splitTotal } from '../arithmetic.js';
import { postToMethodAccount } from '../business-model.js';
import {
  addLot,
  calculateOnHand,
  reverseWithdrawals,
  voidLot,
  withdrawStock,
} from '../stock-model.js';

const DIRECTIONS = {
  sale: { balanceField: 'receivableCents', accountSign: 1 },
  purchase: { balanceField: 'payableCents', accountSign: -1 },
};

const orderParameters = {
  counterpartyIndex: indexArbitrary,
  lines: fc.array(
    fc.record({
      productIndex: indexArbitrary,
      qty: qtyArbitrary,
      unit: fc.constantFrom('kg', 'jin'),
      unitPriceCents: fc.nat(2000),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  discountPercent: fc.constantFrom(0, 0, 7, 100),
  paidPercent: fc.constantFrom(0, 0, 0, 40, 100),
  method: methodArbitrary,
};

function buildLine(model, { productIndex, qty, unit, unitPriceCents }) {
  // A quantity in jin has 2 decimal places. Every product is stocked in kg.
  const lineQty = unit === 'jin' ? Math.ceil(qty / 10) * 10 : qty;
  const product = selectItem(model.products, productIndex);
  return {
    product,
    stockQty: unit === 'jin' ? lineQty / 2 : lineQty,
    lineCents: scaleValue(unitPriceCents, lineQty, 1000),
    input: {
      productId: product.id,
      qty: formatQty(lineQty),
      unit,
      unitPriceCents,
    },
  };
}

function buildOrder(model, direction, parameters) {
  const lines = parameters.lines.map(line => buildLine(model, line));
  const subtotalCents = sumBy(lines, line => line.lineCents);
  const discountCents = scaleValue(
    subtotalCents,
    parameters.discountPercent,
    100,
  );
  const totalCents = subtotalCents - discountCents;
  const amountCents = scaleValue(totalCents, parameters.paidPercent, 100);
  return {
    direction,
    counterparty: selectItem(
      model.counterparties,
      parameters.counterpartyIndex,
    ),
    lines,
    discountCents,
    totalCents,
    payments: amountCents ? [{ amountCents, method: parameters.method }] : [],
    paidCents: 0,
    withdrawals: [],
    lots: [],
  };
}

function postOrder(model, order, allowNegativeStock) {
  const { direction, counterparty, lines, discountCents, payments } = order;
  return postSale(model.business, {
    direction,
    counterparty,
    lines: lines.map(line => line.input),
    discountCents,
    payments,
    allowNegativeStock,
  });
}

function applyPayment(model, order, { amountCents, method }) {
  const { balanceField, accountSign } = DIRECTIONS[order.direction];
  order.paidCents += amountCents;
  order.counterparty[balanceField] -= amountCents;
  postToMethodAccount(model, method, accountSign * amountCents);
}

async function applyOrder(model, order, response) {
  order.id = (await readSuccessBody(response)).id;
  order.counterparty[DIRECTIONS[order.direction].balanceField] +=
    order.totalCents;
  order.payments.forEach(payment => applyPayment(model, order, payment));
  model.orders.push(order);
}

function hasShortage({ lines }) {
  return [...Map.groupBy(lines, line => line.product)].some(
    ([product, productLines]) =>
      sumBy(productLines, line => line.stockQty) > calculateOnHand(product),
  );
}

function deriveStatus({ isCancelled, paidCents, totalCents }) {
  if (isCancelled) {
    return 'cancelled';
  }
  if (paidCents === totalCents) {
    return 'paid';
  }
  return paidCents > 0 ? 'partially_paid' : 'issued';
}

export const operations = {
  issueSale: {
    weight: 4,
    parameters: { ...orderParameters, allowNegativeStock: fc.boolean() },
    async run(model, parameters) {
      const order = buildOrder(model, 'sale', parameters);
      const response = await postOrder(
        model,
        order,
        parameters.allowNegativeStock,
      );
      if (hasShortage(order) && !parameters.allowNegativeStock) {
        expect(describeRefusal(response)).toBe('409 stock_shortage');
        return;
      }
      await applyOrder(model, order, response);
      order.withdrawals = order.lines.map(line =>
        withdrawStock(line.product, line.stockQty),
      );
    },
  },

  issuePurchase: {
    weight: 3,
    parameters: orderParameters,
    async run(model, parameters) {
      const order = buildOrder(model, 'purchase', parameters);
      await applyOrder(model, order, await postOrder(model, order));
      const discountShares = splitTotal(
        order.discountCents,
        order.lines.map(line => line.lineCents),
      );
      order.lots = order.lines.map((line, index) =>
        addLot(line.product, {
          qty: line.stockQty,
          costCents: line.lineCents - discountShares[index],
          receivedAt: model.business.app.clock.getInstant(),
        }),
      );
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
      const dueCents = order.totalCents - order.paidCents;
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
      expect(status).toBe(order.paidCents > 0 ? 409 : 200);
      if (order.paidCents === 0 && !order.isCancelled) {
        order.isCancelled = true;
        order.counterparty[DIRECTIONS[order.direction].balanceField] -=
          order.totalCents;
        reverseWithdrawals(order.withdrawals);
        order.lots.forEach(voidLot);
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
      status: deriveStatus(order),
    })),
  );
}
