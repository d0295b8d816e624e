import { RuleError } from '@dawnstall/domain/errors';
import { parseQty, parseTypedQty } from '@dawnstall/domain/quantity';
import { assertCapability, redactFinanceFields } from '../../authorization.js';
import { listChanges } from '../../change-feed/service.js';
import {
  createIdempotently,
  runBusinessTransaction,
} from '../../db/transactions.js';
import { requireRecord } from '../../errors.js';
import { createPage } from '../../http/pagination.js';
import * as queries from './queries.js';

export { insertProducts } from './queries.js';

function redactProduct(context, product) {
  return redactFinanceFields(context, product, ['valueCents']);
}

export async function getProduct(context, id) {
  const product = await queries.findProductById(context, id);
  return redactProduct(context, requireRecord(product, 'product', id));
}

export async function listProducts(context, query) {
  const rows = await queries.listProducts(context, query);
  const products = rows.map(product => redactProduct(context, product));
  return createPage(products, query.limit, product => [
    product.searchKey,
    product.id,
  ]);
}

const PRODUCT_FEED = {
  collection: 'products',
  selectEntryLog: queries.selectMovementLog,
  readScope: ({ permission }) => permission,
  async listRecords(context, ids) {
    const rows = await queries.listProductsWithStock(context, ids);
    return rows.map(product => redactProduct(context, product));
  },
};

export function listProductChanges(context, version) {
  return listChanges(context, PRODUCT_FEED, version);
}

/** Returns the products without their stock, keyed by id. Throws when one does not exist. */
export async function getProductsById(context, ids) {
  const products = await queries.listProductsByIds(context, ids);
  const productsById = new Map(products.map(product => [product.id, product]));
  ids.forEach(id => requireRecord(productsById.get(id), 'product', id));
  return productsById;
}

async function assertPackagingValid(context, { unit, tare, crateTypeId }) {
  if (tare) {
    parseTypedQty(tare, unit);
  }
  if (crateTypeId) {
    requireRecord(
      await queries.findCrateType(context, crateTypeId),
      'crateType',
      crateTypeId,
    );
  }
}

/** A product deleted since its creation is restored archived, because a queued sale may refer to it. */
async function getOrRestoreProduct(transaction, input) {
  if (!(await queries.findProductById(transaction, input.id))) {
    await queries.insertProduct(transaction, {
      ...input,
      crateTypeId: null,
      archived: true,
    });
  }
  return getProduct(transaction, input.id);
}

export function createProduct(context, input) {
  return createIdempotently(context, {
    operation: 'createProduct',
    content: input,
    async create(transaction) {
      await assertPackagingValid(transaction, input);
      await queries.insertProduct(transaction, input);
      return getProduct(transaction, input.id);
    },
    load: transaction => getOrRestoreProduct(transaction, input),
  });
}

function assertStockAllowsUpdate(product, updatedProduct) {
  if (updatedProduct.unit !== product.unit && product.hasMovements) {
    throw new RuleError(
      'unit_fixed',
      `product (${product.id}) has stock movements in ${product.unit}`,
    );
  }
  if (updatedProduct.offInventory && parseQty(product.onHand) !== 0) {
    throw new RuleError(
      'product_has_stock',
      `product (${product.id}) has onHand (${product.onHand})`,
    );
  }
}

export function updateProduct(context, id, changes) {
  return runBusinessTransaction(context, async transaction => {
    const product = await getProduct(transaction, id);
    const updatedProduct = { ...product, ...changes };
    if (updatedProduct.archived !== product.archived) {
      assertCapability(transaction, 'manageRecords');
    }
    assertStockAllowsUpdate(product, updatedProduct);
    await assertPackagingValid(transaction, updatedProduct);
    await queries.updateProduct(transaction, updatedProduct);
    return getProduct(transaction, id);
  });
}

export function updatePrices(context, { prices }) {
  return runBusinessTransaction(context, async transaction => {
    await getProductsById(
      transaction,
      prices.map(price => price.productId),
    );
    await queries.updatePrices(transaction, prices);
    return { prices };
  });
}

/** Deletes the product, or archives it when a record refers to it. */
export function removeProduct(context, id) {
  return runBusinessTransaction(context, async transaction => {
    const product = await getProduct(transaction, id);
    if (await queries.deleteUnreferencedProduct(transaction, id)) {
      return { outcome: 'deleted' };
    }
    await queries.updateProduct(transaction, { ...product, archived: true });
    return { outcome: 'archived' };
  });
}
