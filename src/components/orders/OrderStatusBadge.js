import { isIncomingOrder } from '@dawnstall/domain/orders';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';
import { SyncBadge } from '../SyncBadge';

const BADGES = {
  issued: { tone: 'info' },
  confirmed: { tone: 'info', icon: Check },
  partially_paid: { tone: 'warning' },
  paid: { tone: 'success', icon: Check },
  cancelled: { tone: 'neutral', icon: Ban },
  replaced: { tone: 'neutral', icon: Pencil },
  to_confirm: { tone: 'warning' },
  disputed: { tone: 'error' },
};

function getDisplayStatus(order) {
  if (order.replacedByOrderId) {
    return 'replaced';
  }
  if (order.link?.status === 'disputed') {
    return 'disputed';
  }
  return isIncomingOrder(order) && !order.cancelledAt
    ? 'to_confirm'
    : order.status;
}

export function OrderStatusBadge({ order }) {
  const { t } = useTranslation();
  const status = getDisplayStatus(order);
  return (
    <SyncBadge queueItem={order.queueItem}>
      <Badge label={t(`orders.statuses.${status}`)} {...BADGES[status]} />
    </SyncBadge>
  );
}
