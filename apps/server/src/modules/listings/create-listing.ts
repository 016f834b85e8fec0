import type { ApiInputs } from '@rental/contract';
import type { Listing } from '@rental/domain/listings';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { prepareListingColumns } from './prepare-listing-columns.ts';
import { getListingChanges, getOwnerListing, insertListing } from './queries.ts';

export function createListing(context: UserContext, input: ApiInputs['listings']['create']): Promise<Listing> {
  const { id, ...fields } = input;
  return context.database.transaction().execute(async (transaction) => {
    const owner = await lockUser(transaction, context.user.id);
    const columns = await prepareListingColumns(transaction, fields, owner.id);
    const updatedAt = getInstant(context.clock);
    await insertListing(transaction, { ...columns, id, ownerId: owner.id, status: 'draft', updatedAt });
    const listing = await getOwnerListing(transaction, id, owner.id);
    await appendSyncChanges(transaction, await getListingChanges(transaction, [id]));
    return listing;
  });
}
