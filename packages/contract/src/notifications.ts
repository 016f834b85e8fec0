import { Notification, NotificationCategory, NotificationSettings, PushToken } from '@rental/domain/notifications';
import { type } from '@rental/domain/values';
import { ById, defineRoute, NoContent } from './define-route.ts';

export const routes = {
  markRead: defineRoute('POST', '/notifications/{id}/read').input(ById).output(NoContent),
  markAllRead: defineRoute('POST', '/notifications/read').output(NoContent),
  setCategory: defineRoute('PUT', '/notification-settings/{category}')
    .input(type({ category: NotificationCategory, isEnabled: 'boolean' }))
    .output(NoContent),
  /** Sets the token of the calling session. Null removes it, so that the user gets email instead. */
  setPushToken: defineRoute('PUT', '/push-token')
    .input(type({ token: PushToken.or('null') }))
    .output(NoContent),
};

export const collections = { notifications: Notification, notificationSettings: NotificationSettings };
