import type { DeviceServices } from '@rental/mobile/src/device/device-services';
import { openDatabaseAsync } from 'expo-sqlite';
import { BrowserDatePicker } from './browser-date-picker';
import { browserFiles } from './browser-files';
import { browserNetwork } from './browser-network';
import { browserPush } from './browser-push';

export function createBrowserServices(): DeviceServices {
  return {
    // Each e2e test sets `apiUrl` to its own server.
    apiUrl: localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
    deviceName: 'Browser preview',
    locale: {
      languageTag: navigator.language,
      regionCode: new Intl.Locale(navigator.language).region ?? null,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    clock: { now: () => new Date() },
    biometrics: { isEnrolled: async () => true, authenticate: async ({ promptMessage }) => confirm(promptMessage) },
    dialogs: { confirm: async ({ title, message }) => confirm(`${title}\n\n${message}`) },
    files: browserFiles,
    links: {
      subscribe: () => () => undefined,
      openMap: async (address) => alert(address),
      openUrl: async (url) => open(url),
      shareUrl: async (url) => prompt('Link', url),
    },
    monitoring: { captureError: console.error, addBreadcrumb() {} },
    network: browserNetwork,
    push: browserPush,
    screenProtection: { enable: async () => undefined, disable: async () => undefined },
    secureStorage: {
      get: async (key) => localStorage.getItem(key),
      set: async (key, value) => localStorage.setItem(key, value),
      delete: async (key) => localStorage.removeItem(key),
    },
    DatePicker: BrowserDatePicker,
    createId: () => crypto.randomUUID(),
    async openDatabase() {
      const database = await openDatabaseAsync('rental.db');
      return { query: (statement, parameters = []) => database.getAllAsync(statement, parameters) };
    },
    playSuccessHaptic: () => undefined,
  };
}
