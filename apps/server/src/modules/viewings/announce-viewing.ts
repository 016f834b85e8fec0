import type { Viewing } from '@rental/domain/viewings';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { buildViewingNotification } from './build-notification.ts';
import { sendCalendarMailJob } from './jobs.ts';
import { createViewingChange } from './queries.ts';

/** Sends both parties the calendar file, and notifies `recipient`, who did not make the change. */
export async function announceViewing(
  transaction: Transaction,
  clock: Clock,
  viewing: Viewing,
  { event, recipient }: { event: 'booked' | 'moved' | 'cancelled'; recipient: 'renter' | 'owner' },
): Promise<SyncChange[]> {
  for (const userId of [viewing.renterId, viewing.ownerId]) {
    await enqueueJob(transaction, sendCalendarMailJob, { viewingId: viewing.id, userId });
  }
  const notification = buildViewingNotification(viewing, `viewing_${event}`, recipient);
  return [createViewingChange(viewing), ...(await createNotifications(transaction, clock, [notification]))];
}
