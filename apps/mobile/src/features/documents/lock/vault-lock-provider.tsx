import { MINUTE_MS } from '@rental/domain/values';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../../../data/use-runtime';
import { ScreenProtectionProvider } from './screen-protection';
import { erasePasswordHash } from './vault-password';

const UNLOCK_DURATION_MS = 5 * MINUTE_MS;

interface VaultLock {
  isUnlocked: boolean;
  unlock(): void;
}

const VaultLockContext = createContext<VaultLock | null>(null);

export function useVaultLock(): VaultLock {
  const vaultLock = use(VaultLockContext);
  if (!vaultLock) {
    throw new Error('useVaultLock must be called inside VaultLockProvider');
  }
  return vaultLock;
}

/** The state is only in memory and inside the signed-in stack, so a restart or a sign-out locks the Vault. */
export function VaultLockProvider({ children }: { children: ReactNode }): ReactNode {
  const { services, session } = useRuntime();
  const { clock, secureStorage, monitoring } = services;
  const [unlockedAtMs, setUnlockedAtMs] = useState<number | null>(null);

  useEffect(() => {
    if (unlockedAtMs === null) {
      return undefined;
    }
    const timer = setTimeout(() => setUnlockedAtMs(null), UNLOCK_DURATION_MS);
    // Timers pause in the background. A negative duration means that the clock was set back.
    const subscription = AppState.addEventListener('change', () => {
      const elapsedMs = clock.now().getTime() - unlockedAtMs;
      if (elapsedMs < 0 || elapsedMs >= UNLOCK_DURATION_MS) {
        setUnlockedAtMs(null);
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, unlockedAtMs]);

  useEffect(
    () =>
      session.store.subscribe(({ credentials }) => {
        if (!credentials) {
          erasePasswordHash(secureStorage).catch(monitoring.captureError);
        }
      }),
    [session, secureStorage, monitoring],
  );

  const vaultLock = { isUnlocked: unlockedAtMs !== null, unlock: () => setUnlockedAtMs(clock.now().getTime()) };
  return (
    <VaultLockContext value={vaultLock}>
      <ScreenProtectionProvider>{children}</ScreenProtectionProvider>
    </VaultLockContext>
  );
}
