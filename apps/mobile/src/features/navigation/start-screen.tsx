import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useUser } from '../../data/use-user';
import { FallbackScreen } from '../../ui/fallback-screen';
import { useTakePendingPath } from './pending-link';

/** Returns the paths to open, from the bottom of the stack to its top, or undefined while local data loads. */
function useStartPaths(): string[] | undefined {
  const { role } = useUser();
  return [{ renter: '/matches', professional: '/dashboard', verifier: '/queue' }[role]];
}

export function StartScreen(): ReactNode {
  // The global `router` is not available during the first render.
  const router = useRouter();
  const startPaths = useStartPaths();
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

  return <FallbackScreen />;
}
