import type { SessionTokens, SignInResult, User } from '@rental/domain/accounts';
import { createStore, type StoreApi } from 'zustand';
import type { SecureStorage } from '../device/secure-storage';

const STORAGE_KEY = 'session';

export type SessionUser = Pick<User, 'id' | 'role' | 'email'>;

export interface Credentials {
  user: SessionUser;
  tokens: SessionTokens;
}

interface SessionState {
  credentials: Credentials | null;
  /** The server refused the access token, and no refresh has succeeded since. */
  isExpired: boolean;
}

export type SessionEndReason = 'signed_out' | 'refresh_refused';

export interface Session {
  store: StoreApi<SessionState>;
  /** Tells whether the session that `user` was read from still runs. Signing in again starts another one. */
  isCurrent(user: SessionUser | undefined): boolean;
  start(result: SignInResult): Promise<void>;
  replaceTokens(tokens: SessionTokens): Promise<void>;
  end(reason: SessionEndReason): Promise<void>;
}

interface SessionOptions {
  secureStorage: SecureStorage;
  onStart(userId: string): Promise<void>;
  onEnd(reason: SessionEndReason): Promise<void>;
}

export async function restoreSession({ secureStorage, onStart, onEnd }: SessionOptions): Promise<Session> {
  const storedCredentials: Credentials | null = JSON.parse((await secureStorage.get(STORAGE_KEY)) ?? 'null');
  const store = createStore<SessionState>(() => ({ credentials: storedCredentials, isExpired: false }));

  const isCurrent = (user: SessionUser | undefined): boolean => store.getState().credentials?.user === user;

  return {
    store,
    isCurrent,
    async start({ user: { id, role, email }, tokens }) {
      const credentials = { user: { id, role, email }, tokens };
      await onStart(id);
      await secureStorage.set(STORAGE_KEY, JSON.stringify(credentials));
      store.setState({ credentials, isExpired: false });
    },
    async replaceTokens(tokens) {
      const user = store.getState().credentials?.user;
      if (!user) {
        return;
      }
      // Store before use: the first use of new tokens makes the old ones invalid.
      await secureStorage.set(STORAGE_KEY, JSON.stringify({ user, tokens }));
      if (isCurrent(user)) {
        store.setState({ credentials: { user, tokens }, isExpired: false });
      }
    },
    async end(reason) {
      store.setState({ credentials: null, isExpired: false });
      await Promise.all([onEnd(reason), secureStorage.delete(STORAGE_KEY)]);
    },
  };
}
