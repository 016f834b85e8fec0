import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRequestError } from '../../data/connection';
import { useIsInForeground } from '../../data/foreground';
import { useIsOnline, useRuntime } from '../../data/use-runtime';
import type { PushData } from '../../device/push';
import { useOpenNotification } from './use-open-notification';
import { usePushPermission } from './use-push-permission';

const SYNC_TIMEOUT_MS = 2000;

/** Tells the server this phone's token, or that it has none. A failure is retried on reconnect and on foreground. */
function usePushRegistration(): void {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const { permission } = usePushPermission();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const channelName = t('notifications.title');
  const { error } = useQuery({
    queryKey: ['push-registration', permission, channelName],
    async queryFn() {
      await services.push.createChannel(channelName);
      const token = permission === 'granted' ? await services.push.getToken() : null;
      await api.notifications.setPushToken({ token });
      return token;
    },
    enabled: permission !== undefined && isOnline && isInForeground,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (error && !isRequestError(error)) {
      services.monitoring.captureError(error);
    }
  }, [error, services]);
}

export function PushListener(): ReactNode {
  const { services, sync } = useRuntime();
  const pathname = usePathname();
  const openNotification = useOpenNotification();
  // The record that a push is about is usually not on the phone yet, and its screen would call it missing.
  const openPush = useEffectEvent(async (data: PushData) => {
    await Promise.race([sync.pull(), new Promise((resolve) => setTimeout(resolve, SYNC_TIMEOUT_MS))]);
    openNotification(data);
  });
  const isOtherScreen = useEffectEvent((path: unknown) => path !== pathname);
  // A push that launched the app opens only after the start screen's redirect, which would otherwise cover it.
  const hasStarted = pathname !== '/';

  usePushRegistration();
  useEffect(() => {
    if (hasStarted) {
      return services.push.subscribe({ shouldShow: (path) => isOtherScreen(path), onOpen: (data) => openPush(data) });
    }
  }, [services, hasStarted]);

  return null;
}
