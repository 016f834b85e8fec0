import type { ApiClient } from '@rental/contract';
import { useEffect, useEffectEvent } from 'react';
import { useCommand } from '../../data/use-command';
import { useIsOnline } from '../../data/use-runtime';

/** Reports the first view of the record on screen. After a failure, the next visit or connection tries again. */
export function useMarkViewed(isUnviewed: boolean, send: (api: ApiClient) => Promise<void>): void {
  const isOnline = useIsOnline();
  const command = useCommand(send);
  const markViewed = useEffectEvent(() => command.run());
  useEffect(() => {
    if (isUnviewed && isOnline) {
      markViewed();
    }
  }, [isUnviewed, isOnline]);
}
