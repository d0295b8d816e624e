import { randomUUID } from 'node:crypto';
import { inviteMember } from '../../../src/modules/members/service.js';
import { getProduct } from '../../../src/modules/products/service.js';
import { issueOrder } from '../../../src/modules/trades/issue-order.js';
import { orderInputSchema } from '../../../src/modules/trades/schemas.js';
import { OVERSOLD_PRODUCT_NAME } from '../sample-data.js';

function issueCashSale(
  context,
  walkIn,
  { id, unit, saleQty, priceCents },
  qty = Math.ceil(saleQty / 5),
) {
  const input = {
    id: randomUUID(),
    direction: 'sale',
    counterpartyId: walkIn.id,
    lines: [
      { productId: id, qty: String(qty), unit, unitPriceCents: priceCents },
    ],
    payments: [{ amountCents: qty * priceCents, method: 'cash' }],
    allowNegativeStock: true,
  };
  return issueOrder(context, orderInputSchema.parse(input));
}

async function oversellProduct(context, walkIn, product) {
  const { onHand } = await getProduct(context, product.id);
  await issueCashSale(
    context,
    walkIn,
    product,
    Math.max(0, Math.ceil(Number(onHand))) + 5,
  );
}

function inviteClerk(context) {
  return inviteMember(context, {
    id: randomUUID(),
    phone: '+8613800000006',
    permission: 'clerk',
    name: 'Wu Gang',
  });
}

export function listEvents({ random, businesses, ageDays }) {
  const { context, staffContexts, walkIn, products } = businesses.distributor;
  const saleEvents = Object.values(staffContexts).map(staffContext => ({
    hour: 3 + random.getFraction() * 4,
    run: () => issueCashSale(staffContext, walkIn, random.pickItem(products)),
  }));
  if (ageDays === 0) {
    saleEvents.push({
      hour: 11,
      run: () =>
        oversellProduct(
          staffContexts.clerk,
          walkIn,
          products.find(({ name }) => name === OVERSOLD_PRODUCT_NAME),
        ),
    });
  }
  return ageDays === 1
    ? [...saleEvents, { hour: 9, run: () => inviteClerk(context) }]
    : saleEvents;
}
