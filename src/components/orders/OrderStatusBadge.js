import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Badge } from '../Badge';
import { SyncBadge } from '../SyncBadge';

const BADGES = {
  issued: { tone: 'info' },
  confirmed: { tone: 'info', icon: Check },
  partially_paid: { tone: 'warning' },
  paid: { tone: 'success', icon: Check },
  cancelled: { tone: 'neutral', icon: Ban },
};

export function OrderStatusBadge({ order }) {
  const { t } = useTranslation();
  return (
    <SyncBadge queueItem={order.queueItem}>
      <Badge
        label={t(`orders.statuses.${order.status}`)}
        {...BADGES[order.status]}
      />
    </SyncBadge>
  );
}
