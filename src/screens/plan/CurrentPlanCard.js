import {
  FREE_MEMBER_LIMIT,
  FREE_MONTHLY_ORDER_LIMIT,
} from '@dawnstall/domain/plans';
import Crown from 'lucide-react-native/icons/crown';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { IconAvatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import {
  formatPlanCaption,
  getOrderUsageTone,
  getPlanStatus,
  SUBSCRIPTION_TONES,
} from '../../components/plan/formatPlan';
import { ProgressPanel } from '../../components/ProgressPanel';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useBusiness } from '../../store/session';
import { formatDate } from '../../utils/formatDates';

function UsagePanel({ count, limit, ...props }) {
  const { t } = useTranslation();
  return (
    <ProgressPanel
      valueLabel={t('plan.usage.value', { count, limit })}
      fraction={count / limit}
      {...props}
    />
  );
}

function FreeUsage({ plan }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <UsagePanel
        label={t('plan.usage.orders')}
        count={plan.orderCount}
        limit={FREE_MONTHLY_ORDER_LIMIT}
        tone={getOrderUsageTone(plan)}
      />
      <UsagePanel
        label={t('plan.usage.members')}
        count={plan.memberCount}
        limit={FREE_MEMBER_LIMIT}
        tone={plan.memberCount > FREE_MEMBER_LIMIT ? 'error' : 'info'}
      />
      <Caption>
        {t('plan.usage.note', {
          date: formatDate(plan.orderResetDate, 'monthDay'),
        })}
      </Caption>
    </Column>
  );
}

export function CurrentPlanCard({ plan }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const isFree = plan.planTier === 'free';
  const status = getPlanStatus(plan);
  return (
    <Card>
      <Row gap="md">
        <IconAvatar
          icon={isFree ? Store : Crown}
          tone={isFree ? 'neutral' : 'warning'}
        />
        <Column gap="xxs" isFlexible>
          <Row isSpread canWrap gap="xs">
            <Text role="heading" variant="title" color="primary">
              {t(`plan.tiers.${plan.planTier}`)}
            </Text>
            {status && (
              <Badge
                label={t(`plan.statuses.${status}`)}
                tone={SUBSCRIPTION_TONES[status]}
              />
            )}
          </Row>
          <Caption>{formatPlanCaption(plan, business)}</Caption>
        </Column>
      </Row>
      {isFree && <FreeUsage plan={plan} />}
    </Card>
  );
}
