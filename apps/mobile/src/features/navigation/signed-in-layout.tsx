import type { Role } from '@rental/domain/accounts';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../data/use-runtime';
import { UserContext } from '../../data/use-user';
import { FallbackScreen } from '../../ui/fallback-screen';
import { LanguageReporter } from '../accounts/language-reporter';
import { VaultLockProvider } from '../documents/lock/vault-lock-provider';
import { PushListener } from '../notifications/push-listener';
import { stackOptions } from './stack-options';

/** A route in a group such as `(renter)` is only for that role. Any other route is for every role. */
function isRouteAllowed(routeName: string, role: Role): boolean {
  const routeRole = /^\((renter|professional|verifier)\)/.exec(routeName)?.[1];
  return routeRole === undefined || routeRole === role;
}

/** The role groups have no layout of their own, so all screens share this stack and its back gesture. */
export function SignedInLayout(): ReactNode {
  const user = useStore(useRuntime().session.store, (state) => state.credentials?.user);
  if (!user) {
    return null;
  }
  return (
    <UserContext value={user}>
      <LanguageReporter />
      <PushListener />
      <VaultLockProvider>
        <Stack
          screenOptions={stackOptions}
          screenLayout={({ route, children }) =>
            isRouteAllowed(route.name, user.role) ? children : <FallbackScreen isMissing />
          }
        >
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
        </Stack>
      </VaultLockProvider>
    </UserContext>
  );
}
