import { BusinessProfileScreen } from './BusinessProfileScreen';

export const profileScreens = {
  BusinessProfile: BusinessProfileScreen,
};
