import { randomUUID } from 'node:crypto';
import { maxBy } from 'es-toolkit';
import { createReceipt } from '../../../src/modules/inventory/create-lot.js';
import {
  createAccount,
  listAccounts,
} from '../../../src/modules/ledger/accounts.js';
import { listOrders } from '../../../src/modules/orders/service.js';
import { getProduct } from '../../../src/modules/products/service.js';
import { cancelOrder } from '../../../src/modules/trades/cancel-order.js';
import { issueOrder } from '../../../src/modules/trades/issue-order.js';
import { payOrder } from '../../../src/modules/trades/pay-order.js';
import { orderInputSchema } from '../../../src/modules/trades/schemas.js';
import { AGEING_PRODUCT_NAME } from '../sample-data.js';
import { checkInHarvest } from './appointments.js';

const BULK_PURCHASE_AGE_DAYS = 9;
const MAX_CERTIFIED_AGE_DAYS = 4;

/** The stock to hold at the start of a day, as a multiple of the product's `saleQty`. */
function getStockFactor({ name, category }, ageDays) {
  if (name === AGEING_PRODUCT_NAME && ageDays === BULK_PURCHASE_AGE_DAYS) {
    return 45;
  }
  return category === 'leafy_greens' ? 3 : 6;
}

async function listRestockLines(context, products, getTargetQty) {
  const lines = [];
  for (const product of products) {
    const { onHand } = await getProduct(context, product.id);
    const qty = Math.ceil((getTargetQty(product) - Number(onHand)) / 5) * 5;
    if (qty > 0) {
      lines.push({
        productId: product.id,
        productName: product.name,
        qty: String(qty),
        unit: product.unit,
        unitPriceCents: product.costCents,
        costCents: qty * product.costCents,
        origin: product.origin,
      });
    }
  }
  return lines;
}

async function receiveHarvest({ context, products }, ageDays) {
  const lots = await listRestockLines(
    context,
    products,
    product => product.saleQty * 2,
  );
  if (lots.length > 0) {
    const appointmentId =
      ageDays <= MAX_CERTIFIED_AGE_DAYS
        ? await checkInHarvest(context, lots)
        : undefined;
    await createReceipt(context, { id: randomUUID(), lots, appointmentId });
  }
}

/** With `hasDuplicate`, the delivery is entered twice and the second purchase is cancelled. */
async function receiveDelivery(
  { context, products },
  supplier,
  { getTargetQty, hasDuplicate },
) {
  const lines = await listRestockLines(
    context,
    products.filter(({ category }) => supplier.categories.includes(category)),
    getTargetQty,
  );
  const issuePurchase = () =>
    issueOrder(
      context,
      orderInputSchema.parse({
        id: randomUUID(),
        direction: 'purchase',
        counterpartyId: supplier.id,
        lines,
      }),
    );
  if (lines.length > 0) {
    await issuePurchase();
    if (hasDuplicate) {
      await cancelOrder(context, (await issuePurchase()).id);
    }
  }
}

/** Pays all but the newest purchase, oldest first, as far as an account's balance allows. */
async function paySupplier({ context }, supplier) {
  const { items: orders } = await listOrders(context, {
    direction: 'purchase',
    status: 'unpaid',
    counterpartyId: supplier.id,
    limit: 100,
  });
  for (const { id, dueCents } of orders.slice(1).reverse()) {
    const { items: accounts } = await listAccounts(context, { limit: 100 });
    const account = maxBy(accounts, ({ balanceCents }) => balanceCents);
    if (account.balanceCents >= dueCents) {
      await payOrder(context, id, {
        id: randomUUID(),
        amountCents: dueCents,
        method: account.defaultMethod ?? 'bank',
        accountId: account.id,
      });
    }
  }
}

function listSupplierEvents(business, { hour, ageDays, getTargetQty }) {
  return business.suppliers.flatMap((supplier, index) => [
    {
      hour: hour + index * 0.2,
      run: () =>
        receiveDelivery(business, supplier, {
          getTargetQty,
          hasDuplicate: ageDays === 3 && index === 0,
        }),
    },
    ageDays % 5 === index + 1 && {
      hour: 9.5,
      run: () => paySupplier(business, supplier),
    },
  ]);
}

export function listEvents({ random, businesses, ageDays, dayIndex }) {
  const { supplier, distributor, buyer } = businesses;
  return [
    dayIndex === 0 && {
      hour: 0.5,
      run: () =>
        createAccount(buyer.context, {
          id: randomUUID(),
          name: 'City Commercial Bank',
          kind: 'bank',
          openingBalanceCents: 6_000_000,
        }),
    },
    { hour: 1, run: () => receiveHarvest(supplier, ageDays) },
    ...listSupplierEvents(distributor, {
      hour: 1.2,
      ageDays,
      getTargetQty: product =>
        product.saleQty * getStockFactor(product, ageDays),
    }),
    ...listSupplierEvents(buyer, {
      hour: 6,
      ageDays,
      getTargetQty: product =>
        product.saleQty * random.pickItem([0, 0, 0, 0.15, 0.3]),
    }),
  ].filter(Boolean);
}
