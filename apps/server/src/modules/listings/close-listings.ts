import { getNextListingStatus, type Listing } from '@rental/domain/listings';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { closeApplications } from '../applications/close-applications.ts';
import { findOpenApplications } from '../applications/queries.ts';
import { closeInvitations } from '../invitations/queries.ts';
import { cancelUpcomingSlots } from '../viewings/cancellations.ts';
import { getListingChanges, updateListings } from './queries.ts';

/**
 * Takes locked listings off the market, and ends their open applications, pending leases, viewings and invitations.
 * Every use case that archives or lets a listing goes through here. An agency has thousands of these records, so no
 * step may run a statement for each.
 */
export async function closeListings(
  transaction: Transaction,
  clock: Clock,
  listings: Pick<Listing, 'id' | 'status'>[],
  event: 'archive' | 'let',
  { wasAutoArchived = false }: { wasAutoArchived?: boolean } = {},
): Promise<SyncChange[]> {
  for (const [status, group] of Map.groupBy(listings, ({ status }) => status)) {
    const groupIds = group.map(({ id }) => id);
    await updateListings(transaction, groupIds, {
      status: getNextListingStatus(status, event),
      wasAutoArchived,
      updatedAt: getInstant(clock),
    });
  }

  const listingIds = listings.map(({ id }) => id);
  const applications = await findOpenApplications(transaction, { listingIds });
  return [
    ...(await closeApplications(transaction, clock, applications, 'listing_closed')),
    ...(await cancelUpcomingSlots(transaction, clock, { listingIds })),
    ...(await closeInvitations(transaction, { listingIds })),
    ...(await getListingChanges(transaction, listingIds)),
  ];
}
