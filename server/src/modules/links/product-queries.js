import { listCompatibleUnits } from '@dawnstall/domain/units';
import sql from 'sql-template-tag';

/** Finds the product for a seller's `line`: the remembered one, or else one with the same name. */
export function findMatchingProduct(
  { db, businessId },
  sellerBusinessId,
  line,
) {
  return db.queryRow(sql`
    SELECT id, name FROM (
      SELECT *, true AS is_remembered FROM products WHERE id = (
        SELECT product_id FROM product_links WHERE business_id = ${businessId}
          AND seller_business_id = ${sellerBusinessId} AND seller_product_id = ${line.productId})
      UNION ALL
      SELECT *, false FROM products WHERE lower(name) = lower(${line.productName})
    ) product
    WHERE business_id = ${businessId} AND NOT archived
      AND (off_inventory OR unit = ANY(${listCompatibleUnits(line.unit)}::text[]))
    ORDER BY is_remembered DESC, created_at, id LIMIT 1`);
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
