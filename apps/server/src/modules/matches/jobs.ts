import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { enqueueJob, type Job } from '../../infrastructure/jobs.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { claimPendingAlerts, insertAlerts } from './alert-queries.ts';

// Listings that are published within this time share one notification.
const ALERT_DELAY_MS = 30_000;
const USER_BATCH_SIZE = 500;
const MAX_TITLE_COUNT = 3;

const sendAlertsJob: Job<object> = {
  name: 'send-alerts',
  run: ({ database, clock }) =>
    database.transaction().execute(async (transaction) => {
      const alerts = await claimPendingAlerts(transaction, USER_BATCH_SIZE);
      if (alerts.length === USER_BATCH_SIZE) {
        await enqueueJob(transaction, sendAlertsJob, {});
      }
      const notifications = alerts
        .filter(({ listings }) => listings.length > 0)
        .map(({ userId, listings }) => ({
          userId,
          type: 'new_matches' as const,
          subject: listings
            .slice(0, MAX_TITLE_COUNT)
            .map(({ title }) => title)
            .join(' · '),
          path: listings.length === 1 ? `/listings/${listings[0]?.id}` : '/matches',
        }));
      await appendSyncChanges(transaction, await createNotifications(transaction, clock, notifications));
    }),
};

/** Enqueue it when a listing is published and, with `previousRent`, when its rent drops. */
export const createAlertsJob: Job<{ listingId: string; previousRent?: number }> = {
  name: 'create-alerts',
  run: ({ database }, { listingId, previousRent }) =>
    database.transaction().execute(async (transaction) => {
      await insertAlerts(transaction, listingId, previousRent);
      await enqueueJob(transaction, sendAlertsJob, {}, { key: sendAlertsJob.name, delayMs: ALERT_DELAY_MS });
    }),
};

export const jobs: Job[] = [createAlertsJob, sendAlertsJob];
