import { listCompatibleUnits } from '@dawnstall/domain/units';
import sql from 'sql-template-tag';

/** Finds the product for a seller's `line`: the remembered one, or else one with the same name. */
export function findMatchingProduct(
  { db, businessId },
  sellerBusinessId,
  line,
) {
  return db.queryRow(sql`
    SELECT id, name FROM products product
    LEFT JOIN product_links link ON link.business_id = product.business_id AND product_id = id
      AND seller_business_id = ${sellerBusinessId} AND seller_product_id = ${line.productId}
    WHERE product.business_id = ${businessId} AND NOT archived
      AND (product_id IS NOT NULL OR lower(name) = lower(${line.productName}))
      AND (off_inventory OR unit = ANY(${listCompatibleUnits(line.unit)}::text[]))
    ORDER BY product_id IS NULL, created_at, id LIMIT 1`);
}

export async function upsertProductLink(
  { db, businessId },
  { sellerBusinessId, sellerProductId, productId },
) {
  await db.queryRows(sql`
    INSERT INTO product_links (business_id, seller_business_id, seller_product_id, product_id)
    VALUES (${businessId}, ${sellerBusinessId}, ${sellerProductId}, ${productId})
    ON CONFLICT (business_id, seller_business_id, seller_product_id) DO UPDATE
    SET product_id = excluded.product_id`);
}
