import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit';
import { getCurrentBusiness } from '../businesses/service.js';
import {
  findMatchingProduct,
  upsertProductLink,
} from '../links/product-queries.js';
import {
  createProduct,
  getProduct,
  getProductsById,
} from '../products/service.js';

const SHARED_LINE_FIELDS = [
  'qty',
  'unit',
  'unitPriceCents',
  'origin',
  'packageCount',
  'grossWeights',
  'tare',
];

async function createLineProduct(transaction, sellerBusinessId, line) {
  const [{ role }, { category }] = await Promise.all([
    getCurrentBusiness(transaction),
    getProduct(
      { ...transaction, businessId: sellerBusinessId },
      line.productId,
    ),
  ]);
  return createProduct(transaction, {
    id: randomUUID(),
    name: line.productName,
    category,
    unit: line.unit,
    defaultPriceCents: line.unitPriceCents,
    offInventory: role === 'buyer',
  });
}

async function resolveProductId(transaction, sellerBusinessId, line) {
  const product =
    (await findMatchingProduct(transaction, sellerBusinessId, line)) ??
    (await createLineProduct(transaction, sellerBusinessId, line));
  return product.id;
}

/**
 * Returns the seller's `lines` as inputs with the recipient's products, and remembers each pairing.
 * `productMappings` (`{ sellerProductId, productId }`) overrides the match.
 */
export async function mapSaleLines(
  transaction,
  sellerBusinessId,
  lines,
  productMappings = [],
) {
  await getProductsById(
    transaction,
    productMappings.map(mapping => mapping.productId),
  );
  const lineInputs = [];
  for (const line of lines) {
    const sellerProductId = line.productId;
    const productId =
      productMappings.find(
        mapping => mapping.sellerProductId === sellerProductId,
      )?.productId ??
      (await resolveProductId(transaction, sellerBusinessId, line));
    await upsertProductLink(transaction, {
      sellerBusinessId,
      sellerProductId,
      productId,
    });
    lineInputs.push({ productId, ...pick(line, SHARED_LINE_FIELDS) });
  }
  return lineInputs;
}
