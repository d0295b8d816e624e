import { useNavigation } from '@react-navigation/native';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { useAppointmentQuery, useMarketQuery } from '../../api/appointments';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import {
  ButtonRow,
  Footer,
  Screen,
  ScreenContent,
} from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { SyncBanner } from '../../components/layout/SyncBanner';
import { DetailRow } from '../../components/lists/ListRow';
import { QueryView } from '../../components/QueryView';
import { Column, Row } from '../../components/Stack';
import { FittedText, Text } from '../../components/Text';
import { CertificateTiles } from '../../components/traceability/CertificateTiles';
import { VehiclePlate } from '../../components/vehicles/VehiclePlate';
import { useBusiness, useCanWrite } from '../../store/session';
import { formatDate, formatInstant } from '../../utils/formatDates';
import { formatQty } from '../../utils/formatNumbers';
import { AppointmentStatusPanel } from './AppointmentStatus';
import { CancellationControls } from './CancellationControls';
import { formatSlot } from './formatAppointments';
import { ReceiptCards } from './ReceiptCards';

function CargoCard({ appointment }) {
  const { t } = useTranslation();
  const { produce, origin, weightKg, providerRef, createdAt } = appointment;
  return (
    <Card>
      <DetailRow label={t('market.produce')} value={produce} />
      {Boolean(origin) && (
        <DetailRow label={t('stock.origin')} value={origin} />
      )}
      <DetailRow label={t('market.weight')} value={formatQty(weightKg, 'kg')} />
      {Boolean(providerRef) && (
        <DetailRow label={t('market.providerRef')} value={providerRef} />
      )}
      <DetailRow
        label={t('market.createdAt')}
        value={formatInstant(createdAt, useBusiness())}
      />
      <CertificateTiles record={appointment} />
    </Card>
  );
}

function AppointmentFooter({ appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const market = useMarketQuery().data;
  const canBook = useCanWrite();
  const hasPass = appointment.status === 'approved';
  if (!canBook && !hasPass) {
    return null;
  }
  return (
    <Footer>
      <ButtonRow>
        {canBook && (
          <Button
            label={t('market.bookAgain')}
            variant={
              appointment.status === 'rejected' ? 'primary' : 'secondary'
            }
            isDisabled={market?.isAvailable === false}
            onPress={() =>
              navigation.navigate('AppointmentForm', { template: appointment })
            }
          />
        )}
        {hasPass && (
          <Button
            label={t('market.pass')}
            icon={QrCodeIcon}
            onPress={() =>
              navigation.navigate('EntryPass', {
                appointmentId: appointment.id,
              })
            }
          />
        )}
      </ButtonRow>
    </Footer>
  );
}

function AppointmentDetail({ appointment }) {
  return (
    <>
      <ScreenContent canRefresh>
        <Card>
          <Column gap="xs">
            <Row isSpread canWrap>
              <Text variant="name" color="textSecondary">
                {formatDate(appointment.date, 'weekdayDate')}
              </Text>
              <VehiclePlate plate={appointment.plate} variant="title" />
            </Row>
            <FittedText variant="figure" color="primary">
              {formatSlot(appointment.slot)}
            </FittedText>
          </Column>
          <AppointmentStatusPanel appointment={appointment} />
        </Card>
        <ReceiptCards appointment={appointment} />
        <CargoCard appointment={appointment} />
        <CancellationControls appointment={appointment} />
      </ScreenContent>
      <AppointmentFooter appointment={appointment} />
    </>
  );
}

export function AppointmentDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('market.appointment')} />
      <SyncBanner />
      <QueryView query={useAppointmentQuery(route.params.appointmentId)}>
        {appointment => (
          <AppointmentDetail key={appointment.id} appointment={appointment} />
        )}
      </QueryView>
    </Screen>
  );
}
