import { DAY_MS } from '@dawnstall/domain/dates';
import { hasCapability } from '@dawnstall/domain/permissions';
import {
  FREE_MEMBER_LIMIT,
  FREE_MONTHLY_ORDER_LIMIT,
  ORDER_WARNING_THRESHOLD,
} from '@dawnstall/domain/plans';
import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import Gauge from 'lucide-react-native/icons/gauge';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { usePlanQuery } from '../../api/plan';
import { useBusiness } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { getOrderUsageTone, getPlanStatus } from './formatPlan';

/** How long Home mentions an expiry that has made no member read-only. */
const EXPIRY_REMINDER_MS = 7 * DAY_MS;

function createReadOnlyItem({ t, business }) {
  return (
    business.isReadOnly && {
      id: 'planReadOnly',
      icon: Lock,
      tone: 'warning',
      title: t('plan.readOnly.title'),
      caption: t('plan.actionItems.readOnly'),
    }
  );
}

function createSubscriptionItem({ t, business, plan }) {
  if (!plan || !hasCapability(business.permission, 'manageBusiness')) {
    return null;
  }
  const status = getPlanStatus(plan);
  const expiresAt = plan.planExpiresAt;
  if (status === 'grace') {
    return {
      id: 'planGrace',
      icon: CreditCard,
      tone: 'warning',
      title: t('plan.actionItems.grace'),
      caption: t('plan.actionItems.graceCaption', {
        date: formatInstant(expiresAt, business, 'monthDay'),
      }),
    };
  }
  const exceedsMemberLimit = plan.memberCount > FREE_MEMBER_LIMIT;
  const isRecent = Date.now() - Date.parse(expiresAt) < EXPIRY_REMINDER_MS;
  return (
    status === 'expired' &&
    (exceedsMemberLimit || isRecent) && {
      id: 'planExpired',
      icon: Crown,
      tone: 'error',
      title: t('plan.actionItems.expired'),
      caption: exceedsMemberLimit
        ? t('plan.actionItems.expiredStaffCaption')
        : t('plan.actionItems.expiredCaption'),
    }
  );
}

function createOrderLimitItem({ t, plan }) {
  if (plan?.planTier !== 'free' || plan.orderCount < ORDER_WARNING_THRESHOLD) {
    return null;
  }
  const count = FREE_MONTHLY_ORDER_LIMIT - plan.orderCount;
  return {
    id: 'planOrderLimit',
    icon: Gauge,
    tone: getOrderUsageTone(plan),
    title:
      count > 0
        ? t('plan.actionItems.ordersLeft', { count })
        : t('plan.actionItems.noOrdersLeft'),
    caption: t('plan.actionItems.ordersCaption'),
  };
}

/** Returns Home's `{ id, icon, tone, title, caption, onPress }` items about the plan. */
export function usePlanActionItems() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusiness();
  const plan = usePlanQuery().data;
  return [createReadOnlyItem, createSubscriptionItem, createOrderLimitItem]
    .map(createItem => createItem({ t, business, plan }))
    .filter(Boolean)
    .map(item => ({ ...item, onPress: () => navigation.navigate('Plan') }));
}
