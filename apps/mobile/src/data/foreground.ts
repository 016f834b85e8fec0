import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** iOS reports `inactive` behind a system dialog, which still counts as the foreground. */
export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Returns a function that unsubscribes. */
export function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isInForeground);
}
