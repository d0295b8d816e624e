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

/** Describes when the subscription renews or ends, or the free limits when there is none. */
export function formatPlanCaption({ subscription }, business) {
  if (!subscription) {
    return t('plan.freeCaption', {
      memberLimit: FREE_MEMBER_LIMIT,
      orderLimit: FREE_MONTHLY_ORDER_LIMIT,
    });
  }
  const { status, willRenew, expiresAt } = subscription;
  const date = formatInstant(expiresAt, business, 'date');
  if (status === 'expired') {
    return t('plan.endedOn', { date });
  }
  return status === 'active' && willRenew
    ? t('plan.renewsOn', { date })
    : t('plan.validUntil', { date });
}
