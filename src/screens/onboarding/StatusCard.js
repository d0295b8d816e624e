import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconAvatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radii, sizes, spacing, tones } from '../../theme';

const AVATARS_BY_STATUS = {
  submitted: { icon: Send, tone: 'info' },
  under_review: { icon: Hourglass, tone: 'info' },
  approved: { icon: BadgeCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'error' },
};

function ResultPanel({ label, tone, ...textProps }) {
  return (
    <Column
      gap="xs"
      style={[styles.panel, { backgroundColor: tones[tone].background }]}
    >
      <Text variant="label" color={tone}>
        {label}
      </Text>
      <Text selectable {...textProps} />
    </Column>
  );
}

export function StatusCard({ onboarding }) {
  const { t } = useTranslation();
  const { status, merchantNo, rejectReason, isDeliveryPending } = onboarding;
  const providerName =
    onboarding.providerName ?? t('onboarding.unnamedProvider');
  return (
    <Card>
      <Column gap="sm" aria-live="polite" style={styles.summary}>
        <IconAvatar size={sizes.avatarLarge} {...AVATARS_BY_STATUS[status]} />
        <Text role="heading" variant="heading" color="primary" align="center">
          {t(`onboarding.statuses.${status}.title`)}
        </Text>
        <Text color="textSecondary" align="center">
          {t(`onboarding.statuses.${status}.message`, { providerName })}
        </Text>
      </Column>
      {isDeliveryPending && (
        <Notice message={t('onboarding.deliveryPending', { providerName })} />
      )}
      {status === 'approved' && (
        <ResultPanel
          label={t('onboarding.merchantNo')}
          tone="success"
          variant="heading"
          color="primary"
        >
          {merchantNo}
        </ResultPanel>
      )}
      {status === 'rejected' && (
        <ResultPanel
          label={t('onboarding.rejectReason')}
          tone="error"
          variant="name"
        >
          {rejectReason}
        </ResultPanel>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: spacing.xs },
  panel: { padding: spacing.md, borderRadius: radii.control },
});
