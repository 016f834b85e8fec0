import { DAY_MS } from '@rental/domain/values';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import { enqueueJob, type Job } from '../../infrastructure/jobs.ts';
import { sendNotificationEmailJob } from './email-job.ts';
import { checkPushReceiptsJob, sendPushesJob } from './push-jobs.ts';
import { deleteNotificationsBefore } from './queries.ts';

const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;
const DELETION_BATCH_SIZE = 1000;

/** Works in batches, because each transaction locks the sync counters of the users that it affects. */
const deleteOldNotificationsJob: Job = {
  name: 'delete-old-notifications',
  schedule: '40 3 * * *',
  async run({ database, clock }) {
    await database.transaction().execute(async (transaction) => {
      const cutoff = getInstant(clock, -NOTIFICATION_RETENTION_MS);
      const changes = await deleteNotificationsBefore(transaction, cutoff, DELETION_BATCH_SIZE);
      if (changes.length === DELETION_BATCH_SIZE) {
        await enqueueJob(transaction, deleteOldNotificationsJob, {});
      }
      await appendSyncChanges(transaction, changes);
    });
  },
};

export const jobs: Job[] = [sendPushesJob, checkPushReceiptsJob, sendNotificationEmailJob, deleteOldNotificationsJob];
