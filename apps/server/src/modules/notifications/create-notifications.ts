import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { sendPushesJob } from './push-jobs.ts';
import { upsertNotifications, type NewNotification } from './queries.ts';

/** The push service takes this many messages in one request. */
const PUSH_BATCH_SIZE = 100;

/** Adds each notification to its user's list, and delivers it by push or email once the transaction commits. */
export async function createNotifications(
  transaction: Transaction,
  clock: Clock,
  notifications: NewNotification[],
): Promise<SyncChange[]> {
  const changes = await upsertNotifications(transaction, notifications, getInstant(clock));
  for (let index = 0; index < changes.length; index += PUSH_BATCH_SIZE) {
    const notificationIds = changes.slice(index, index + PUSH_BATCH_SIZE).map((change) => change.recordId);
    await enqueueJob(transaction, sendPushesJob, { notificationIds });
  }
  return changes;
}
