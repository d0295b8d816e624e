import { ApplicationDetailScreen } from './ApplicationDetailScreen';
import { ApplicationFormScreen } from './ApplicationFormScreen';
import { OnboardingScreen } from './OnboardingScreen';

export const onboardingScreens = {
  Onboarding: OnboardingScreen,
  OnboardingDetail: ApplicationDetailScreen,
  OnboardingForm: ApplicationFormScreen,
};
