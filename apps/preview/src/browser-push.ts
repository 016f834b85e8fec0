import type { Push } from '@rental/mobile/src/device/push';

const TOKEN_KEY = 'pushToken';

/** Registers a made-up token, so that the dev server prints the pushes that a phone would get. */
export const browserPush: Push = {
  createChannel: async () => undefined,
  getPermission: async () => (localStorage.getItem(TOKEN_KEY) ? 'granted' : 'requestable'),
  requestPermission: async () => localStorage.setItem(TOKEN_KEY, crypto.randomUUID()),
  openSettings: async () => undefined,
  getToken: async () => `ExponentPushToken[${localStorage.getItem(TOKEN_KEY)}]`,
  unregister: async () => localStorage.removeItem(TOKEN_KEY),
  subscribe: () => () => undefined,
};
