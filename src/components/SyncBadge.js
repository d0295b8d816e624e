import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

const BADGES = {
  pending: { tone: 'neutral', icon: CloudUpload },
  rejected: { tone: 'error', icon: TriangleAlert },
};

/** Shows the state of an unsynced `queueItem`, and `children` for a record that is on the server. */
export function SyncBadge({ queueItem, children = null }) {
  const { t } = useTranslation();
  const badge = BADGES[queueItem?.syncStatus];
  return badge ? (
    <Badge label={t(`sync.statuses.${queueItem.syncStatus}`)} {...badge} />
  ) : (
    children
  );
}
