import {
  FREE_MEMBER_LIMIT,
  FREE_MONTHLY_ORDER_LIMIT,
  ORDER_WARNING_THRESHOLD,
} from '@dawnstall/domain/plans';
import { t } from 'i18next';
import { formatInstant } from '../../utils/formatDates';

export const SUBSCRIPTION_TONES = {
  active: 'success',
  grace: 'warning',
  expired: 'error',
};

export function getOrderUsageTone({ orderCount }) {
  if (orderCount >= FREE_MONTHLY_ORDER_LIMIT) {
    return 'error';
  }
  return orderCount >= ORDER_WARNING_THRESHOLD ? 'warning' : 'info';
}

/** Returns `active`, `grace` or `expired`, or null for a business that has never paid. */
export function getPlanStatus({ planTier, planExpiresAt, subscription }) {
  if (planTier === 'pro') {
    return subscription?.status === 'grace' ? 'grace' : 'active';
  }
  return planExpiresAt && 'expired';
}

/** Describes when the paid plan renews or ends, or else the free limits. */
export function formatPlanCaption(plan, business) {
  const status = getPlanStatus(plan);
  if (!status) {
    return t('plan.freeCaption', {
      memberLimit: FREE_MEMBER_LIMIT,
      orderLimit: FREE_MONTHLY_ORDER_LIMIT,
    });
  }
  const date = formatInstant(plan.planExpiresAt, business, 'date');
  if (status === 'expired') {
    return t('plan.endedOn', { date });
  }
  return status === 'active' && plan.subscription?.willRenew
    ? t('plan.renewsOn', { date })
    : t('plan.validUntil', { date });
}
