import { test as baseTest } from 'vitest';
import { pool } from '../support/app.js';
import { createTestBusiness } from '../support/businesses.js';
import { createProduct } from '../support/trades.js';

/** Gives each test its own `business`, and a stocked `product` in kg with nothing on hand. */
export const test = baseTest.extend({
  role: 'distributor',
  business: async ({ role }, use) => use(await createTestBusiness({ role })),
  product: async ({ business }, use) => use(await createProduct(business)),
});

export async function listLotRows(business) {
  const { rows } = await pool.query(
    `SELECT id, qty::text, cost_cents::int AS "costCents", remaining_qty::text AS "remainingQty",
       origin, supplier_id AS "supplierId", order_id AS "orderId",
       voided_at IS NOT NULL AS "isVoided", business_date::text AS "businessDate"
     FROM stock_lots WHERE business_id = $1 ORDER BY sequence_number`,
    [business.id],
  );
  return rows;
}

export async function getCostAdjustmentCents(business) {
  const { rows } = await pool.query(
    'SELECT sum(amount_cents)::int FROM stock_cost_adjustments WHERE business_id = $1',
    [business.id],
  );
  return rows[0].sum;
}
