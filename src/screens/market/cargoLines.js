// Turns an appointment's free-text produce and weight into the lines of a receiving form.
import { WEIGHT_UNITS } from '@dawnstall/domain/consignments';
import { parseQty, serializeQty } from '@dawnstall/domain/quantity';
import { convertQty } from '@dawnstall/domain/units';
import { compact, uniq } from 'es-toolkit';
import {
  findExactProduceKey,
  findMentionedProduceKey,
} from '../../components/products/matchProduce';

// A quantity in jin has two decimal places.
const QTY_STEP_MILLI = 10;

export function listProduceNames(produce) {
  return compact(
    produce.split(/[,，、;；/+&]|\sand\s/i).map(name => name.trim()),
  );
}

function findProduct(allProducts, name) {
  const products = allProducts.filter(product => !product.archived);
  const produceKey = findMentionedProduceKey(name);
  return (
    products.find(
      product => product.name.toLowerCase() === name.toLowerCase(),
    ) ??
    products.find(
      product => produceKey && findExactProduceKey(product.name) === produceKey,
    )
  );
}

/** Lists the unarchived `products` that `produce` names, or mentions by a synonym. */
export function matchCargoProducts(produce, products) {
  return uniq(
    compact(listProduceNames(produce).map(name => findProduct(products, name))),
  );
}

/** Divides `weightKg` equally. A product that is not sold by weight gets no line. */
export function createStockLines({ weightKg }, products) {
  return products
    .filter(product => WEIGHT_UNITS.includes(product.unit))
    .map(({ id, name, unit, offInventory }) => {
      const shareMilli =
        convertQty(parseQty(weightKg), 'kg', unit) / products.length;
      return {
        productId: id,
        productName: name,
        offInventory,
        unit,
        qty: serializeQty(
          Math.ceil(shareMilli / QTY_STEP_MILLI) * QTY_STEP_MILLI,
        ),
      };
    });
}

/** The consignment form adds a missing product itself, and asks for each part of a mixed load. */
export function createConsignmentLines({ produce, weightKg }, products = []) {
  const names = listProduceNames(produce);
  return names.map(name => ({
    name: findProduct(products, name)?.name ?? name,
    qty: names.length === 1 ? weightKg : undefined,
    unit: 'kg',
  }));
}
