import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo2 from 'lucide-react-native/icons/undo-2';

const OUTCOME_STYLES = {
  pending: { icon: Hourglass, tone: 'warning' },
  succeeded: { icon: CircleCheck, tone: 'success' },
  failed: { icon: CircleX, tone: 'error' },
  expired: { icon: TimerOff, tone: 'neutral' },
  withdrawn: { icon: Undo2, tone: 'neutral' },
};

/** Returns `{ name, icon, tone }`. Expiry and withdrawal are shown apart from other failures. */
export function getOutcome({ status, failureReason }) {
  const name = failureReason in OUTCOME_STYLES ? failureReason : status;
  return { name, ...OUTCOME_STYLES[name] };
}
