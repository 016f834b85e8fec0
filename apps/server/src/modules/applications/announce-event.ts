import type { ThreadEvent } from '@rental/domain/conversations';
import type { LeaseParty } from '@rental/domain/leases';
import type { Listing } from '@rental/domain/listings';
import type { NotificationType } from '@rental/domain/notifications';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { appendThreadEvents } from '../conversations/append-thread-events.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import type { NewNotification } from '../notifications/queries.ts';

export interface Announcement {
  event: ThreadEvent & NotificationType;
  /** The route in the app that shows the application or lease. */
  path: string;
  listing: Pick<Listing, 'id' | 'ownerId' | 'title'>;
  renterId: string;
  recipient: LeaseParty;
}

export function buildEventNotification({ event, path, listing, renterId, recipient }: Announcement): NewNotification {
  return { userId: recipient === 'renter' ? renterId : listing.ownerId, type: event, subject: listing.title, path };
}

/** Adds each event to its parties' thread and notifies its `recipient`. The caller must hold the listings' locks. */
export async function announceEvents(
  transaction: Transaction,
  clock: Clock,
  announcements: Announcement[],
): Promise<SyncChange[]> {
  const threadEvents = announcements.map(({ event, path, listing, renterId }) => ({
    event,
    path,
    listingId: listing.id,
    renterId,
    ownerId: listing.ownerId,
  }));
  return [
    ...(await appendThreadEvents(transaction, clock, threadEvents)),
    ...(await createNotifications(transaction, clock, announcements.map(buildEventNotification))),
  ];
}

export function announceEvent(
  transaction: Transaction,
  clock: Clock,
  announcement: Announcement,
): Promise<SyncChange[]> {
  return announceEvents(transaction, clock, [announcement]);
}
