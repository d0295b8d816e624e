import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { listCrateBalances, postCredit } from '../../support/corrections.js';
import { getOrder } from '../../support/trades.js';
import { indexArbitrary, selectItem } from '../arbitraries.js';
import { formatQty, scaleValue } from '../arithmetic.js';
import {
  addToBalance,
  applyCancellation,
  applyOrder,
  buildOrder,
  orderParameters,
  postOrder,
} from '../order-model.js';
import { creditLot, returnStock } from '../stock-model.js';

function applyCredit(order, amountCents) {
  order.hasCredit = true;
  order.creditedCents += amountCents;
  order.paidCents = Math.min(
    order.paidCents,
    order.totalCents - order.creditedCents,
  );
  addToBalance(order, -amountCents);
}

/** A waiver uses up the value of the goods first, and then the deposit. */
function calculateCreditableCents(order) {
  const uncreditedCents = order.totalCents - order.creditedCents;
  const depositCents = Math.min(
    uncreditedCents,
    order.crateCount * order.crateCents,
  );
  return { depositCents, goodsCents: uncreditedCents - depositCents };
}

/** Returns the `input`, `qty` and `amountCents` of a credit for `percent` of `line`. */
function buildCredit(order, line, kind, percent) {
  const remainingCents = Math.min(
    line.netCents - line.creditedCents,
    calculateCreditableCents(order).goodsCents,
  );
  if (kind === 'allowance') {
    const amountCents = Math.max(1, scaleValue(line.netCents, percent, 100));
    return {
      input: { kind, amountCents },
      qty: 0,
      amountCents,
      isValid: amountCents <= remainingCents,
    };
  }
  const step = line.input.unit === 'jin' ? 10 : 1;
  const qty = Math.ceil((line.qty * percent) / 100 / step) * step;
  const valueCents =
    scaleValue(line.netCents, line.returnedQty + qty, line.qty) -
    scaleValue(line.netCents, line.returnedQty, line.qty);
  return {
    input: { kind, qty: formatQty(qty) },
    qty,
    amountCents: Math.min(valueCents, remainingCents),
    isValid: line.returnedQty + qty <= line.qty,
  };
}

function listSalesWithCrates({ orders }, counterparty) {
  return orders.filter(
    order =>
      order.counterparty === counterparty &&
      order.direction === 'sale' &&
      order.crateCount > 0,
  );
}

export const operations = {
  creditLine: {
    weight: 5,
    parameters: {
      orderIndex: indexArbitrary,
      lineIndex: indexArbitrary,
      kind: fc.constantFrom('return_to_stock', 'return_as_waste', 'allowance'),
      percent: fc.constantFrom(10, 33, 60, 100),
    },
    async run({ business, orders }, { orderIndex, lineIndex, kind, percent }) {
      const order = selectItem(orders, orderIndex);
      if (!order) {
        return;
      }
      const index = lineIndex % order.lines.length;
      const line = order.lines[index];
      const { input, qty, amountCents, isValid } = buildCredit(
        order,
        line,
        kind,
        percent,
      );
      const serverOrder = await getOrder(business, order.id);
      const { status } = await postCredit(business, serverOrder, {
        ...input,
        lineId: serverOrder.lines[index].id,
      });
      expect(status).toBe(isValid && !order.isCancelled ? 201 : 409);
      if (status !== 201) {
        return;
      }
      line.returnedQty += qty;
      line.creditedCents += amountCents;
      applyCredit(order, amountCents);
      const stockQty = scaleValue(qty, line.stockQty, line.qty);
      if (order.direction === 'purchase') {
        creditLot(order.lots[index], stockQty, amountCents);
      } else if (kind === 'return_to_stock') {
        line.restockedQty += qty;
        if (!line.consignment) {
          returnStock(line.withdrawal, stockQty);
        }
      }
    },
  },

  returnCrates: {
    weight: 2,
    parameters: {
      counterpartyIndex: indexArbitrary,
      count: fc.constantFrom(1, 2, 5),
    },
    async run(model, { counterpartyIndex, count }) {
      const counterparty = selectItem(model.counterparties, counterpartyIndex);
      const sales = listSalesWithCrates(model, counterparty);
      const { status } = await model.business.post('/crate-returns', {
        id: randomUUID(),
        counterpartyId: counterparty.id,
        crateTypeId: model.crateType.id,
        count,
      });
      expect(status).toBe(
        count <= sumBy(sales, sale => sale.crateCount) ? 201 : 409,
      );
      let unassignedCount = status === 201 ? count : 0;
      while (unassignedCount > 0) {
        const sale = sales.find(({ crateCount }) => crateCount > 0);
        applyCredit(
          sale,
          Math.min(
            sale.crateCents,
            calculateCreditableCents(sale).depositCents,
          ),
        );
        sale.crateCount--;
        unassignedCount--;
      }
    },
  },

  replaceOrder: {
    weight: 3,
    parameters: { ...orderParameters, orderIndex: indexArbitrary },
    async run(model, parameters) {
      const original = selectItem(model.orders, parameters.orderIndex);
      if (!original) {
        return;
      }
      const { id, direction, counterparty, paidCents } = original;
      const order = {
        ...buildOrder(model, direction, parameters),
        counterparty,
      };
      const response = await postOrder(
        model,
        order,
        {
          allowNegativeStock: true,
          occurredAt: model.business.app.clock.getInstant(),
        },
        `/orders/${id}/replacement`,
      );
      if (original.isCancelled || original.hasCredit) {
        expect(response.status).toBe(409);
      } else if (direction === 'sale') {
        applyCancellation(original);
        await applyOrder(model, order, response, paidCents);
      } else {
        await applyOrder(model, order, response, paidCents);
        applyCancellation(original);
      }
    },
  },
};

export async function assertMatchesModel(model) {
  const balances = await listCrateBalances(model.business);
  for (const counterparty of model.counterparties) {
    const sales = listSalesWithCrates(model, counterparty);
    const balance = balances.find(
      ({ counterpartyId }) => counterpartyId === counterparty.id,
    );
    expect(balance ?? { count: 0, depositCents: 0 }).toMatchObject({
      count: sumBy(sales, sale => sale.crateCount),
      depositCents: sumBy(
        sales,
        sale => calculateCreditableCents(sale).depositCents,
      ),
    });
  }
}
