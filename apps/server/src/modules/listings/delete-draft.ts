import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { deleteListings, getListingChanges, lockOwnerListing } from './queries.ts';

export function deleteDraft(context: UserContext, listingId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const listing = await lockOwnerListing(transaction, listingId, context.user.id);
    if (listing.status !== 'draft') {
      throw new ApiError('INVALID_STATE', `status must be draft, received ${listing.status}`);
    }
    const changes = await getListingChanges(transaction, [listingId]);
    await deleteListings(transaction, [listingId]);
    await appendSyncChanges(transaction, changes);
  });
}
