import { useState } from 'react';
import { useVaultLock } from './vault-lock-provider';

/** Tells a timeout from a first visit. After a timeout, an automatic Face ID prompt would undo the lock at once. */
export function useHasBeenUnlocked(): boolean {
  const { isUnlocked } = useVaultLock();
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(isUnlocked);
  if (isUnlocked && !hasBeenUnlocked) {
    setHasBeenUnlocked(true);
  }
  return hasBeenUnlocked;
}
