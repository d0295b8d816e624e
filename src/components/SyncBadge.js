import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FilePen from 'lucide-react-native/icons/file-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useFailedDependency } from '../store/offlineQueue';
import { Badge } from './Badge';

const BADGES = {
  pending: { tone: 'neutral', icon: CloudUpload },
  blocked: { tone: 'warning', icon: CirclePause },
  draft: { tone: 'warning', icon: FilePen },
  stalled: { tone: 'warning', icon: TriangleAlert },
  conflict: { tone: 'error', icon: TriangleAlert },
  rejected: { tone: 'error', icon: TriangleAlert },
};

/** Shows the state of an unsynced `queueItem`, and `children` for a record that is on the server. */
export function SyncBadge({ queueItem, children = null }) {
  const { t } = useTranslation();
  const status = useFailedDependency(queueItem)
    ? 'blocked'
    : queueItem?.syncStatus;
  const badge = BADGES[status];
  return badge ? (
    <Badge label={t(`sync.statuses.${status}`)} {...badge} />
  ) : (
    children
  );
}
