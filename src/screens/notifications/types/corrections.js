import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';

function getDestination(orderId) {
  return ['OrderDetail', { orderId }];
}

export const correctionNotificationTypes = {
  credit_limit_exceeded: {
    icon: TriangleAlert,
    tone: 'warning',
    getDestination,
  },
  order_corrected: { icon: Pencil, tone: 'warning', getDestination },
  order_credited: { icon: Undo2, tone: 'success', getDestination },
};
