import type { Network } from '@rental/mobile/src/device/network';

export const browserNetwork: Network = {
  fetch: (url, init) => fetch(url, init),
  createWebSocket: (url) => new WebSocket(url),
  subscribe(onChange) {
    const abortController = new AbortController();
    addEventListener('online', () => onChange(true), abortController);
    addEventListener('offline', () => onChange(false), abortController);
    return () => abortController.abort();
  },
};
