import { getProductsById, updateProduct } from './service.js';

/** Clears `offInventory` on the products of `lines`, before their stock moves. */
export async function startTrackingProducts(transaction, lines) {
  const productsById = await getProductsById(
    transaction,
    lines.map(line => line.productId),
  );
  for (const { id, offInventory } of productsById.values()) {
    if (offInventory) {
      await updateProduct(transaction, id, { offInventory: false });
    }
  }
}
