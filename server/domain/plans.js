export const PLAN_TIERS = ['free', 'pro'];
export const SUBSCRIPTION_STATUSES = ['active', 'grace', 'expired'];
export const STORES = ['app_store', 'google_play'];
/** The id of the auto-renewing subscription in both stores. */
export const PRO_PRODUCT_ID = 'com.dawnstall.app.pro';

export const FREE_MEMBER_LIMIT = 2;
export const FREE_MONTHLY_ORDER_LIMIT = 300;
export const ORDER_WARNING_THRESHOLD = 270;

/** The codes of the refusals with status 402, which the paid plan lifts. */
export const PLAN_ERROR_CODES = [
  'member_limit_reached',
  'order_limit_reached',
  'member_read_only',
];

export function getPlanTier({ planExpiresAt }, now) {
  return planExpiresAt !== null && planExpiresAt > now ? 'pro' : 'free';
}
