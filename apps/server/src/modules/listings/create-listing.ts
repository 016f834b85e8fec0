import type { ApiInputs } from '@rental/contract';
import type { Listing } from '@rental/domain/listings';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { prepareListingColumns } from './prepare-listing-columns.ts';
import { getListingChanges, getOwnerListing, insertListing } from './queries.ts';
import { updateListing } from './update-listing.ts';

/** Returns undefined if a listing with `input.id` exists. */
function createDraft(context: UserContext, input: ApiInputs['listings']['create']): Promise<Listing | undefined> {
  const { id, ...fields } = input;
  return context.database.transaction().execute(async (transaction) => {
    const owner = await lockUser(transaction, context.user.id);
    const columns = await prepareListingColumns(transaction, fields, owner.id);
    const updatedAt = getInstant(context.clock);
    if (!(await insertListing(transaction, { ...columns, id, ownerId: owner.id, status: 'draft', updatedAt }))) {
      return undefined;
    }
    const listing = await getOwnerListing(transaction, id, owner.id);
    await appendSyncChanges(transaction, await getListingChanges(transaction, [id]));
    return listing;
  });
}

/** A retry updates the listing, because the user may have edited the form since the first request. */
export async function createListing(context: UserContext, input: ApiInputs['listings']['create']): Promise<Listing> {
  return (await createDraft(context, input)) ?? updateListing(context, input);
}
