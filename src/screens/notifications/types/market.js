import CircleX from 'lucide-react-native/icons/circle-x';
import QrCode from 'lucide-react-native/icons/qr-code';
import Truck from 'lucide-react-native/icons/truck';

const getDestination = appointmentId => [
  'AppointmentDetail',
  { appointmentId },
];

export const marketNotificationTypes = {
  appointment_approved: { icon: QrCode, tone: 'success', getDestination },
  appointment_rejected: { icon: CircleX, tone: 'error', getDestination },
  appointment_checked_in: { icon: Truck, tone: 'info', getDestination },
};
