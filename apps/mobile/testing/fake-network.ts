import { API_PREFIX } from '@rental/contract';
import { getTestServer } from '@rental/server/testing/test-server';
import type { Network } from '../src/device/network';

/** The device reports the last two as connected. Requests fail on `unreachable` and never end on `unresponsive`. */
type NetworkState = 'online' | 'offline' | 'unreachable' | 'unresponsive';

type Interceptor = (sendRequest: () => Promise<Response>) => Promise<Response>;

export interface FakeNetwork extends Network {
  setState(state: NetworkState): void;
  /** Passes the requests for an API path through `interceptor`. Returns a function that removes it. */
  intercept(path: string, interceptor: Interceptor): () => void;
}

/** Reaches the real test server, unless a test takes it offline. */
export function createFakeNetwork(): FakeNetwork {
  const { fetch, WebSocket } = getTestServer();
  const listeners = new Set<(isConnected: boolean) => void>();
  const interceptors = new Map<string, Interceptor>();
  const disconnectHandlers: (() => void)[] = [];
  let state: NetworkState = 'online';
  /** A response that is still in transit when the network fails is lost. */
  async function sendRequest(url: string, init: RequestInit): Promise<Response> {
    const response = await fetch(url, init);
    await response.clone().arrayBuffer();
    if (state !== 'online') {
      throw new TypeError('Network request failed');
    }
    return response;
  }

  return {
    fetch(url, init) {
      if (state === 'unresponsive') {
        return new Promise((_resolve, reject) => {
          const failRequest = (): void => reject(new TypeError('Network request failed'));
          init.signal?.addEventListener('abort', failRequest);
          disconnectHandlers.push(failRequest);
        });
      }
      if (state !== 'online') {
        return Promise.reject(new TypeError('Network request failed'));
      }
      const interceptor = interceptors.get(new URL(url).pathname);
      return interceptor ? interceptor(() => sendRequest(url, init)) : sendRequest(url, init);
    },
    createWebSocket(url) {
      const socket = new WebSocket(url);
      disconnectHandlers.push(() => socket.close());
      return socket;
    },
    subscribe(onChange) {
      listeners.add(onChange);
      onChange(state !== 'offline');
      return () => listeners.delete(onChange);
    },
    setState(nextState) {
      state = nextState;
      disconnectHandlers.splice(0).forEach((handleDisconnect) => handleDisconnect());
      listeners.forEach((onChange) => onChange(state !== 'offline'));
    },
    intercept(path, interceptor) {
      interceptors.set(API_PREFIX + path, interceptor);
      return () => interceptors.delete(API_PREFIX + path);
    },
  };
}
