import type { ThreadEvent } from '@rental/domain/conversations';
import type { LeaseParty } from '@rental/domain/leases';
import type { Listing } from '@rental/domain/listings';
import type { NotificationType } from '@rental/domain/notifications';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { appendThreadEvent } from '../conversations/append-thread-event.ts';
import { createNotifications } from '../notifications/create-notifications.ts';

interface Announcement {
  event: ThreadEvent & NotificationType;
  /** The route in the app that shows the application or lease. */
  path: string;
  listing: Listing;
  renterId: string;
  recipient: LeaseParty;
}

/** Adds an event to the parties' thread and notifies `recipient`. The caller must hold the listing's lock. */
export async function announceEvent(
  transaction: Transaction,
  clock: Clock,
  { event, path, listing, renterId, recipient }: Announcement,
): Promise<SyncChange[]> {
  const { id: listingId, ownerId, title } = listing;
  const userId = recipient === 'renter' ? renterId : ownerId;
  return [
    ...(await appendThreadEvent(transaction, clock, { event, path, listingId, renterId, ownerId })),
    ...(await createNotifications(transaction, clock, [{ userId, type: event, subject: title, path }])),
  ];
}
