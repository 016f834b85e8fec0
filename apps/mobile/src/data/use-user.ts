import { createContext, use } from 'react';
import type { SessionUser } from './session';

export const UserContext = createContext<SessionUser | null>(null);

/** Returns the signed-in user's id, role and email. The `users` collection has the rest. */
export function useUser(): SessionUser {
  const user = use(UserContext);
  if (!user) {
    throw new Error('useUser must be called from a route in the (signed-in) group');
  }
  return user;
}
