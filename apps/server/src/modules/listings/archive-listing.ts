import type { Listing } from '@rental/domain/listings';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { closeListings } from './close-listings.ts';
import { getOwnerListing, lockOwnerListing } from './queries.ts';

export function archiveListing(context: UserContext, listingId: string): Promise<Listing> {
  return context.database.transaction().execute(async (transaction) => {
    const listing = await lockOwnerListing(transaction, listingId, context.user.id);
    if (listing.status === 'archived') {
      return listing;
    }
    const changes = await closeListings(transaction, context.clock, [listing], 'archive');
    const archivedListing = await getOwnerListing(transaction, listingId, context.user.id);
    await appendSyncChanges(transaction, changes);
    return archivedListing;
  });
}
