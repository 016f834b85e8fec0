import { getNextListingStatus, type Listing } from '@rental/domain/listings';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { closeApplications } from '../applications/close-applications.ts';
import { findOpenApplications } from '../applications/queries.ts';
import { closeInvitations } from '../invitations/queries.ts';
import { cancelUpcomingSlots } from '../viewings/cancellations.ts';
import { getListingChanges, updateListingColumns } from './queries.ts';

/**
 * Takes a locked listing off the market, and ends its open applications, pending lease, viewings and invitations.
 * Every use case that archives or lets a listing goes through here.
 */
export async function closeListing(
  transaction: Transaction,
  clock: Clock,
  listing: Pick<Listing, 'id' | 'status'>,
  event: 'archive' | 'let',
): Promise<SyncChange[]> {
  const status = getNextListingStatus(listing.status, event);
  const closedListing = await updateListingColumns(transaction, listing.id, { status, updatedAt: getInstant(clock) });
  const applicationChanges = await closeApplications(transaction, clock, {
    listing: closedListing,
    applications: await findOpenApplications(transaction, { listingId: listing.id }),
    reason: 'listing_closed',
  });
  return [
    ...applicationChanges,
    ...(await cancelUpcomingSlots(transaction, clock, { listingId: listing.id })),
    ...(await closeInvitations(transaction, { listingId: listing.id })),
    ...(await getListingChanges(transaction, [listing.id])),
  ];
}
