import { collectionNotificationTypes } from './collections';
import { consignmentNotificationTypes } from './consignments';
import { correctionNotificationTypes } from './corrections';
import { marketNotificationTypes } from './market';
import { onboardingNotificationTypes } from './onboarding';
import { repaymentNotificationTypes } from './repayments';
import { stockNotificationTypes } from './stock';
import { tradeNotificationTypes } from './trade';

/** Each type also has a `title` and a `message` under `notificationTypes` in its feature's translations. */
export const NOTIFICATION_TYPES = {
  ...collectionNotificationTypes,
  ...consignmentNotificationTypes,
  ...correctionNotificationTypes,
  ...marketNotificationTypes,
  ...onboardingNotificationTypes,
  ...repaymentNotificationTypes,
  ...stockNotificationTypes,
  ...tradeNotificationTypes,
};
