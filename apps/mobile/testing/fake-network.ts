import { getTestServer } from '@rental/server/testing/test-server';
import type { Network } from '../src/device/network';

/** `unreachable` is a network that the device reports as connected but that reaches no server. */
type NetworkState = 'online' | 'offline' | 'unreachable';

export interface FakeNetwork extends Network {
  setState(state: NetworkState): void;
}

/** Reaches the real test server, unless a test takes it offline. */
export function createFakeNetwork(): FakeNetwork {
  const { fetch, WebSocket } = getTestServer();
  const listeners = new Set<(isConnected: boolean) => void>();
  const sockets: WebSocket[] = [];
  let state: NetworkState = 'online';
  return {
    fetch: (url, init) =>
      state === 'online' ? fetch(url, init) : Promise.reject(new TypeError('Network request failed')),
    createWebSocket(url) {
      const socket = new WebSocket(url);
      sockets.push(socket);
      return socket;
    },
    subscribe(onChange) {
      listeners.add(onChange);
      onChange(state !== 'offline');
      return () => listeners.delete(onChange);
    },
    setState(nextState) {
      state = nextState;
      sockets.splice(0).forEach((socket) => socket.close());
      listeners.forEach((onChange) => onChange(state !== 'offline'));
    },
  };
}
