import { ORPCError } from '@orpc/client';
import { createApiClient, getErrorCode, type ApiClient } from '@rental/contract';
import type { DeviceServices } from '../device/device-services';
import { NetworkError, type Connection } from './connection';
import type { Credentials, Session } from './session';

const REQUEST_TIMEOUT_MS = 30_000;

interface ApiOptions {
  services: Pick<DeviceServices, 'apiUrl' | 'network'>;
  session: Session;
  connection: Connection;
}

/** Every call resolves, rejects with an error of the API, or rejects with a NetworkError. */
export function createSessionApi({ services, session, connection }: ApiOptions): ApiClient {
  let runningRefresh: Promise<void> | undefined;

  async function sendRequest(send: (signal: AbortSignal) => Promise<unknown>): Promise<unknown> {
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    try {
      const output = await send(abortController.signal);
      connection.setState({ hasNetwork: true, isServerReachable: true });
      return output;
    } catch (error) {
      // A proxy's error response is not an ORPCError either.
      connection.setState({ isServerReachable: error instanceof ORPCError });
      throw error instanceof ORPCError ? error : new NetworkError('The server did not respond', { cause: error });
    } finally {
      clearTimeout(timer);
    }
  }

  async function refreshTokens({ user, tokens: { refreshToken } }: Credentials): Promise<void> {
    try {
      await session.replaceTokens(await api.accounts.refreshSession({ refreshToken }));
    } catch (error) {
      if (!session.isCurrent(user)) {
        throw error;
      }
      if (getErrorCode(error) === 'REFRESH_TOKEN_INVALID') {
        await session.end('refresh_refused');
      } else {
        session.store.setState({ isExpired: true });
      }
      throw error;
    } finally {
      runningRefresh = undefined;
    }
  }

  async function sendWithRefresh(send: () => Promise<unknown>): Promise<unknown> {
    const { credentials } = session.store.getState();
    const assertSameSession = (): void => {
      if (!session.isCurrent(credentials?.user)) {
        throw new NetworkError('The session changed while the request was running');
      }
    };

    const output = await send().catch(async (error: unknown) => {
      if (!credentials || getErrorCode(error) !== 'UNAUTHORIZED') {
        throw error;
      }
      // A concurrent request may have refreshed the tokens already.
      if (session.store.getState().credentials === credentials) {
        await (runningRefresh ??= refreshTokens(credentials));
      }
      assertSameSession();
      return send();
    });
    // Keeps a late response from being stored after sign-out has erased the local data.
    assertSameSession();
    return output;
  }

  const api = createApiClient({
    origin: services.apiUrl,
    async fetch(url, init) {
      const response = await services.network.fetch(url, init);
      // A captive portal responds to every request with its own page, often with status 200.
      if (response.headers.get('content-type')?.startsWith('text/html')) {
        throw new Error('The response is an HTML page');
      }
      return response;
    },
    headers() {
      const accessToken = session.store.getState().credentials?.tokens.accessToken;
      return { authorization: accessToken && `Bearer ${accessToken}` };
    },
    interceptors: [
      ({ next, ...options }) => sendWithRefresh(() => sendRequest((signal) => next({ ...options, signal }))),
    ],
  });
  return api;
}
