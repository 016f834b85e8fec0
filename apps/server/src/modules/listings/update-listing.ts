import type { ApiInputs } from '@rental/contract';
import type { Listing } from '@rental/domain/listings';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { lockUser } from '../accounts/queries.ts';
import { refreshComparableIncomes } from '../applications/refresh-comparable-incomes.ts';
import { createAlertsJob } from '../matches/jobs.ts';
import { prepareListingColumns } from './prepare-listing-columns.ts';
import { getListingChanges, getOwnerListing, lockOwnerListing, updateListings } from './queries.ts';

export function updateListing(context: UserContext, input: ApiInputs['listings']['update']): Promise<Listing> {
  const { id, ...fields } = input;
  return context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, context.user.id);
    const { rent: previousRent, currency: previousCurrency } = await lockOwnerListing(transaction, id, context.user.id);
    const columns = await prepareListingColumns(transaction, fields, context.user.id);
    await updateListings(transaction, [id], { ...columns, updatedAt: getInstant(context.clock) });
    const listing = await getOwnerListing(transaction, id, context.user.id);
    if (listing.rent < previousRent) {
      await enqueueJob(transaction, createAlertsJob, { listingId: id, previousRent });
    }
    const changes = await getListingChanges(transaction, [id]);
    if (listing.currency !== previousCurrency) {
      changes.push(...(await refreshComparableIncomes(transaction, listing)));
    }
    await appendSyncChanges(transaction, changes);
    return listing;
  });
}
