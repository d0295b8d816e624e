import { randomUUID } from 'node:crypto';
import { calculateOrderTotals } from '@dawnstall/domain/orders';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { compact, range, sumBy, uniq } from 'es-toolkit';
import { createCrateType } from '../../../src/modules/crates/service.js';
import { listOrders } from '../../../src/modules/orders/service.js';
import {
  getProduct,
  updateProduct,
} from '../../../src/modules/products/service.js';
import { cancelOrder } from '../../../src/modules/trades/cancel-order.js';
import { issueOrder } from '../../../src/modules/trades/issue-order.js';
import { payOrder } from '../../../src/modules/trades/pay-order.js';
import { orderInputSchema } from '../../../src/modules/trades/schemas.js';

const METHODS = ['cash', 'cash', 'wechat', 'wechat', 'wechat', 'alipay'];
const CRATED_PRODUCT_NAMES = ['Tomato', 'Cucumber'];
// In jin, the unit of the crated products.
const CRATE_TARE = '3';
const CRATE_CAPACITY_MILLI = 50_000;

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

/** Adds crates and weighings, of up to five crates each, that leave the line's `qty` as it is. */
function addWeighings(line) {
  const netMilli = parseQty(line.qty);
  const packageCount = Math.ceil(netMilli / CRATE_CAPACITY_MILLI);
  const grossMilli = netMilli + packageCount * parseQty(CRATE_TARE);
  const firstMilli = packageCount > 5 ? 4 * CRATE_CAPACITY_MILLI + 6500 : 0;
  const grossWeights = compact([firstMilli, grossMilli - firstMilli]).map(
    serializeQty,
  );
  return { ...line, packageCount, grossWeights, tare: CRATE_TARE };
}

async function createCrates(business) {
  const { context, products } = business;
  business.crateType = await createCrateType(context, {
    id: randomUUID(),
    name: 'Plastic crate',
    depositCents: 2000,
    archived: false,
  });
  for (const product of products) {
    if (CRATED_PRODUCT_NAMES.includes(product.name)) {
      product.isCrated = true;
      await updateProduct(context, product.id, {
        tare: CRATE_TARE,
        crateTypeId: business.crateType.id,
      });
    }
  }
}

async function issueSale(
  random,
  { context, products, customers, walkIn, crateType },
) {
  const counterparty =
    random.getFraction() < 0.25 ? walkIn : random.pickItem(customers);
  const requestedLines = uniq(
    range(random.pickInteger(1, 4)).map(() => random.pickItem(products)),
  ).map(product => {
    const line = buildLine(random, product);
    return product.isCrated ? addWeighings(line) : line;
  });
  const lines = await selectLinesInStock(context, requestedLines);
  if (lines.length === 0) {
    return;
  }
  const count = sumBy(lines, line => line.packageCount ?? 0);
  const deposits =
    count > 0 && !counterparty.isWalkIn
      ? [
          {
            crateTypeId: crateType.id,
            count,
            unitPriceCents: crateType.depositCents,
          },
        ]
      : [];
  const { totalCents } = calculateOrderTotals({ lines, deposits });
  const discountCents = totalCents % 100;
  const isPaid = counterparty.isWalkIn || random.getFraction() < 0.4;
  const payments = isPaid
    ? [
        {
          amountCents: totalCents - discountCents,
          method: random.pickItem(METHODS),
        },
      ]
    : [];
  const input = {
    id: randomUUID(),
    direction: 'sale',
    counterpartyId: counterparty.id,
    lines,
    deposits,
    discountCents,
    payments,
    allowOverCreditLimit: true,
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

export function listEvents({ random, businesses, dayIndex }) {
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
  if (dayIndex === 0) {
    events.push({ hour: 0, run: () => createCrates(businesses.distributor) });
  }
  return events;
}
