import { randomUUID } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';
import { getTestServer } from '@rental/server/testing/test-server';
import type { Biometrics } from '../src/device/biometrics';
import type { DeviceServices } from '../src/device/device-services';
import type { Dialogs } from '../src/device/dialogs';
import type { Links } from '../src/device/links';
import type { ScreenProtection } from '../src/device/screen-protection';
import type { SecureStorage } from '../src/device/secure-storage';
import type { SqliteConnection } from '../src/device/sqlite';
import { FakeDatePicker } from './fake-date-picker';
import { createFakeFiles, type FakeFiles } from './fake-files';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakePush, type FakePush } from './fake-push';

/** Its storage outlives the app, so rendering the app twice on one device is a restart. */
export interface FakeDevice extends DeviceServices {
  biometrics: jest.Mocked<Biometrics>;
  dialogs: jest.Mocked<Dialogs>;
  links: jest.Mocked<Links>;
  screenProtection: jest.Mocked<ScreenProtection>;
  files: FakeFiles;
  network: FakeNetwork;
  push: FakePush;
}

function createMemoryStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    delete: async (key) => void values.delete(key),
  };
}

function openMemoryDatabase(): SqliteConnection {
  const database = new DatabaseSync(':memory:');
  // As with expo-sqlite, the caller states the type of its rows.
  return { query: async (statement, parameters = []) => database.prepare(statement).all(...parameters) as never[] };
}

export function createFakeDevice(): FakeDevice {
  const { url, clock } = getTestServer();
  const network = createFakeNetwork();
  const connection = openMemoryDatabase();
  return {
    apiUrl: url,
    deviceName: 'Test phone',
    locale: { languageTag: 'en-GB', regionCode: 'DE', timeZone: 'Europe/Berlin' },
    clock,
    biometrics: { isEnrolled: jest.fn().mockResolvedValue(true), authenticate: jest.fn().mockResolvedValue(true) },
    dialogs: { confirm: jest.fn().mockResolvedValue(true) },
    files: createFakeFiles(network),
    links: {
      subscribe: jest.fn().mockReturnValue(jest.fn()),
      openMap: jest.fn(),
      openUrl: jest.fn(),
      shareUrl: jest.fn(),
    },
    monitoring: { captureError: console.error, addBreadcrumb() {} },
    network,
    push: createFakePush(),
    screenProtection: {
      enable: jest.fn().mockResolvedValue(undefined),
      disable: jest.fn().mockResolvedValue(undefined),
    },
    secureStorage: createMemoryStorage(),
    DatePicker: FakeDatePicker,
    createId: () => randomUUID(),
    openDatabase: async () => connection,
    playSuccessHaptic: jest.fn(),
  };
}
