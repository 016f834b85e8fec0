import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { biometrics } from './biometrics';
import { DatePicker } from './date-picker';
import type { DeviceServices } from './device-services';
import { dialogs } from './dialogs';
import { deleteTemporaryFiles, files } from './files';
import { links } from './links';
import { startMonitoring } from './monitoring';
import { network } from './network';
import { push } from './push';
import { screenProtection } from './screen-protection';
import { createSecureStorage } from './secure-storage';
import { openEncryptedDatabase } from './sqlite';

export function createDeviceServices(): DeviceServices {
  const monitoring = startMonitoring({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN });
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error("EXPO_PUBLIC_API_URL must be set to the server's origin when the app is bundled");
  }
  // An app that was killed during an upload or a share leaves its copy of the file behind.
  deleteTemporaryFiles();
  const secureStorage = createSecureStorage();
  const [{ languageTag, regionCode }] = getLocales();
  return {
    apiUrl: new URL(apiUrl).origin,
    deviceName: modelName ?? Platform.OS,
    locale: { languageTag, regionCode, timeZone: getCalendars()[0].timeZone ?? 'UTC' },
    clock: { now: () => new Date() },
    biometrics,
    dialogs,
    files,
    links,
    monitoring,
    network,
    push,
    screenProtection,
    secureStorage,
    DatePicker,
    createId: randomUUID,
    openDatabase: () => openEncryptedDatabase(secureStorage),
    playSuccessHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
  };
}
