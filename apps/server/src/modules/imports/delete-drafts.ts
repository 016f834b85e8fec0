import { requireFound } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockUser } from '../accounts/queries.ts';
import { deleteListings, getListingChanges } from '../listings/queries.ts';
import { lockDrafts } from './listing-queries.ts';
import { findImportReport } from './queries.ts';

/** Deletes the drafts that `importId` was the last import to write. */
export function deleteDrafts(context: UserContext, importId: string): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const owner = await lockUser(transaction, context.user.id);
    requireFound(await findImportReport(transaction, importId, owner.id), 'Import', importId);
    const listingIds = await lockDrafts(transaction, owner.id, importId);
    const changes = await getListingChanges(transaction, listingIds);
    await deleteListings(transaction, listingIds);
    await appendSyncChanges(transaction, changes);
  });
}
