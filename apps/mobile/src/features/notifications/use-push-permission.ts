import { useQuery } from '@tanstack/react-query';
import { useIsInForeground } from '../../data/foreground';
import { useServices } from '../../data/use-runtime';
import type { PushPermission } from '../../device/push';

/** Reads the permission again on each return to the foreground, since the system's settings can change it. */
export function usePushPermission(): { permission: PushPermission | undefined; requestPermission(): Promise<void> } {
  const { push } = useServices();
  const { data, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: () => push.getPermission(),
    enabled: useIsInForeground(),
  });
  return {
    permission: data,
    async requestPermission() {
      await (data === 'blocked' ? push.openSettings() : push.requestPermission());
      await refetch();
    },
  };
}
