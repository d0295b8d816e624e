import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleX from 'lucide-react-native/icons/circle-x';

const getDestination = () => ['Onboarding'];

export const onboardingNotificationTypes = {
  onboarding_approved: { icon: BadgeCheck, tone: 'success', getDestination },
  onboarding_rejected: { icon: CircleX, tone: 'error', getDestination },
};
