import type { Listing } from '@rental/domain/listings';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { closeListing } from './close-listing.ts';
import { getOwnerListing, lockOwnerListing } from './queries.ts';

export function archiveListing(context: UserContext, listingId: string): Promise<Listing> {
  return context.database.transaction().execute(async (transaction) => {
    const listing = await lockOwnerListing(transaction, listingId, context.user.id);
    if (listing.status === 'archived') {
      return listing;
    }
    const changes = await closeListing(transaction, context.clock, listing, 'archive');
    const archivedListing = await getOwnerListing(transaction, listingId, context.user.id);
    await appendSyncChanges(transaction, changes);
    return archivedListing;
  });
}
