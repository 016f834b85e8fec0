import { getNextListingStatus, type Listing } from '@rental/domain/listings';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { createAlertsJob } from '../matches/jobs.ts';
import { lockVerifiedProfessional } from '../verifications/queries.ts';
import { getListingChanges, lockOwnerListing, updateListingColumns } from './queries.ts';

export function publishListing(context: UserContext, listingId: string): Promise<Listing> {
  return context.database.transaction().execute(async (transaction) => {
    const owner = await lockVerifiedProfessional(transaction, context.user.id);
    const listing = await lockOwnerListing(transaction, listingId, owner.id);
    if (listing.status === 'active') {
      return listing;
    }
    const now = getInstant(context.clock);
    const publishedListing = await updateListingColumns(transaction, listingId, {
      status: getNextListingStatus(listing.status, 'publish'),
      publishedAt: now,
      updatedAt: now,
    });
    await enqueueJob(transaction, createAlertsJob, { listingId });
    await appendSyncChanges(transaction, await getListingChanges(transaction, [listingId]));
    return publishedListing;
  });
}
