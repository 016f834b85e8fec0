import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { useRuntime } from '../../data/use-runtime';

// The development client opens the app with a link of its own, which names no screen.
const APP_LINK_PATTERN = /^rentalcompanion:\/\/\/?(?!expo-development-client)([\w-].*)$/;

const PendingLinkContext = createContext<() => string | undefined>(() => undefined);

/** Remembers a deep link that arrives while nobody is signed in. The router itself handles all others. */
export function PendingLinkProvider({ children }: { children: ReactNode }): ReactNode {
  const { services, session } = useRuntime();
  const pendingPathRef = useRef<string>(undefined);

  useEffect(
    () =>
      services.links.subscribe((url) => {
        const path = APP_LINK_PATTERN.exec(url)?.[1];
        if (path && !session.store.getState().credentials) {
          pendingPathRef.current = `/${path}`;
        }
      }),
    [services, session],
  );

  function takePendingPath(): string | undefined {
    const path = pendingPathRef.current;
    pendingPathRef.current = undefined;
    return path;
  }

  return <PendingLinkContext value={takePendingPath}>{children}</PendingLinkContext>;
}

/** Returns a function that yields the remembered path once. */
export function useTakePendingPath(): () => string | undefined {
  return use(PendingLinkContext);
}
