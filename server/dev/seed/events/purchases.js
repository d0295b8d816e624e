import { randomUUID } from 'node:crypto';
import { createLot } from '../../../src/modules/inventory/create-lot.js';
import { getProduct } from '../../../src/modules/products/service.js';

async function restockProducts({ context, products }) {
  for (const { id, saleQty, costCents, origin } of products) {
    const { onHand } = await getProduct(context, id);
    if (Number(onHand) < saleQty * 7) {
      const qty = saleQty * 10;
      await createLot(context, {
        id: randomUUID(),
        productId: id,
        qty: String(qty),
        costCents: qty * costCents,
        origin,
      });
    }
  }
}

export function listEvents({ businesses }) {
  return [businesses.distributor, businesses.supplier].map(business => ({
    hour: 1.5,
    run: () => restockProducts(business),
  }));
}
