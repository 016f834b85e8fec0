import type { Notification, NotificationCategory } from '@rental/domain/notifications';

export interface Tables {
  notification: Notification & { userId: string };
  notificationSettings: { userId: string; disabledCategories: NotificationCategory[] };
  pushToken: { token: string; sessionId: string };
  emailedThread: { userId: string; path: string };
}
