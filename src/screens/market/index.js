import { AppointmentDetailScreen } from './AppointmentDetailScreen';
import { AppointmentFormScreen } from './AppointmentFormScreen';
import { AppointmentsScreen } from './AppointmentsScreen';
import { EntryPassScreen } from './EntryPassScreen';

export const marketScreens = {
  AppointmentDetail: AppointmentDetailScreen,
  AppointmentForm: AppointmentFormScreen,
  Appointments: AppointmentsScreen,
  EntryPass: EntryPassScreen,
};
