// The stall takes crates back every day, and has a return and a correction every few days.
import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import {
  createCrateReturn,
  createCreditNote,
} from '../../../src/modules/corrections/credit-notes.js';
import { replaceOrder } from '../../../src/modules/corrections/replace-order.js';
import { listCrateBalances } from '../../../src/modules/crates/service.js';
import { listOrders } from '../../../src/modules/orders/service.js';
import { getVerifiedOrder } from '../../../src/modules/trades/order-revisions.js';

const INTERVAL_DAYS = 7;
const LINE_FIELDS = [
  'productId',
  'qty',
  'unit',
  'packageCount',
  'grossWeights',
  'tare',
];

async function returnCrates(random, context) {
  const { items } = await listCrateBalances(context, {
    direction: 'sale',
    limit: 100,
  });
  // Sorted by name, because the order of the random ids would change the random choices.
  for (const { counterpartyId, crateTypeId, count } of items.toSorted(
    (left, right) =>
      left.counterparty.name.localeCompare(right.counterparty.name),
  )) {
    if (random.getFraction() < 0.4) {
      await createCrateReturn(context, {
        id: randomUUID(),
        direction: 'sale',
        counterpartyId,
        crateTypeId,
        count,
      });
    }
  }
}

/** Runs `change(context, sale)` on the newest unpaid sale that is neither credited nor linked. */
async function changeRecentSale(context, change) {
  const { items } = await listOrders(context, {
    direction: 'sale',
    status: 'issued',
    limit: 20,
  });
  const sale = items.find(
    order => !order.link && order.creditedCents === 0 && !order.replacesOrderId,
  );
  const order = sale && (await getVerifiedOrder(context, sale.id));
  if (order?.reservedCents === 0) {
    await change(context, order);
  }
}

function returnGoods(context, { id, lines: [line] }) {
  return createCreditNote(context, id, {
    id: randomUUID(),
    lines: [
      {
        lineId: line.id,
        kind: 'return_as_waste',
        qty: String(Math.ceil(Number(line.qty) / 10)),
      },
    ],
    note: 'Bruised at the bottom',
  });
}

function lowerPrices(context, sale) {
  return replaceOrder(context, sale.id, {
    ...pick(sale, ['direction', 'counterpartyId']),
    id: randomUUID(),
    lines: sale.lines.map(line => ({
      ...pick(line, LINE_FIELDS),
      unitPriceCents: line.unitPriceCents - 10,
    })),
    deposits: sale.deposits.map(deposit =>
      pick(deposit, ['crateTypeId', 'count', 'unitPriceCents']),
    ),
    payments: [],
    allowOverCreditLimit: true,
  });
}

export function listEvents({ random, businesses, ageDays }) {
  const { context } = businesses.distributor;
  const events = [{ hour: 2.4, run: () => returnCrates(random, context) }];
  if (ageDays % INTERVAL_DAYS === 0) {
    events.push(
      { hour: 7.05, run: () => changeRecentSale(context, lowerPrices) },
      { hour: 7.1, run: () => changeRecentSale(context, returnGoods) },
    );
  }
  return events;
}
