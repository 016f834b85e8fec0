import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { createListingMarkChange, deleteListingMark } from './queries.ts';

export function unmarkListing(context: UserContext, listingId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    await deleteListingMark(transaction, listingId, context.user.id);
    await appendSyncChanges(transaction, [createListingMarkChange(listingId, context.user.id)]);
  });
}
