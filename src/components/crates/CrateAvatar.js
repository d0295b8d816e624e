import Package from 'lucide-react-native/icons/package';
import { IconAvatar } from '../Avatar';

export function CrateAvatar() {
  return <IconAvatar icon={Package} tone="info" />;
}
