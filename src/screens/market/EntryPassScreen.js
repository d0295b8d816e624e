import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppointmentQuery } from '../../api/appointments';
import { IconAvatar } from '../../components/Avatar';
import { Divider } from '../../components/Card';
import { BarFontScale } from '../../components/fontScale';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { QrCode } from '../../components/QrCode';
import { QueryView } from '../../components/QueryView';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { VehiclePlate } from '../../components/vehicles/VehiclePlate';
import { useBusiness } from '../../store/session';
import { colors, radii, sizes, spacing, tones } from '../../theme';
import { formatDate } from '../../utils/formatDates';
import { useDisplayStatus } from './AppointmentStatus';
import { formatCargo, formatSlot } from './formatAppointments';

// Leaves room on the first screenful for the plate and the slot.
const MAX_CODE_HEIGHT_RATIO = 0.4;

/** A check-in or a revocation clears `passCode`, and its result then replaces the code. */
function EntryPass({ appointment }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { width, height } = useWindowDimensions();
  const codeSize = Math.min(
    width - 4 * spacing.lg,
    height * MAX_CODE_HEIGHT_RATIO,
  );
  const { status, label, tone, Icon } = useDisplayStatus(appointment);
  const { date, slot, plate, passCode, reviewNote } = appointment;
  return (
    <>
      <Column style={styles.pass}>
        <Row
          isSpread
          canWrap
          style={[
            styles.statusBar,
            { backgroundColor: tones[tone].foreground },
          ]}
        >
          <Row>
            <Icon size={sizes.iconLarge} color={colors.textInverse} />
            <Text variant="title" color="textInverse">
              {label}
            </Text>
          </Row>
          <Text variant="title" color="textInverse">
            {formatDate(date, 'weekdayDate')}
          </Text>
        </Row>
        <Column gap="md" style={styles.body}>
          <VehiclePlate plate={plate} variant="figure" />
          <Column>
            <Text variant="total" align="center">
              {formatSlot(slot)}
            </Text>
            {passCode ? (
              <>
                <QrCode
                  value={passCode}
                  size={codeSize}
                  accessibilityLabel={t('market.passCode')}
                />
                <Text
                  variant="title"
                  align="center"
                  selectable
                  style={styles.passCode}
                >
                  {passCode}
                </Text>
              </>
            ) : (
              <Column gap="lg" style={styles.result}>
                <IconAvatar
                  icon={Icon}
                  tone={tone}
                  size={sizes.illustrationSmall}
                />
                <Text variant="name" align="center">
                  {t(`market.statusHints.${status}`)}
                </Text>
              </Column>
            )}
          </Column>
          <Divider />
          <Column gap="xxs">
            {Boolean(reviewNote) && (
              <Text variant="title" color="primary" align="center">
                {reviewNote}
              </Text>
            )}
            <Text align="center">{formatCargo(appointment)}</Text>
            <Caption align="center">{business.name}</Caption>
          </Column>
        </Column>
      </Column>
      {Boolean(passCode) && (
        <Caption color="textInverse" align="center">
          {t('market.passHint')}
        </Caption>
      )}
    </>
  );
}

export function EntryPassScreen({ route }) {
  const { t } = useTranslation();
  const query = useAppointmentQuery(route.params.appointmentId);
  return (
    <Screen style={query.data && styles.screen}>
      <StackHeader title={t('market.pass')} />
      <QueryView query={query}>
        {appointment => (
          <ScreenContent>
            {/* Larger text would move the QR code off the first screenful. */}
            <BarFontScale>
              <EntryPass appointment={appointment} />
            </BarFontScale>
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.primary },
  pass: {
    backgroundColor: colors.card,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  statusBar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  body: { padding: spacing.lg },
  passCode: { letterSpacing: 2 },
  result: { alignItems: 'center', paddingVertical: spacing.xl },
});
