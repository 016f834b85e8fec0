import { addEventListener, configure } from '@react-native-community/netinfo';

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  createWebSocket(url: string): WebSocket;
  /** Reports whether the device has a network. Returns a function that unsubscribes. */
  subscribe(onChange: (isConnected: boolean) => void): () => void;
}

// The app judges reachability by its own server, so NetInfo must not probe a third party.
configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  fetch: (url, init) => fetch(url, init),
  createWebSocket: (url) => new WebSocket(url),
  // `isConnected` is null while the state is unknown.
  subscribe: (onChange) => addEventListener(({ isConnected }) => onChange(isConnected !== false)),
};
