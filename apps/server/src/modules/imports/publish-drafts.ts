import { requireFound } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { activateListings } from '../listings/activate-listings.ts';
import { lockVerifiedProfessional } from '../verifications/queries.ts';
import { lockDrafts } from './listing-queries.ts';
import { findImportReport } from './queries.ts';

/** Publishes all of the caller's drafts, or only those of `importId`. */
export function publishDrafts(context: UserContext, importId: string | undefined): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const owner = await lockVerifiedProfessional(transaction, context.user.id);
    if (importId) {
      requireFound(await findImportReport(transaction, importId, owner.id), 'Import', importId);
    }
    const listingIds = await lockDrafts(transaction, owner.id, importId);
    const changes = await activateListings(transaction, context.clock, { listingIds, status: 'draft' });
    await appendSyncChanges(transaction, changes);
  });
}
