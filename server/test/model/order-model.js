// Builds the model's orders, and applies their effects to its balances and stock.
import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { readSuccessBody } from '../support/requests.js';
import { buildDeposit } from '../support/trades.js';
import {
  indexArbitrary,
  methodArbitrary,
  qtyArbitrary,
  selectItem,
} from './arbitraries.js';
import { formatQty, scaleValue, splitTotal } from './arithmetic.js';
import { postToMethodAccount } from './business-model.js';
import {
  addLot,
  calculateOnHand,
  reverseWithdrawals,
  voidLot,
  withdrawStock,
} from './stock-model.js';

const DIRECTIONS = {
  sale: { balanceField: 'receivableCents', accountSign: 1 },
  purchase: { balanceField: 'payableCents', accountSign: -1 },
};

export const orderParameters = {
  counterpartyIndex: indexArbitrary,
  lines: fc.array(
    fc.record({
      productIndex: indexArbitrary,
      qty: qtyArbitrary,
      unit: fc.constantFrom('kg', 'jin'),
      unitPriceCents: fc.nat(2000),
      packageCount: fc.nat(3),
      isConsigned: fc.constantFrom(false, false, true),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  crateCount: fc.constantFrom(0, 1, 4),
  crateCents: fc.constantFrom(0, 1500, 2000),
  discountPercent: fc.constantFrom(0, 0, 7, 100),
  paidPercent: fc.constantFrom(0, 0, 0, 40, 100),
  method: methodArbitrary,
};

function buildLine(
  model,
  { productIndex, qty, unit, unitPriceCents, packageCount, isConsigned },
) {
  // A quantity in jin has 2 decimal places. Every product is stocked in kg.
  const lineQty = unit === 'jin' ? Math.ceil(qty / 10) * 10 : qty;
  const consignment = isConsigned
    ? selectItem(model.consignments, productIndex)
    : undefined;
  const product =
    consignment?.product ?? selectItem(model.products, productIndex);
  return {
    product,
    consignment,
    qty: lineQty,
    returnedQty: 0,
    restockedQty: 0,
    creditedCents: 0,
    stockQty: unit === 'jin' ? lineQty / 2 : lineQty,
    lineCents: scaleValue(unitPriceCents, lineQty, 1000),
    input: {
      productId: product.id,
      consignedLotId: consignment?.lots[0].id,
      qty: formatQty(lineQty),
      unit,
      unitPriceCents,
      ...(packageCount && {
        packageCount,
        tare: '1.5',
        grossWeights: [formatQty(lineQty + packageCount * 1500)],
      }),
    },
  };
}

export function buildOrder(model, direction, parameters) {
  const lines = parameters.lines.map(line =>
    buildLine(model, {
      ...line,
      isConsigned: line.isConsigned && direction === 'sale',
    }),
  );
  const subtotalCents = sumBy(lines, line => line.lineCents);
  const discountCents = scaleValue(
    subtotalCents,
    parameters.discountPercent,
    100,
  );
  splitTotal(
    discountCents,
    lines.map(line => line.lineCents),
  ).forEach((shareCents, index) => {
    lines[index].netCents = lines[index].lineCents - shareCents;
  });
  const { crateCount, crateCents } = parameters;
  const totalCents = subtotalCents - discountCents + crateCount * crateCents;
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
    crateCount,
    crateCents,
    paidCents: 0,
    creditedCents: 0,
    withdrawals: [],
    lots: [],
  };
}

export function postOrder(model, order, overrides, path = '/orders') {
  const { direction, discountCents, payments, crateCount, crateCents } = order;
  return model.business.post(path, {
    id: randomUUID(),
    direction,
    counterpartyId: order.counterparty.id,
    lines: order.lines.map(line => line.input),
    deposits: crateCount
      ? [buildDeposit(model.crateType, crateCount, crateCents)]
      : [],
    discountCents,
    payments,
    ...overrides,
  });
}

export function applyPayment(model, order, { amountCents, method }) {
  const { balanceField, accountSign } = DIRECTIONS[order.direction];
  order.paidCents += amountCents;
  order.counterparty[balanceField] -= amountCents;
  postToMethodAccount(model, method, accountSign * amountCents);
}

export function addToBalance({ counterparty, direction }, amountCents) {
  counterparty[DIRECTIONS[direction].balanceField] += amountCents;
}

/** A prepayment is the amount by which the orders due exceed the balance. */
export function calculatePrepaymentCents(
  { debts },
  { counterparty, direction },
) {
  const dueCents = sumBy(debts, order =>
    order.counterparty === counterparty &&
    order.direction === direction &&
    !order.isCancelled
      ? order.totalCents - order.paidCents - order.creditedCents
      : 0,
  );
  return dueCents - counterparty[DIRECTIONS[direction].balanceField];
}

/** The order also takes up to `availableCents` of money that its counterparty has already paid. */
export async function applyOrder(model, order, response, availableCents = 0) {
  order.id = (await readSuccessBody(response)).id;
  addToBalance(order, order.totalCents);
  order.payments.forEach(payment => applyPayment(model, order, payment));
  order.paidCents = Math.min(
    order.totalCents,
    order.paidCents + availableCents,
  );
  model.orders.push(order);
  model.debts.push(order);
  const ownedLines = order.lines.filter(line => !line.consignment);
  const receivedAt = model.business.app.clock.getInstant();
  for (const line of ownedLines) {
    const { product, stockQty: qty, netCents: costCents } = line;
    if (order.direction === 'sale') {
      line.withdrawal = withdrawStock(product, qty);
      order.withdrawals.push(line.withdrawal);
    } else {
      order.lots.push(addLot(product, { qty, costCents, receivedAt }));
    }
  }
}

export function applyCancellation(order) {
  Object.assign(order, { isCancelled: true, paidCents: 0, crateCount: 0 });
  addToBalance(order, -order.totalCents);
  reverseWithdrawals(order.withdrawals);
  order.lots.forEach(voidLot);
}

export function hasShortage({ lines }) {
  const ownedLines = lines.filter(line => !line.consignment);
  return [...Map.groupBy(ownedLines, line => line.product)].some(
    ([product, productLines]) =>
      sumBy(productLines, line => line.stockQty) > calculateOnHand(product),
  );
}

export function deriveStatus({
  isCancelled,
  paidCents,
  creditedCents,
  totalCents,
}) {
  if (isCancelled) {
    return 'cancelled';
  }
  if (paidCents + creditedCents === totalCents) {
    return 'paid';
  }
  return paidCents > 0 ? 'partially_paid' : 'issued';
}
