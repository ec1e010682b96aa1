import { InboxScreen } from "./InboxScreen";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";

export const notificationsScreens = {
  Notifications: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
};
