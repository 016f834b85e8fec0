import { requireFound } from '../infrastructure/api-error.ts';
import { appendSyncChanges } from '../infrastructure/change-log.ts';
import { getInstant } from '../infrastructure/clock.ts';
import type { AppContext } from '../infrastructure/context.ts';
import { createUserChange, findUserByEmail, updateUser } from '../modules/accounts/queries.ts';
import { deleteUserSessions } from '../modules/accounts/sessions.ts';
import { voidPendingRenewals } from '../modules/leases/void-renewals.ts';
import { closeListing } from '../modules/listings/close-listing.ts';
import { findOwnerListingIds, lockListings } from '../modules/listings/queries.ts';
import { findActiveListings } from '../modules/moderation/review-queries.ts';

/** Ends the account's sessions, refuses new ones, and archives its active listings. */
export function suspendUser({ database, clock }: AppContext, email: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { id } = requireFound(await findUserByEmail(transaction, email), 'User', email);
    await updateUser(transaction, id, { suspendedAt: getInstant(clock) });
    await deleteUserSessions(transaction, id);

    // This change makes a connected phone pull. It is then refused, and erases its local data.
    const changes = [createUserChange(id)];
    await lockListings(transaction, await findOwnerListingIds(transaction, id));
    for (const listing of await findActiveListings(transaction, id)) {
      changes.push(...(await closeListing(transaction, clock, listing, 'archive')));
    }
    changes.push(...(await voidPendingRenewals(transaction, clock, id)));
    await appendSyncChanges(transaction, changes);
  });
}

/** Allows sign-in again. Listings stay archived until their owner publishes them. */
export function unsuspendUser({ database }: AppContext, email: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { id } = requireFound(await findUserByEmail(transaction, email), 'User', email);
    await updateUser(transaction, id, { suspendedAt: null });
  });
}
