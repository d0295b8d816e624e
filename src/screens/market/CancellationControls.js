import {
  calculateCancellationDeadline,
  isAppointmentOpen,
} from '@dawnstall/domain/appointments';
import { useTranslation } from 'react-i18next';
import { cancelAppointment } from '../../api/appointments';
import { TextButton } from '../../components/Button';
import { confirmAction, showError } from '../../components/overlays/Dialog';
import { showToast } from '../../components/overlays/Toast';
import { Column } from '../../components/Stack';
import { Caption } from '../../components/Text';
import { useAsyncAction } from '../../components/useAsyncAction';
import { formatPlate } from '../../components/vehicles/formatPlate';
import { useBusiness } from '../../store/session';
import { formatInstant } from '../../utils/formatDates';
import { useBookingCalendar } from './useBookingCalendar';

export function CancellationControls({ appointment }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const { now } = useBookingCalendar();
  const deadline = calculateCancellationDeadline(appointment);

  async function confirmAndCancel() {
    const isConfirmed = await confirmAction({
      title: t('market.cancelTitle'),
      message: t('market.cancelMessage', {
        plate: formatPlate(appointment.plate),
      }),
      confirmLabel: t('market.confirmCancel'),
      cancelLabel: t('market.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelAppointment(appointment.id);
      showToast(t('market.cancelled'));
    }
  }

  const cancellation = useAsyncAction(confirmAndCancel, { onError: showError });
  if (
    business.isReadOnly ||
    !isAppointmentOpen(appointment) ||
    appointment.endsAt <= now
  ) {
    return null;
  }
  return (
    <Column>
      <TextButton
        label={t('market.cancel')}
        color="error"
        isDisabled={now >= deadline || cancellation.isRunning}
        onPress={cancellation.run}
      />
      <Caption align="center">
        {now < deadline
          ? t('market.cancelDeadline', {
              time: formatInstant(deadline, business, 'monthDayTime'),
            })
          : t('errors.cancellation_too_late')}
      </Caption>
    </Column>
  );
}
