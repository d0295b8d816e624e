import { NotificationsScreen } from './NotificationsScreen';

export const notificationScreens = {
  Notifications: NotificationsScreen,
};
