import { parseTypedQty } from '@dawnstall/domain/quantity';
import { createRecordMetadata } from '../../business-time.js';
import { createIdempotently } from '../../db/transactions.js';
import { getProduct, updateProduct } from '../products/service.js';
import { getLot, receiveLots } from '../stock/service.js';

async function receiveLot(transaction, input) {
  const product = await getProduct(transaction, input.productId);
  // Throws when qty has more decimal places than the product's unit takes.
  parseTypedQty(input.qty, product.unit);
  if (product.offInventory) {
    await updateProduct(transaction, product.id, { offInventory: false });
  }
  const metadata = createRecordMetadata(transaction, input.occurredAt);
  await receiveLots(transaction, [
    {
      ...input,
      ...metadata,
      kind: 'receipt',
      sourceId: input.id,
      lineIndex: 0,
    },
  ]);
  return getLot(transaction, input.id);
}

/** Receives stock without a supplier. An off-inventory product becomes a stocked one. */
export function createLot(context, input) {
  return createIdempotently(context, {
    operation: 'createLot',
    content: input,
    create: transaction => receiveLot(transaction, input),
    load: getLot,
  });
}
