import type { LeaseParty } from '@rental/domain/leases';
import type { Viewing } from '@rental/domain/viewings';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { enqueueJobs } from '../../infrastructure/jobs.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { buildViewingNotification } from './build-notification.ts';
import { sendCalendarMailJob } from './jobs.ts';
import { createViewingChange } from './queries.ts';

/** Sends both parties of each viewing the calendar file, and notifies `recipient`, who did not make the change. */
export async function announceViewings(
  transaction: Transaction,
  clock: Clock,
  viewings: Viewing[],
  { event, recipient }: { event: 'booked' | 'moved' | 'cancelled'; recipient: LeaseParty },
): Promise<SyncChange[]> {
  const mailPayloads = viewings.flatMap(({ id, renterId, ownerId }) => [
    { viewingId: id, userId: renterId },
    { viewingId: id, userId: ownerId },
  ]);
  await enqueueJobs(transaction, sendCalendarMailJob, mailPayloads);
  const notifications = viewings.map((viewing) => buildViewingNotification(viewing, `viewing_${event}`, recipient));
  return [...viewings.map(createViewingChange), ...(await createNotifications(transaction, clock, notifications))];
}
