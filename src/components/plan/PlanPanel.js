import { FREE_MONTHLY_ORDER_LIMIT } from '@dawnstall/domain/plans';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlanQuery } from '../../api/plan';
import { useBusiness, useCapability } from '../../store/session';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import { joinCaption } from '../../utils/formatNames';
import { ProgressPanel } from '../ProgressPanel';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import {
  formatPlanCaption,
  getOrderUsageTone,
  getPlanStatus,
  SUBSCRIPTION_TONES,
} from './formatPlan';

function FreePanel({ plan }) {
  const { t } = useTranslation();
  const canBuy = useCapability('manageBusiness');
  const buyLabel = plan.planExpiresAt ? t('plan.renew') : t('plan.upgrade');
  return (
    <ProgressPanel
      label={joinCaption(
        t('plan.tiers.free'),
        t('plan.panelUsage', {
          count: plan.orderCount,
          limit: FREE_MONTHLY_ORDER_LIMIT,
        }),
      )}
      valueLabel={canBuy ? buyLabel : t('common.view')}
      fraction={plan.orderCount / FREE_MONTHLY_ORDER_LIMIT}
      tone={getOrderUsageTone(plan)}
    />
  );
}

function ProPanel({ plan }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const status = getPlanStatus(plan);
  const tone = SUBSCRIPTION_TONES[status];
  return (
    <Row style={[styles.panel, { backgroundColor: tones[tone].background }]}>
      <Crown size={sizes.icon} color={tones[tone].foreground} />
      <Row isSpread canWrap gap="xs" style={styles.labels}>
        <Text variant="label" color={tone}>
          {status === 'grace'
            ? t('plan.actionItems.grace')
            : t('plan.tiers.pro')}
        </Text>
        <Text variant="label" weight="regular" color="textSecondary">
          {formatPlanCaption(plan, business)}
        </Text>
      </Row>
      <ChevronRight size={sizes.iconSmall} color={colors.textSecondary} />
    </Row>
  );
}

/** Summarises the plan, with the month's orders on the free tier, and opens the Plan screen. */
export function PlanPanel() {
  const navigation = useNavigation();
  const plan = usePlanQuery().data;
  if (!plan) {
    return null;
  }
  const Panel = plan.planTier === 'pro' ? ProPanel : FreePanel;
  return (
    <Touchable onPress={() => navigation.navigate('Plan')}>
      <Panel plan={plan} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.control },
  labels: { flex: 1 },
});
