import type { Listing } from '@rental/domain/listings';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockVerifiedProfessional } from '../verifications/queries.ts';
import { activateListings } from './activate-listings.ts';
import { getOwnerListing, lockOwnerListing } from './queries.ts';

export function publishListing(context: UserContext, listingId: string): Promise<Listing> {
  return context.database.transaction().execute(async (transaction) => {
    const owner = await lockVerifiedProfessional(transaction, context.user.id);
    const listing = await lockOwnerListing(transaction, listingId, owner.id);
    if (listing.status === 'active') {
      return listing;
    }
    const changes = await activateListings(transaction, context.clock, {
      listingIds: [listingId],
      status: listing.status,
    });
    const publishedListing = await getOwnerListing(transaction, listingId, owner.id);
    await appendSyncChanges(transaction, changes);
    return publishedListing;
  });
}
