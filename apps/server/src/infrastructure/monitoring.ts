import { scrubEvent } from '@rental/domain/monitoring';
import * as Sentry from '@sentry/node';

const FLUSH_TIMEOUT_MS = 2000;

/** Without a `dsn`, the other functions of this module do nothing. */
export function startMonitoring(dsn: string | undefined): void {
  if (dsn) {
    Sentry.initWithoutDefaultIntegrations({
      dsn,
      integrations: [Sentry.linkedErrorsIntegration(), Sentry.dedupeIntegration()],
      skipOpenTelemetrySetup: true,
      registerEsmLoaderHooks: false,
      sendClientReports: false,
      beforeSend: scrubEvent,
    });
  }
}

export function sendErrorReport(logMessage: string, error: unknown): void {
  Sentry.captureException(error ?? new Error(logMessage), { tags: { logMessage } });
}

export async function flushErrorReports(): Promise<void> {
  await Sentry.flush(FLUSH_TIMEOUT_MS);
}
