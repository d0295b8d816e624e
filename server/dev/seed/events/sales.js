import { randomUUID } from 'node:crypto';
import { calculateOrderTotals } from '@dawnstall/domain/orders';
import { range, uniq } from 'es-toolkit';
import { listOrders } from '../../../src/modules/orders/service.js';
import { getProduct } from '../../../src/modules/products/service.js';
import { cancelOrder } from '../../../src/modules/trades/cancel-order.js';
import { issueOrder } from '../../../src/modules/trades/issue-order.js';
import { payOrder } from '../../../src/modules/trades/pay-order.js';
import { orderInputSchema } from '../../../src/modules/trades/schemas.js';
import { OVERSOLD_PRODUCT_NAME } from '../sample-data.js';

const METHODS = ['cash', 'cash', 'wechat', 'wechat', 'wechat', 'alipay'];

export function buildLine(random, { id, unit, saleQty, priceCents }) {
  const qty = Math.max(1, saleQty * (0.4 + random.getFraction() * 1.2));
  return {
    productId: id,
    qty: qty.toFixed(unit === 'jin' || unit === 'kg' ? 1 : 0),
    unit,
    unitPriceCents:
      priceCents + random.pickInteger(-2, 2) * (priceCents > 1000 ? 100 : 5),
  };
}

export async function selectLinesInStock(context, lines) {
  const products = await Promise.all(
    lines.map(line => getProduct(context, line.productId)),
  );
  return lines.filter(
    (line, index) => Number(line.qty) <= Number(products[index].onHand),
  );
}

async function issueShortageSale({ context, products, customers }) {
  const { id, unit, priceCents } = products.find(
    ({ name }) => name === OVERSOLD_PRODUCT_NAME,
  );
  const { onHand } = await getProduct(context, id);
  const qty = (Number(onHand) + 12).toFixed(1);
  await issueOrder(
    context,
    orderInputSchema.parse({
      id: randomUUID(),
      direction: 'sale',
      counterpartyId: customers[0].id,
      lines: [{ productId: id, qty, unit, unitPriceCents: priceCents }],
      allowNegativeStock: true,
    }),
  );
}

async function issueSale(random, { context, products, customers, walkIn }) {
  const counterparty =
    random.getFraction() < 0.25 ? walkIn : random.pickItem(customers);
  const requestedLines = uniq(
    range(random.pickInteger(1, 4)).map(() => random.pickItem(products)),
  ).map(product => buildLine(random, product));
  const lines = await selectLinesInStock(context, requestedLines);
  if (lines.length === 0) {
    return;
  }
  const { subtotalCents } = calculateOrderTotals({ lines });
  const discountCents = subtotalCents % 100;
  const isPaid = counterparty.isWalkIn || random.getFraction() < 0.4;
  const payments = isPaid
    ? [
        {
          amountCents: subtotalCents - discountCents,
          method: random.pickItem(METHODS),
        },
      ]
    : [];
  const input = {
    id: randomUUID(),
    direction: 'sale',
    counterpartyId: counterparty.id,
    lines,
    discountCents,
    payments,
  };
  const order = await issueOrder(context, orderInputSchema.parse(input));
  if (!isPaid && random.getFraction() < 0.03) {
    await cancelOrder(context, order.id);
  }
}

/** One customer pays the older orders in full and half of the newest. */
async function collectDebts(random, { context, customers }) {
  const filter = {
    direction: 'sale',
    status: 'unpaid',
    counterpartyId: random.pickItem(customers).id,
    limit: 100,
  };
  const method = random.pickItem([...METHODS, 'bank']);
  for (const [index, { id, dueCents }] of (
    await listOrders(context, filter)
  ).items.entries()) {
    const amountCents =
      index === 0
        ? Math.min(dueCents, Math.ceil(dueCents / 200) * 100)
        : dueCents;
    await payOrder(context, id, { id: randomUUID(), amountCents, method });
  }
}

export function listEvents({ random, businesses, ageDays }) {
  const events = [businesses.distributor, businesses.supplier].flatMap(
    business => [
      ...range(
        Math.round(
          business.dailySaleCount * (0.7 + random.getFraction() * 0.6),
        ),
      ).map(() => ({
        hour: 2.5 + random.getFraction() * 4.5,
        run: () => issueSale(random, business),
      })),
      { hour: 7.5, run: () => collectDebts(random, business) },
    ],
  );
  return ageDays === 0
    ? [
        ...events,
        { hour: 7.2, run: () => issueShortageSale(businesses.distributor) },
      ]
    : events;
}
