import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useBusiness } from '../../store/session';
import { colors, sizes, spacing } from '../../theme';
import { formatInstant } from '../../utils/formatDates';

const UPCOMING_STAGES = {
  submitted: ['review', 'result'],
  under_review: ['result'],
};
const MARKERS = {
  complete: { icon: Check, color: colors.success },
  active: { icon: Ellipsis, color: colors.info },
  failed: { icon: X, color: colors.error },
  upcoming: { color: colors.controlBorder },
};

function getEventState(status, isLatest) {
  if (status === 'rejected') {
    return 'failed';
  }
  return isLatest && status === 'under_review' ? 'active' : 'complete';
}

function TimelineRow({ state, label, time, detail, isLast }) {
  const { icon: Icon, color } = MARKERS[state];
  return (
    <Row gap="md" style={styles.row}>
      <View style={styles.track}>
        <Avatar size={sizes.iconLarge} backgroundColor={color}>
          {Icon && (
            <Icon
              size={sizes.iconSmall}
              strokeWidth={3}
              color={colors.textInverse}
            />
          )}
        </Avatar>
        {!isLast && <View style={styles.connector} />}
      </View>
      <Column gap="xxs" isFlexible style={!isLast && styles.spacedContent}>
        <Row isSpread canWrap>
          <Text
            variant="name"
            color={state === 'upcoming' ? 'placeholder' : 'text'}
          >
            {label}
          </Text>
          {time && <Caption>{time}</Caption>}
        </Row>
        {detail && <Caption>{detail}</Caption>}
      </Column>
    </Row>
  );
}

export function StatusTimeline({ onboarding: { status, events } }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const rows = [
    ...events.map((event, index) => {
      const isLatest = index === events.length - 1;
      return {
        state: getEventState(event.status, isLatest),
        label:
          event.status === 'submitted' && index > 0
            ? t('onboarding.resubmitted')
            : t(`onboarding.statuses.${event.status}.label`),
        time: formatInstant(event.createdAt, business),
        // The status card shows the latest reason.
        detail: isLatest ? null : event.rejectReason,
      };
    }),
    ...(UPCOMING_STAGES[status] ?? []).map(stage => ({
      state: 'upcoming',
      label: t(`onboarding.stages.${stage}`),
    })),
  ];
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <TimelineRow key={index} isLast={index === rows.length - 1} {...row} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { alignItems: 'stretch' },
  track: { alignItems: 'center', gap: spacing.xs },
  connector: {
    flex: 1,
    width: spacing.xxs,
    backgroundColor: colors.controlBorder,
  },
  spacedContent: { paddingBottom: spacing.xl },
});
