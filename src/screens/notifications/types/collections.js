import CircleX from 'lucide-react-native/icons/circle-x';
import Landmark from 'lucide-react-native/icons/landmark';
import TimerOff from 'lucide-react-native/icons/timer-off';

const getDestination = collectionId => ['CollectionDetail', { collectionId }];

export const collectionNotificationTypes = {
  collection_succeeded: { icon: Landmark, tone: 'success', getDestination },
  collection_overpaid: { icon: Landmark, tone: 'warning', getDestination },
  collection_failed: { icon: CircleX, tone: 'error', getDestination },
  collection_expired: { icon: TimerOff, tone: 'neutral', getDestination },
};
