import { router } from 'expo-router';
import { useCommand } from '../../data/use-command';
import type { PushData } from '../../device/push';

/** Returns a function that opens a notification's screen. Offline, it opens and the notification stays unread. */
export function useOpenNotification(): (notification: PushData) => void {
  const markRead = useCommand((api, id: string) => api.notifications.markRead({ id }));
  return ({ notificationId, path }) => {
    markRead.run(notificationId);
    router.navigate(path);
  };
}
