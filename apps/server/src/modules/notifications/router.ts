import { userApi } from '../accounts/authorize.ts';
import { markAllNotificationsRead, markNotificationRead } from './mark-notifications-read.ts';
import { setCategory } from './set-category.ts';
import { setPushToken } from './set-push-token.ts';

export const router = {
  markRead: userApi.notifications.markRead.handler(({ context, input }) => markNotificationRead(context, input.id)),
  markAllRead: userApi.notifications.markAllRead.handler(({ context }) => markAllNotificationsRead(context)),
  setCategory: userApi.notifications.setCategory.handler(({ context, input }) => setCategory(context, input)),
  setPushToken: userApi.notifications.setPushToken.handler(({ context, input }) => setPushToken(context, input.token)),
};
