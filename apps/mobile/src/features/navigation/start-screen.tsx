import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useIsSyncComplete, useRecordCount } from '../../data/use-records';
import { useUser } from '../../data/use-user';
import { FallbackScreen } from '../../ui/fallback-screen';
import { FirstSyncScreen } from './first-sync-screen';
import { useTakePendingPath } from './pending-link';

/** Returns the paths to open, from the bottom of the stack to its top, or undefined while local data loads. */
function useStartPaths(): string[] | undefined {
  const { role } = useUser();
  const tenancyCount = useRecordCount('tenancies', { status: 'active' });
  const verificationCount = useRecordCount('verifications');
  const listingCount = useRecordCount('listings');

  if ([tenancyCount, verificationCount, listingCount].includes(undefined)) {
    return undefined;
  }
  switch (role) {
    case 'renter':
      return [tenancyCount === 0 ? '/matches' : '/home'];
    case 'professional':
      // Onboarding opens until the professional has either submitted it or started on a draft instead.
      return verificationCount === 0 && listingCount === 0 ? ['/dashboard', '/verification'] : ['/dashboard'];
    case 'verifier':
      return ['/queue'];
  }
}

export function StartScreen(): ReactNode {
  // The global `router` is not available during the first render.
  const router = useRouter();
  const startPaths = useStartPaths();
  const isSyncComplete = useIsSyncComplete();
  const takePendingPath = useTakePendingPath();
  const shouldRedirect = useIsFocused() && startPaths !== undefined;

  const openStartPaths = useEffectEvent(() => {
    for (const path of [...(startPaths ?? []), takePendingPath()]) {
      if (path) {
        router.navigate(path);
      }
    }
  });
  useEffect(() => {
    if (shouldRedirect) {
      openStartPaths();
    }
  }, [shouldRedirect]);

  return isSyncComplete === false ? <FirstSyncScreen /> : <FallbackScreen />;
}
