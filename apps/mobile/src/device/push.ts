import { Id, type } from '@rental/domain/values';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getExpoPushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  setAutoServerRegistrationEnabledAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking } from 'react-native';

const PushData = type({ notificationId: Id, path: /^\/\w/ });
export type PushData = typeof PushData.infer;

/** After `blocked`, only the system's settings can grant the permission. */
export type PushPermission = 'granted' | 'requestable' | 'blocked';

interface PushHandlers {
  /** Decides whether a push that arrives in the foreground is shown. */
  shouldShow(path: unknown): boolean;
  onOpen(data: PushData): void;
}

export interface Push {
  /** Creates the Android channel that the server sends to. The system's settings show `name`. */
  createChannel(name: string): Promise<unknown>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<unknown>;
  openSettings(): Promise<unknown>;
  getToken(): Promise<string>;
  /** Invalidates the token and removes the pushes on screen. */
  unregister(): Promise<void>;
  /** Also reports a push that was opened before the call. Returns a function that unsubscribes. */
  subscribe(handlers: PushHandlers): () => void;
}

export const push: Push = {
  createChannel: (name) => setNotificationChannelAsync('default', { name, importance: AndroidImportance.HIGH }),
  async getPermission() {
    // From Android 13 on, `granted` is true even while the app's notifications are turned off. `status` is not.
    const { status, granted, canAskAgain } = await getPermissionsAsync();
    if (status === PermissionStatus.GRANTED) {
      return 'granted';
    }
    return canAskAgain && !granted ? 'requestable' : 'blocked';
  },
  requestPermission: () => requestPermissionsAsync(),
  openSettings: () => Linking.openSettings(),
  getToken: async () => (await getExpoPushTokenAsync()).data,
  async unregister() {
    await dismissAllNotificationsAsync();
    // Otherwise the library would register again at the next start.
    await setAutoServerRegistrationEnabledAsync(false);
    await unregisterForNotificationsAsync();
  },
  subscribe({ shouldShow, onOpen }) {
    function handleResponse(response: NotificationResponse | null): void {
      const data = response?.notification.request.content.data;
      if (PushData.allows(data)) {
        clearLastNotificationResponse();
        onOpen(data);
      }
    }

    setNotificationHandler({
      async handleNotification({ request }) {
        const isShown = shouldShow(request.content.data?.path);
        return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
      },
    });
    handleResponse(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => {
      subscription.remove();
      setNotificationHandler(null);
    };
  },
};
