import { isAppointmentOpen } from '@dawnstall/domain/appointments';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { useBusiness } from '../../store/session';
import { radii, sizes, spacing, tones } from '../../theme';
import { formatInstant } from '../../utils/formatDates';
import { useBookingCalendar } from './useBookingCalendar';

const STATUS_STYLES = {
  submitted: { tone: 'warning', Icon: Clock },
  approved: { tone: 'success', Icon: CircleCheck },
  rejected: { tone: 'error', Icon: CircleX },
  checked_in: { tone: 'info', Icon: Truck },
  cancelled: { tone: 'neutral', Icon: Ban },
  expired: { tone: 'neutral', Icon: CalendarX },
};

/** An open appointment whose slot has ended is shown as `expired`. */
export function useDisplayStatus(appointment) {
  const { t } = useTranslation();
  const { now } = useBookingCalendar();
  const status =
    isAppointmentOpen(appointment) && appointment.endsAt <= now
      ? 'expired'
      : appointment.status;
  return {
    status,
    label: t(`market.statuses.${status}`),
    ...STATUS_STYLES[status],
  };
}

export function AppointmentStatusBadge({ appointment }) {
  const { label, tone } = useDisplayStatus(appointment);
  return <Badge label={label} tone={tone} />;
}

/** The status, the market's note and the next step. */
export function AppointmentStatusPanel({ appointment }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { status, label, tone, Icon } = useDisplayStatus(appointment);
  const { reviewNote, statusChangedAt, isDeliveryPending } = appointment;
  const isExpired = status === 'expired';
  return (
    <Column
      gap="xs"
      aria-live="polite"
      style={[styles.panel, { backgroundColor: tones[tone].background }]}
    >
      <Row isSpread canWrap>
        <Row>
          <Icon size={sizes.icon} color={tones[tone].foreground} />
          <Text variant="name" weight="bold" color={tone}>
            {label}
          </Text>
        </Row>
        {!isExpired && (
          <Caption>
            {formatInstant(statusChangedAt, business, 'monthDayTime')}
          </Caption>
        )}
      </Row>
      {Boolean(reviewNote) && <Text variant="name">{reviewNote}</Text>}
      <Text variant="label" weight="regular" color="textSecondary">
        {isDeliveryPending && !isExpired
          ? t('market.deliveryPending')
          : t(`market.statusHints.${status}`)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.md, borderRadius: radii.card },
});
