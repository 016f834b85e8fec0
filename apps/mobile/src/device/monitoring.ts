import { scrubEvent, type Breadcrumb } from '@rental/domain/monitoring';
import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export interface Monitoring {
  /** Reports a fault of the app that no screen can show. */
  captureError(error: unknown): void;
  /** Records a step that the next error report will include. */
  addBreadcrumb(breadcrumb: Breadcrumb): void;
}

/** Without a `dsn`, Sentry is not started and nothing leaves the phone. */
export function startMonitoring(options: Pick<Sentry.ReactNativeOptions, 'dsn' | 'transport'>): Monitoring {
  if (!options.dsn) {
    return { captureError: console.error, addBreadcrumb() {} };
  }
  Sentry.init({
    ...options,
    // The native SDKs record request URLs, and send events that do not pass through `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    release: Constants.expoConfig?.version,
    initialScope: { tags: { os: `${Platform.OS} ${Platform.Version}` } },
    // Automatic breadcrumbs would be scrubbed anyway, after pushing the app's own out of the buffer.
    integrations: (integrations) => integrations.filter(({ name }) => name !== 'Breadcrumbs'),
    beforeSend: scrubEvent,
  });
  return { captureError: (error) => void Sentry.captureException(error), addBreadcrumb: Sentry.addBreadcrumb };
}
