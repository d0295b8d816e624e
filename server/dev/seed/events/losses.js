import { randomUUID } from 'node:crypto';
import { createLoss, voidLoss } from '../../../src/modules/inventory/losses.js';
import { createStockCount } from '../../../src/modules/inventory/stock-counts.js';
import { getProduct } from '../../../src/modules/products/service.js';

const CAUSES = [
  { reason: 'spoilage', stage: 'storage' },
  {
    reason: 'spoilage',
    stage: 'sorting',
    note: 'Soft at the bottom of the crate',
  },
  { reason: 'damage', stage: 'transport', note: 'Crushed on the truck' },
  { reason: 'damage', stage: 'sale' },
  { reason: 'shrinkage', stage: 'receiving' },
];

async function recordLoss(random, { context, products }, { isMistake }) {
  const { id, saleQty } = random.pickItem(products);
  const qty = Math.ceil(saleQty * (0.1 + random.getFraction() * 0.25));
  if (Number((await getProduct(context, id)).onHand) < qty) {
    return;
  }
  const loss = await createLoss(context, {
    id: randomUUID(),
    productId: id,
    qty: String(qty),
    ...random.pickItem(CAUSES),
  });
  if (isMistake) {
    await voidLoss(context, loss.id);
  }
}

async function countStock(random, { context, products }) {
  const lines = [];
  for (const { id } of products) {
    const { onHand } = await getProduct(context, id);
    const factor = random.pickItem([1, 1, 1, 0.98, 0.99, 1.005]);
    const countedQty =
      factor === 1 ? Number(onHand) : Math.round(onHand * factor);
    lines.push({ productId: id, countedQty: String(Math.max(countedQty, 0)) });
  }
  await createStockCount(context, { id: randomUUID(), lines });
}

export function listEvents({ random, businesses, ageDays }) {
  const { distributor, supplier } = businesses;
  return [
    {
      hour: 2.2,
      run: () => recordLoss(random, distributor, { isMistake: ageDays === 2 }),
    },
    { hour: 8, run: () => recordLoss(random, distributor, {}) },
    ageDays % 3 === 0 && {
      hour: 8,
      run: () => recordLoss(random, supplier, {}),
    },
    ageDays % 7 === 1 && {
      hour: 9,
      run: () => countStock(random, distributor),
    },
  ].filter(Boolean);
}
