import type { Listing } from '@rental/domain/listings';
import { appendSyncChanges, type SyncChange } from '../../infrastructure/change-log.ts';
import { getInstant, type Clock } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { closeListings } from './close-listings.ts';
import { getListingChanges, getOwnerListing, lockOwnerListing, updateListings } from './queries.ts';

async function excludeFromRestore(transaction: Transaction, clock: Clock, listingId: string): Promise<SyncChange[]> {
  await updateListings(transaction, [listingId], { wasAutoArchived: false, updatedAt: getInstant(clock) });
  return getListingChanges(transaction, [listingId]);
}

export function archiveListing(context: UserContext, listingId: string): Promise<Listing> {
  return context.database.transaction().execute(async (transaction) => {
    const listing = await lockOwnerListing(transaction, listingId, context.user.id);
    if (listing.status === 'archived' && !listing.wasAutoArchived) {
      return listing;
    }
    const changes = listing.wasAutoArchived
      ? await excludeFromRestore(transaction, context.clock, listingId)
      : await closeListings(transaction, context.clock, [listing], 'archive');
    const archivedListing = await getOwnerListing(transaction, listingId, context.user.id);
    await appendSyncChanges(transaction, changes);
    return archivedListing;
  });
}
