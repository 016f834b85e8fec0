import type { ApiInputs } from '@rental/contract';
import type { Listing } from '@rental/domain/listings';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { lockUser } from '../accounts/queries.ts';
import { createAlertsJob } from '../matches/jobs.ts';
import { prepareListingColumns } from './prepare-listing-columns.ts';
import { getListingChanges, lockOwnerListing, updateListingColumns } from './queries.ts';

export function updateListing(context: UserContext, input: ApiInputs['listings']['update']): Promise<Listing> {
  const { id, ...fields } = input;
  return context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, context.user.id);
    const { rent: previousRent } = await lockOwnerListing(transaction, id, context.user.id);
    const columns = await prepareListingColumns(transaction, fields, context.user.id);
    const listing = await updateListingColumns(transaction, id, { ...columns, updatedAt: getInstant(context.clock) });
    if (listing.rent < previousRent) {
      await enqueueJob(transaction, createAlertsJob, { listingId: id, previousRent });
    }
    await appendSyncChanges(transaction, await getListingChanges(transaction, [id]));
    return listing;
  });
}
