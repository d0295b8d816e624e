import sql, { empty } from 'sql-template-tag';
import {
  buildPageLimit,
  deleteIfUnreferenced,
  selectIds,
} from '../../db/queries.js';
import { addSearchKey, createSearchKey } from '../../search-key.js';

const SELECT_PRODUCTS_WITH_STOCK = sql`
  SELECT id, name, search_key, category, unit, default_price_cents, off_inventory, archived,
    tare, crate_type_id, (lots.qty - shortages.qty)::quantity AS on_hand,
    lots.value_cents, lots.open_lot_count, lots.oldest_lot_date, lots.newest_lot_date,
    coalesce(movement.product_id, (
      SELECT product_id FROM consigned_lots
      WHERE product_id = product.id AND business_id = product.business_id LIMIT 1
    )) IS NOT NULL AS has_movements
  FROM products product
  CROSS JOIN LATERAL (
    SELECT coalesce(sum(remaining_qty), 0) AS qty,
      coalesce(sum(remaining_value_cents), 0)::bigint AS value_cents, count(*) AS open_lot_count,
      min(business_date) AS oldest_lot_date, max(business_date) AS newest_lot_date
    FROM stock_lots
    WHERE business_id = product.business_id AND product_id = product.id AND is_open
  ) lots
  CROSS JOIN LATERAL (
    SELECT coalesce(sum(remaining_qty), 0) AS qty FROM stock_shortages
    WHERE business_id = product.business_id AND product_id = product.id AND remaining_qty > 0
  ) shortages
  LEFT JOIN LATERAL (
    SELECT product_id FROM stock_movements
    WHERE business_id = product.business_id AND product_id = product.id ORDER BY id LIMIT 1
  ) movement ON true`;

export function findProductById({ db, businessId }, id) {
  return db.queryRow(
    sql`${SELECT_PRODUCTS_WITH_STOCK} WHERE business_id = ${businessId} AND id = ${id}`,
  );
}

export function listProducts({ db, businessId }, { limit, cursor }) {
  return db.queryRows(sql`
    ${SELECT_PRODUCTS_WITH_STOCK}
    WHERE business_id = ${businessId}
      ${cursor ? sql`AND (search_key, id) > (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY search_key, id ${buildPageLimit(limit)}`);
}

/** Reads each product by key: a generic plan for `id = ANY` may scan the whole catalogue. */
export function listProductsByIds({ db, businessId }, ids) {
  return db.queryTableRows(
    'products',
    sql`
    SELECT product.* FROM ${selectIds(ids)} AS listed_id, LATERAL (
      SELECT id, name, unit, off_inventory FROM products
      WHERE business_id = ${businessId} AND id = listed_id LIMIT 1
    ) product`,
  );
}

export function listProductsWithStock({ db, businessId }, ids) {
  return db.queryRows(sql`
    SELECT product.* FROM ${selectIds(ids)} AS listed_id, LATERAL (
      ${SELECT_PRODUCTS_WITH_STOCK} WHERE business_id = ${businessId} AND id = listed_id LIMIT 1
    ) product`);
}

export function selectMovementLog({ businessId }) {
  return sql`
    SELECT id, product_id AS record_id, source_id, xmin FROM stock_movements
    WHERE business_id = ${businessId} AND id > 0`;
}

export async function insertProduct({ db, businessId, now }, product) {
  await db.queryRows(sql`
    INSERT INTO products (business_id, id, name, search_key, category, unit, default_price_cents,
      off_inventory, tare, crate_type_id, archived, created_at)
    VALUES (${businessId}, ${product.id}, ${product.name}, ${createSearchKey(product.name)},
      ${product.category}, ${product.unit}, ${product.defaultPriceCents}, ${product.offInventory},
      ${product.tare ?? null}, ${product.crateTypeId ?? null}, ${product.archived ?? false}, ${now})`);
}

export async function insertProducts({ db, businessId, now }, products) {
  await db.queryRows(sql`
    INSERT INTO products (business_id, created_at, id, name, search_key, category, unit,
      default_price_cents, off_inventory, tare)
    SELECT ${businessId}, ${now}, product.*
    FROM json_to_recordset(${JSON.stringify(products.map(addSearchKey))}) AS product (id uuid,
      name text, "searchKey" text, category text, unit text, "defaultPriceCents" bigint,
      "offInventory" boolean, tare numeric)`);
}

export async function updateProduct({ db, businessId }, product) {
  await db.queryRows(sql`
    UPDATE products
    SET name = ${product.name}, search_key = ${createSearchKey(product.name)},
      category = ${product.category}, unit = ${product.unit},
      default_price_cents = ${product.defaultPriceCents}, off_inventory = ${product.offInventory},
      tare = ${product.tare}, crate_type_id = ${product.crateTypeId}, archived = ${product.archived}
    WHERE business_id = ${businessId} AND id = ${product.id}`);
}

export async function updatePrices({ db, businessId }, prices) {
  await db.queryRows(sql`
    UPDATE products SET default_price_cents = price.cents
    FROM unnest(${prices.map(price => price.productId)}::uuid[],
      ${prices.map(price => price.defaultPriceCents)}::bigint[]) price (product_id, cents)
    WHERE business_id = ${businessId} AND id = price.product_id`);
}

export function findCrateType({ db, businessId }, id) {
  return db.queryRow(
    sql`SELECT id FROM crate_types WHERE business_id = ${businessId} AND id = ${id}`,
  );
}

export function deleteUnreferencedProduct({ db, businessId }, id) {
  return deleteIfUnreferenced(
    db,
    sql`DELETE FROM products WHERE business_id = ${businessId} AND id = ${id}`,
  );
}
