import type { ComponentType } from 'react';
import type { Biometrics } from './biometrics';
import type { DatePickerProps } from './date-picker';
import type { Dialogs } from './dialogs';
import type { Files } from './files';
import type { Links } from './links';
import type { Monitoring } from './monitoring';
import type { Network } from './network';
import type { Push } from './push';
import type { ScreenProtection } from './screen-protection';
import type { SecureStorage } from './secure-storage';
import type { SqliteConnection } from './sqlite';

/** Everything that the app needs from the device. Each entry point passes in its own implementations. */
export interface DeviceServices {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  deviceName: string;
  locale: { languageTag: string; regionCode: string | null; timeZone: string };
  clock: { now(): Date };
  biometrics: Biometrics;
  dialogs: Dialogs;
  files: Files;
  links: Links;
  monitoring: Monitoring;
  network: Network;
  push: Push;
  screenProtection: ScreenProtection;
  secureStorage: SecureStorage;
  DatePicker: ComponentType<DatePickerProps>;
  /** Returns a version 4 UUID from a cryptographically secure source. */
  createId(): string;
  openDatabase(): Promise<SqliteConnection>;
  playSuccessHaptic(): void;
}
