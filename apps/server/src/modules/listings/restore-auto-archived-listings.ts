import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { lockVerifiedProfessional } from '../verifications/queries.ts';
import { activateListings } from './activate-listings.ts';
import { lockAutoArchivedListings } from './queries.ts';

/** Publishes the listings that the caller's revocation or suspension archived. */
export function restoreAutoArchivedListings(context: UserContext): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const owner = await lockVerifiedProfessional(transaction, context.user.id);
    const listingIds = await lockAutoArchivedListings(transaction, owner.id);
    const changes = await activateListings(transaction, context.clock, { listingIds, status: 'archived' });
    await appendSyncChanges(transaction, changes);
  });
}
