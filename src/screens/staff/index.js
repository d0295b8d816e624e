import { MemberFormScreen } from './MemberFormScreen';
import { MembershipScreen } from './MembershipScreen';
import { StaffScreen } from './StaffScreen';

export const staffScreens = {
  MemberForm: MemberFormScreen,
  Membership: MembershipScreen,
  Staff: StaffScreen,
};
