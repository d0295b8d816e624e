import { isAppointmentOpen } from '@dawnstall/domain/appointments';
import { addDays } from '@dawnstall/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Plus from 'lucide-react-native/icons/plus';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useAppointmentListQuery,
  useMarketQuery,
} from '../../api/appointments';
import { TextButton } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SecondaryBar } from '../../components/layout/HeaderBars';
import { FloatingButton, Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { CardList } from '../../components/lists/CardList';
import { Notice } from '../../components/Notice';
import { ProductAvatar } from '../../components/products/ProductAvatar';
import { QueryView } from '../../components/QueryView';
import { Column, Row } from '../../components/Stack';
import { Caption, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatPlate } from '../../components/vehicles/formatPlate';
import { useCanWrite } from '../../store/session';
import { colors, radii, spacing } from '../../theme';
import { joinCaption } from '../../utils/formatNames';
import { AppointmentStatusBadge, useDisplayStatus } from './AppointmentStatus';
import { formatCargo, formatEntryDate, formatSlot } from './formatAppointments';
import { useBookingCalendar } from './useBookingCalendar';

function AppointmentRow({ appointment, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useDisplayStatus(appointment);
  const { id: appointmentId, date, slot, plate, produce } = appointment;
  const canReceive =
    useCanWrite() &&
    status === 'checked_in' &&
    !appointment.receipt &&
    date >= addDays(today, -1);
  const openDetail = () =>
    navigation.navigate('AppointmentDetail', { appointmentId });
  return (
    <>
      <Touchable onPress={openDetail}>
        <Row gap="md" style={styles.row}>
          <ProductAvatar product={{ name: produce }} />
          <Column gap="xxs" isFlexible>
            <Row isSpread canWrap gap="xs">
              <Text variant="title" color="primary">
                {formatPlate(plate)}
              </Text>
              <AppointmentStatusBadge appointment={appointment} />
            </Row>
            <Row gap="xs" canWrap>
              <Text weight="medium">{formatEntryDate(date, today)}</Text>
              <Text weight="medium">{formatSlot(slot)}</Text>
            </Row>
            <Caption numberOfLines={2}>
              {joinCaption(
                formatCargo(appointment),
                appointment.receipt && t('traceability.received'),
              )}
            </Caption>
          </Column>
        </Row>
      </Touchable>
      {canReceive && (
        <Column style={styles.rowButton}>
          <TextButton
            label={t('traceability.receiveGoods')}
            icon={PackagePlus}
            color="primary"
            onPress={openDetail}
          />
        </Column>
      )}
      {status === 'approved' && (
        <Column style={styles.rowButton}>
          <TextButton
            label={t('market.pass')}
            icon={QrCodeIcon}
            color="primary"
            onPress={() => navigation.navigate('EntryPass', { appointmentId })}
          />
        </Column>
      )}
    </>
  );
}

function AppointmentList({ query, isAvailable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { now, today } = useBookingCalendar();
  const [upcomingAppointments, pastAppointments] = partition(
    query.data,
    appointment => isAppointmentOpen(appointment) && appointment.endsAt > now,
  );
  const hasAppointments = query.data.length > 0;
  const canBook = useCanWrite() && isAvailable;
  const createAction = canBook && {
    label: t('market.newAppointment'),
    icon: Plus,
    onPress: () => navigation.navigate('AppointmentForm'),
  };
  return (
    <>
      <CardList
        header={
          hasAppointments &&
          !isAvailable && (
            <Notice tone="warning" message={t('market.unavailableMessage')} />
          )
        }
        sections={[
          {
            title: t('market.upcoming'),
            items: upcomingAppointments.reverse(),
          },
          { title: t('market.history'), items: pastAppointments },
        ]}
        renderItem={appointment => (
          <AppointmentRow appointment={appointment} today={today} />
        )}
        emptyState={
          isAvailable ? (
            <EmptyState
              illustration="stall"
              title={t('market.emptyTitle')}
              message={t('market.emptyMessage')}
              action={createAction}
            />
          ) : (
            <EmptyState
              illustration="locked"
              title={t('market.unavailableTitle')}
              message={t('market.unavailableMessage')}
            />
          )
        }
        pagedQuery={query}
        hasFloatingButton
      />
      {hasAppointments && canBook && <FloatingButton {...createAction} />}
    </>
  );
}

export function AppointmentsScreen() {
  const { t } = useTranslation();
  const query = useAppointmentListQuery();
  const { isAvailable = true, displayName } = useMarketQuery().data ?? {};
  return (
    <Screen>
      <StackHeader title={t('market.title')} />
      <SecondaryBar>
        <Text variant="name" color="textInverse">
          {t('market.appointments')}
        </Text>
        <Text
          color="textInverse"
          align="right"
          numberOfLines={1}
          style={styles.marketName}
        >
          {displayName}
        </Text>
      </SecondaryBar>
      <SyncBanner />
      <QueryView query={query}>
        {() => <AppointmentList query={query} isAvailable={isAvailable} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  rowButton: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    backgroundColor: colors.tint,
    borderRadius: radii.control,
  },
  marketName: { flex: 1 },
});
