// Needs only an HTTP client, so the app's tests use it too.
import { FREE_MEMBER_LIMIT } from '@dawnstall/domain/plans';
import { readSuccessBody } from './requests.js';
import { createCounterparty, createProduct, createSale } from './trades.js';

/** Makes the fake store report `status` (`active`, `grace` or `expired`) for `business`. */
export function setPlanStatus(business, status) {
  return readSuccessBody(
    business.post('/dev/plans/status', { businessId: business.id, status }),
  );
}

export function upgradeBusiness(business) {
  return setPlanStatus(business, 'active');
}

export function getPlan(business) {
  return readSuccessBody(business.get('/plan'));
}

export async function upgradeAtMemberLimit(business) {
  const { planTier, memberCount } = await getPlan(business);
  if (planTier === 'free' && memberCount >= FREE_MEMBER_LIMIT) {
    await upgradeBusiness(business);
  }
}

/**
 * Adds `orderCount` orders to the month's usage: one sale, which it returns, and copies of its
 * header. `queryDatabase(text, values)` runs SQL on the server's database.
 */
export async function addOrderUsage(business, orderCount, queryDatabase) {
  const sale = await createSale(business, {
    product: await createProduct(business, {
      name: 'Leek',
      offInventory: true,
    }),
    counterparty: await createCounterparty(business, { name: 'Noodle House' }),
  });
  await queryDatabase(
    `INSERT INTO trade_orders OVERRIDING USER VALUE
     SELECT copy.* FROM trade_orders original, generate_series(2, $3::integer) copy_index,
       jsonb_populate_record(original, jsonb_build_object(
         'id', gen_random_uuid(), 'number', original.number || copy_index)) copy
     WHERE original.business_id = $1 AND original.id = $2`,
    [business.id, sale.id, orderCount],
  );
  return sale;
}
